import { createLocale } from '@/lib/i18n/createLocale';
import { formatFittedMove, formatRsi, formatSpread } from '@/lib/i18n/figures';
import { describeDeviation } from '@/lib/i18n/readingText';

const locale = createLocale('en');

test.each([
  [1.96, '+1.9 pt', formatSpread],
  [69.96, '69.9', formatRsi],
  [30.04, '30.1', formatRsi],
  [14.6, '+14 bp', formatFittedMove],
  [-14.6, '−14 bp', formatFittedMove],
  [-2.98, 'The yield closed 2.9 bp below its mean.', describeDeviation],
])('%d, just short of its threshold, shows as "%s"', (value, expectedText, formatValue) => {
  expect(formatValue(locale, value)).toBe(expectedText);
});

test('a value that is not near a threshold rounds normally', () => {
  expect(formatSpread(locale, 0.96)).toBe('+1.0 pt');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatSpread(locale, -0.04)).toBe('0.0 pt');
});
