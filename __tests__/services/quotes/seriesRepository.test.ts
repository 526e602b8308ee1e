import { DEFAULT_FALLBACK, INSTRUMENTS } from '@/constants/instruments';
import { computeReadings } from '@/lib/verdict/computeReadings';
import { createSeriesRepository } from '@/services/quotes/seriesRepository';
import { readSeriesCaches } from '@/services/storage/seriesStorage';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { EVENING_TIME, SESSION } from '../../support/series';
import { createStubSource } from '../../support/stubSource';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function createRepository() {
  const storage = createMemoryStorage();
  const clock = { getTime: jest.fn(() => EVENING_TIME) };
  const onWriteError = jest.fn();
  const repository = createSeriesRepository({
    storage,
    clock,
    onWriteError,
    fallbackSymbol: '2YY',
  });
  return { repository, storage, clock, onWriteError };
}

function failWritesAfter(storage, successCount) {
  const setRecord = storage.set;
  let writeCount = 0;
  storage.set = (key, value) => {
    writeCount += 1;
    if (writeCount > successCount) throw new Error('no space left on device');
    setRecord(key, value);
  };
}

const listBars = (caches) => INSTRUMENTS.map((id) => caches[id].bars);
const listNewestDates = (caches) => listBars(caches).map((bars) => bars.at(-1).date);

test('a refresh is stored for the next launch', async () => {
  const { repository, storage } = createRepository();

  const caches = await repository.refreshCaches(createStubSource());

  expect(readSeriesCaches(storage, '2YY')).toEqual(caches);
});

test('nothing changes until the slowest request has settled', async () => {
  const { repository } = createRepository();
  const initialCaches = repository.getCaches();

  repository.refreshCaches(createStubSource({ QQEW: () => new Promise(() => {}) }));
  await new Promise(setImmediate);

  expect(repository.getCaches()).toBe(initialCaches);
});

describe('50 overlapping refreshes', () => {
  async function runRefreshes() {
    const { repository } = createRepository();
    const source = createStubSource();
    const results = await Promise.all(
      Array.from({ length: 50 }, () => repository.refreshCaches(source)),
    );
    return { source, results };
  }

  test('request each symbol once', async () => {
    expect((await runRefreshes()).source.requestedSymbols).toEqual(INSTRUMENTS);
  });

  test('all resolve with the refreshed caches', async () => {
    expect((await runRefreshes()).results.map((caches) => caches.SPY.status)).toEqual(
      Array(50).fill('ok'),
    );
  });
});

test('a refresh after another has settled makes new requests', async () => {
  const { repository } = createRepository();
  const source = createStubSource();

  await repository.refreshCaches(source);
  await repository.refreshCaches(source);

  expect(source.requestedSymbols).toHaveLength(12);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a refresh interrupted after %d writes never stores a mix of days',
  async (writeCount) => {
    const { repository, storage } = createRepository();
    await repository.refreshCaches(createStubSource({}, '2026-10-22'));
    failWritesAfter(storage, writeCount);

    await repository.refreshCaches(createStubSource());

    const expectedDate = writeCount === 0 ? '2026-10-22' : SESSION;
    expect(listNewestDates(readSeriesCaches(storage, '2YY'))).toEqual(Array(6).fill(expectedDate));
  },
);

test('a failing write is reported once', async () => {
  const { repository, storage, onWriteError } = createRepository();
  failWritesAfter(storage, 0);

  await repository.refreshCaches(createStubSource());

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

test('a failing write still delivers the new closes', async () => {
  const { repository, storage } = createRepository();
  failWritesAfter(storage, 0);

  expect(listNewestDates(await repository.refreshCaches(createStubSource()))).toEqual(
    Array(6).fill(SESSION),
  );
});

describe.each([
  ['forward', YEAR_MS],
  ['back', -YEAR_MS],
])('a refresh with the clock a year %s', (_, offsetMs) => {
  async function refreshWithWrongClock() {
    const { repository, storage, clock } = createRepository();
    const originalCaches = await repository.refreshCaches(createStubSource());
    clock.getTime.mockReturnValueOnce(EVENING_TIME + offsetMs);
    await repository.refreshCaches(createStubSource());
    return { repository, storage, originalCaches };
  }

  test('loses no stored bar', async () => {
    const { storage, originalCaches } = await refreshWithWrongClock();

    expect(listBars(readSeriesCaches(storage, '2YY'))).toEqual(listBars(originalCaches));
  });

  test('leaves the verdict intact once the clock is corrected', async () => {
    const { repository } = await refreshWithWrongClock();

    expect(computeReadings(repository.getCaches(), SESSION, DEFAULT_FALLBACK).verdict).toEqual({
      grade: 'Fair',
      asOf: SESSION,
      darkCount: 0,
    });
  });

  test('does not block the next refresh', async () => {
    const { repository } = await refreshWithWrongClock();

    const caches = await repository.refreshCaches(createStubSource());

    expect(INSTRUMENTS.map((id) => caches[id].status)).toEqual(Array(6).fill('ok'));
  });
});
