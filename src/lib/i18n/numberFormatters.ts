import { roundHalfAwayFromZero } from '@/lib/arithmetic';
import { memoizeByKey } from '@/lib/collections';
import { isolateLeftToRight } from './bidi';
import { LANGUAGE_INFO, type Language } from './languages';

const MINUS_SIGN = '\u2212';

/** Rounding and signs are applied here, because `Intl.NumberFormat` differs between platforms. */
export function createNumberFormatters(language: Language) {
  const { numberLocale = language, isRightToLeft } = LANGUAGE_INFO[language];

  function createFormatter(style: 'decimal' | 'percent', positiveSign: '' | '+') {
    const getNumberFormat = memoizeByKey(
      (fractionDigits: number) =>
        new Intl.NumberFormat(numberLocale, {
          style,
          minimumFractionDigits: fractionDigits,
          maximumFractionDigits: fractionDigits,
        }),
    );
    return (value: number, fractionDigits: number): string => {
      const rounded = roundHalfAwayFromZero(value, fractionDigits);
      const magnitude = Math.abs(style === 'percent' ? rounded / 100 : rounded);
      const text =
        getSign(rounded, positiveSign) + getNumberFormat(fractionDigits).format(magnitude);
      return isRightToLeft ? isolateLeftToRight(text) : text;
    };
  }

  return {
    formatNumber: createFormatter('decimal', ''),
    formatSignedNumber: createFormatter('decimal', '+'),
    /** `value` is in percent: 5.21 gives "5.21%". */
    formatPercentage: createFormatter('percent', ''),
    formatSignedPercentage: createFormatter('percent', '+'),
  };
}

function getSign(value: number, positiveSign: string): string {
  if (value === 0) return '';
  return value > 0 ? positiveSign : MINUS_SIGN;
}
