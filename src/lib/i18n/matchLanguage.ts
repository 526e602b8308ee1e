import { isLanguage, type Language } from './languages';

/** Android reports the first three. Nynorsk has no translation of its own. */
const LANGUAGE_ALIASES: Partial<Record<string, Language>> = {
  iw: 'he',
  in: 'id',
  no: 'nb',
  nn: 'nb',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

/** Returns the first supported language among the device's BCP-47 `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(normalizeTag).find(isLanguage) ?? 'en';
}

function normalizeTag(languageTag: string): string {
  const [code = '', subtag = ''] = languageTag.split('-');
  // A script subtag precedes the region, so it decides when both are present.
  if (code === 'zh') return TRADITIONAL_CHINESE_SUBTAGS.includes(subtag) ? 'zh-Hant' : 'zh-Hans';
  if (code === 'pt') return subtag === 'BR' || subtag === '' ? 'pt-BR' : 'pt-PT';
  return LANGUAGE_ALIASES[code] ?? code;
}
