import { createLocale } from '@/lib/i18n/createLocale';

test.each([
  ['en', '−1,234.50'],
  ['de', '−1.234,50'],
  ['fr', '−1\u202F234,50'],
  ['bn', '−১,২৩৪.৫০'],
])('%s formats -1234.5 as %s', (language, expectedText) => {
  expect(createLocale(language).formatNumber(-1234.5, 2)).toBe(expectedText);
});

test.each([
  ['en', '+0.33%'],
  ['de', '+0,33\u00A0%'],
  ['tr', '+%0,33'],
])('%s formats a signed percentage as %s', (language, expectedText) => {
  expect(createLocale(language).formatSignedPercentage(0.33, 2)).toBe(expectedText);
});

test('a signed number is isolated as left-to-right in a right-to-left language', () => {
  expect(createLocale('he').formatSignedNumber(-2, 0)).toBe('\u2066−2\u2069');
});

test('a ticker is isolated inside a right-to-left sentence', () => {
  expect(createLocale('ar').t('explanation.overbought', { symbol: 'SPY' })).toContain(
    '\u2068SPY\u2069',
  );
});

test('a count uses the digits of the language', () => {
  expect(createLocale('fa').t('momentum.sessionsAgo', { count: 40 })).toContain('۴۰');
});

test.each(['<b>A & B</b>', '$t(pro.buy)', '{{maxAge}}', '$& $1'])(
  'the source name %s stays text',
  (source) => {
    expect(createLocale('en').t('common.source', { source })).toBe(`Source: ${source}`);
  },
);

test('only the active language and English are loaded', () => {
  expect(Object.keys(createLocale('de').i18n.store.data)).toEqual(['en', 'de']);
});
