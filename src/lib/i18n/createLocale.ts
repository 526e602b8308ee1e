import { format } from 'date-fns/format';
import { toLocalDate, type IsoDate } from '@/lib/calendar/isoDate';
import { isolateText } from './bidi';
import { createI18n } from './createI18n';
import { DATE_LOCALE_LOADERS } from './dateLocaleLoaders';
import { LANGUAGE_INFO, type Language } from './languages';
import type { Messages } from './messageLoaders';
import { createNumberFormatters } from './numberFormatters';

type DateFormatName = keyof Messages['dateFormats'];

const INTEGER_PATTERN = /^\d+$/;

export type AppLocale = ReturnType<typeof createLocale>;

/** Bundles the messages, number formats and date formats of `language`. */
export function createLocale(language: Language) {
  const {
    isRightToLeft,
    usesSystemFont = false,
    numberLocale = language,
  } = LANGUAGE_INFO[language];

  const digitFormat = new Intl.NumberFormat(numberLocale);
  const digits = Array.from({ length: 10 }, (_, digit) => digitFormat.format(digit));
  const localizeDigits = (text: string) =>
    text.replace(/\d/g, (digit) => digits[Number(digit)] ?? digit);

  /** Protects text of unknown direction, such as a ticker or a source's name, from reordering. */
  const embedText = (text: string) => (isRightToLeft ? isolateText(text) : text);

  const i18n = createI18n(language, (value) =>
    INTEGER_PATTERN.test(value) ? localizeDigits(value) : embedText(value),
  );
  const t = i18n.getFixedT(language);
  const dateLocale = DATE_LOCALE_LOADERS[language]();

  /** Formats `time` in the device's time zone. */
  function formatTime(time: number | Date, formatName: DateFormatName): string {
    return localizeDigits(format(time, t(`dateFormats.${formatName}`), { locale: dateLocale }));
  }

  return {
    direction: isRightToLeft ? ('rtl' as const) : ('ltr' as const),
    usesSystemFont,
    i18n,
    t,
    embedText,
    ...createNumberFormatters(language),
    formatTime,
    formatSessionDate: (date: IsoDate, formatName: DateFormatName) =>
      formatTime(toLocalDate(date), formatName),
  };
}
