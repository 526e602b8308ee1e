import { SERIES_IDS } from '@/constants/instruments';
import { parseConfig } from '@/services/config';
import { writeSeriesCaches } from '@/services/storage/seriesStorage';
import { createStores } from '@/store/createStores';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createCaches } from '../support/series';

// Version 1 exactly as released. Every later release must open this text whole.
const VERSION_1_RECORDS = {
  settings:
    '{"version":1,"data":{"theme":"dark","language":"es","disclaimerAcceptedAt":1792795320000,"defaultRange":"1Y"}}',
  entitlement:
    '{"version":1,"data":{"proActive":true,"productId":"afterbell.pro","lastVerifiedAt":1792795320000}}',
  'series.10Y':
    '{"version":1,"data":{"symbol":"10Y","fetchedAt":1,"lastAttemptAt":2,"lastError":"refused","status":"stale","source":"Test","dates":["2026-10-23"],"closes":[4.2]}}',
};

/** Launches on `storage`, and returns the loaded state under each record's key. */
function loadRecords(storage, variables = {}) {
  const { settings, entitlement, series } = createStores({
    storage,
    config: parseConfig(variables),
    languageTags: ['en'],
  });
  const seriesEntries = Object.values(series.getCaches()).map((cache) => [
    `series.${cache.symbol}`,
    cache,
  ]);
  return {
    settings: settings.getState(),
    entitlement: entitlement.getState(),
    ...Object.fromEntries(seriesEntries),
  };
}

function createFullStorage() {
  const storage = createMemoryStorage();
  writeSeriesCaches(storage, createCaches());
  storage.set('settings', VERSION_1_RECORDS.settings);
  storage.set('entitlement', VERSION_1_RECORDS.entitlement);
  return storage;
}

function patchRecord(storage, key, fields) {
  const { data } = JSON.parse(storage.getString(key));
  storage.set(key, JSON.stringify({ version: 1, data: { ...data, ...fields } }));
}

const intactRecords = loadRecords(createFullStorage());
const defaultRecords = loadRecords(createMemoryStorage());

test.each([
  [
    'settings',
    { theme: 'dark', language: 'es', disclaimerAcceptedAt: 1792795320000, defaultRange: '1Y' },
  ],
  ['entitlement', { proActive: true, productId: 'afterbell.pro', lastVerifiedAt: 1792795320000 }],
  [
    'series.10Y',
    {
      symbol: '10Y',
      fetchedAt: 1,
      lastAttemptAt: 2,
      lastError: 'refused',
      status: 'stale',
      bars: [{ symbol: '10Y', date: '2026-10-23', close: 4.2, source: 'Test' }],
    },
  ],
])('a version 1 %s record opens whole', (key, expectedState) => {
  const storage = createMemoryStorage();
  storage.set(key, VERSION_1_RECORDS[key]);

  expect(loadRecords(storage)[key]).toEqual(expectedState);
});

test('a completed write leaves one record for each series and no journal', () => {
  expect(
    createFullStorage()
      .getAllKeys()
      .filter((key) => key.startsWith('series')),
  ).toHaveLength(SERIES_IDS.length);
});

describe.each(Object.keys(intactRecords))(
  'a corrupt %s record leaves the other records intact',
  (key) => {
    test.each([
      ['truncated', (text) => text.slice(0, text.length / 2)],
      ['empty', () => ''],
      ['null', () => 'null'],
      ['an array', () => '{"version":1,"data":[1]}'],
      ['another object', () => '{"version":1,"data":{"bars":7}}'],
      ['of an unknown version', (text) => text.replace('"version":1', '"version":99')],
    ])('when it is %s', (_, corruptText) => {
      const storage = createFullStorage();
      storage.set(key, corruptText(storage.getString(key)));

      expect(loadRecords(storage)).toEqual({ ...intactRecords, [key]: defaultRecords[key] });
    });
  },
);

test.each(['{"version":1,"da', '{"version":1,"data":{"SPY":7}}'])(
  'the corrupt journal %s is ignored',
  (text) => {
    const storage = createFullStorage();
    storage.set('seriesJournal', text);

    expect(loadRecords(storage)).toEqual(intactRecords);
  },
);

test.each([
  ['another symbol', { symbol: 'QQQ' }],
  ['columns of unequal length', { closes: [1] }],
  ['unordered dates', { dates: ['2026-10-23', '2026-10-22'], closes: [1, 1] }],
  ['an impossible date', { dates: ['2026-02-30'], closes: [1] }],
  ['a null close', { dates: ['2026-10-23'], closes: [null] }],
  ['a close of 0', { dates: ['2026-10-23'], closes: [0] }],
  ['a timestamp outside the range of Date', { lastAttemptAt: 1e300 }],
])('a series record with %s is read as empty', (_, fields) => {
  const storage = createFullStorage();
  patchRecord(storage, 'series.SPY', fields);

  expect(loadRecords(storage)['series.SPY'].bars).toEqual([]);
});

test('one invalid Settings field leaves the other fields intact', () => {
  const storage = createFullStorage();
  patchRecord(storage, 'settings', { theme: 'sepia' });

  expect(loadRecords(storage).settings).toEqual({ ...intactRecords.settings, theme: 'system' });
});

test("a new fallback symbol does not inherit the old one's bars", () => {
  expect(loadRecords(createFullStorage(), { FALLBACK_SYMBOL: 'US2Y' })['series.US2Y'].bars).toEqual(
    [],
  );
});
