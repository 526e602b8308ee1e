interface LanguageInfo {
  nativeName: string;
  isRightToLeft?: true;
  /** Set for the scripts that Inter lacks. */
  usesSystemFont?: true;
  /** The locale of `Intl.NumberFormat`, when it is not the language code. */
  numberLocale?: string;
}

const LANGUAGE_TABLE = {
  id: { nativeName: 'Bahasa Indonesia' },
  ms: { nativeName: 'Bahasa Melayu' },
  ca: { nativeName: 'Català' },
  cs: { nativeName: 'Čeština' },
  da: { nativeName: 'Dansk' },
  de: { nativeName: 'Deutsch' },
  et: { nativeName: 'Eesti' },
  en: { nativeName: 'English' },
  es: { nativeName: 'Español' },
  fr: { nativeName: 'Français' },
  hr: { nativeName: 'Hrvatski' },
  it: { nativeName: 'Italiano' },
  lv: { nativeName: 'Latviešu' },
  lt: { nativeName: 'Lietuvių' },
  hu: { nativeName: 'Magyar' },
  nl: { nativeName: 'Nederlands' },
  nb: { nativeName: 'Norsk bokmål' },
  pl: { nativeName: 'Polski' },
  'pt-BR': { nativeName: 'Português (Brasil)' },
  'pt-PT': { nativeName: 'Português (Portugal)' },
  ro: { nativeName: 'Română' },
  sk: { nativeName: 'Slovenčina' },
  sl: { nativeName: 'Slovenščina' },
  fi: { nativeName: 'Suomi' },
  sv: { nativeName: 'Svenska' },
  vi: { nativeName: 'Tiếng Việt' },
  tr: { nativeName: 'Türkçe' },
  el: { nativeName: 'Ελληνικά' },
  bg: { nativeName: 'Български' },
  ru: { nativeName: 'Русский' },
  sr: { nativeName: 'Српски' },
  uk: { nativeName: 'Українська' },
  he: { nativeName: 'עברית', usesSystemFont: true, isRightToLeft: true },
  // Arabic defaults to Latin digits on some OS versions only, and iOS ignores `numberingSystem`.
  ar: { nativeName: 'العربية', usesSystemFont: true, isRightToLeft: true, numberLocale: 'en' },
  fa: { nativeName: 'فارسی', usesSystemFont: true, isRightToLeft: true },
  hi: { nativeName: 'हिन्दी', usesSystemFont: true },
  bn: { nativeName: 'বাংলা', usesSystemFont: true },
  ta: { nativeName: 'தமிழ்', usesSystemFont: true },
  te: { nativeName: 'తెలుగు', usesSystemFont: true },
  th: { nativeName: 'ไทย', usesSystemFont: true },
  ko: { nativeName: '한국어', usesSystemFont: true },
  ja: { nativeName: '日本語', usesSystemFont: true },
  'zh-Hans': { nativeName: '简体中文', usesSystemFont: true },
  'zh-Hant': { nativeName: '繁體中文', usesSystemFont: true },
} satisfies Record<string, LanguageInfo>;

/** A BCP-47 tag. */
export type Language = keyof typeof LANGUAGE_TABLE;

export const LANGUAGE_INFO: Record<Language, LanguageInfo> = LANGUAGE_TABLE;

/** In the order of the picker: by script, then by native name. */
export const LANGUAGES = Object.keys(LANGUAGE_TABLE) as Language[];

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
