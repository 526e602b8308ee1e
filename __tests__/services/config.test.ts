import { parseConfig } from '@/services/config';

test('empty variables give no endpoint and the default fallback', () => {
  expect(parseConfig({ QUOTE_API_URL: '' })).toEqual({
    quoteApiUrl: null,
    dataSourceNotesUrl: null,
    fallback: { symbol: '2YY', name: '2-Year Yield futures (2YY)' },
  });
});

test.each([
  'https://example.com/v1',
  'http://localhost:8090',
  'http://127.0.0.1',
  'http://[::1]:80',
])('the endpoint %s is accepted', (url) => {
  expect(parseConfig({ QUOTE_API_URL: url }).quoteApiUrl).toBe(url);
});

test.each([
  'http://example.com',
  'http://localhost.example.com',
  'http://127.0.0.1@example.com',
  'https://user:secret@example.com',
  'https://example.com?key=1',
  'example.com',
])('the endpoint %s is refused', (url) => {
  expect(() => parseConfig({ QUOTE_API_URL: url })).toThrow('QUOTE_API_URL must be an HTTPS URL');
});

test("the endpoint's trailing slash is removed", () => {
  expect(parseConfig({ QUOTE_API_URL: 'https://example.com/' }).quoteApiUrl).toBe(
    'https://example.com',
  );
});

test("another fallback symbol does not inherit the default's name", () => {
  expect(parseConfig({ FALLBACK_SYMBOL: 'US2Y' }).fallback).toEqual({
    symbol: 'US2Y',
    name: 'US2Y',
  });
});

test('a fallback symbol that would share a primary cache is refused', () => {
  expect(() => parseConfig({ FALLBACK_SYMBOL: '2Y' })).toThrow('FALLBACK_SYMBOL must differ');
});
