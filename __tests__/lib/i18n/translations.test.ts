import { readdirSync } from 'node:fs';
import { createLocale } from '@/lib/i18n/createLocale';
import { LANGUAGES } from '@/lib/i18n/languages';
import { MESSAGE_LOADERS } from '@/lib/i18n/messageLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\w+}}/g;
const UNTRANSLATED_TERMS = /Afterbell|Pro|Nasdaq|MACD|RSI|EMA/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

/** Arabic and Hebrew express zero, one and two with a word form in place of the numeral. */
function mayOmitCount(language, key) {
  return ['ar', 'he'].includes(language) && /_(zero|one|two)$/.test(key);
}

function listWords(text) {
  return (
    text
      .replace(PLACEHOLDER, '')
      .replace(UNTRANSLATED_TERMS, '')
      .match(/\p{L}{2,}/gu) ?? []
  );
}

const english = Object.fromEntries(flattenMessages(MESSAGE_LOADERS.en()));
const getEnglishText = (key) => english[key.replace(PLURAL_SUFFIX, '_other')];

test('there is one file for each of the 44 languages', () => {
  const fileNames = readdirSync('src/lib/i18n/locales').sort();

  expect(fileNames).toEqual(LANGUAGES.map((language) => `${language}.json`).sort());
  expect(fileNames).toHaveLength(44);
});

describe.each(LANGUAGES)('language %s:', (language) => {
  const entries = flattenMessages(MESSAGE_LOADERS[language]());

  test('has every key, with exactly its CLDR plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has no blank message', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const placeholders = entries.map(([key, text]) => [
      key,
      listPlaceholders(mayOmitCount(language, key) ? `${text} {{count}}` : text),
    ]);

    expect(placeholders).toEqual(
      entries.map(([key]) => [key, listPlaceholders(getEnglishText(key))]),
    );
  });

  test('formats a date with its Gregorian day and year', () => {
    const { formatSessionDate, formatNumber } = createLocale(language);
    const fullDate = formatSessionDate('2026-10-13', 'fullDate');

    expect(fullDate).toContain(formatNumber(13, 0).replace(/\P{N}/gu, ''));
    expect(fullDate).toContain(formatNumber(2026, 0).replace(/\P{N}/gu, ''));
  });

  test('has date patterns that date-fns accepts', () => {
    const { formatTime } = createLocale(language);

    for (const formatName of Object.keys(MESSAGE_LOADERS.en().dateFormats)) {
      expect(formatTime(Date.UTC(2026, 9, 13), formatName)).toMatch(/\p{N}/u);
    }
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'language %s: leaves no phrase in English',
  (language) => {
    const untranslatedEntries = flattenMessages(MESSAGE_LOADERS[language]()).filter(
      ([key, text]) => {
        const englishWords = listWords(getEnglishText(key));
        const isPhrase = englishWords.length >= 2 && !key.startsWith('dateFormats.');
        return isPhrase && listWords(text).join() === englishWords.join();
      },
    );

    expect(untranslatedEntries).toEqual([]);
  },
);
