import { DEFAULT_FALLBACK, SERIES_IDS } from '@/constants/instruments';
import { createRecord } from '@/lib/collections';
import { computeReadings } from '@/lib/verdict/computeReadings';
import { createBars } from '../../dev/fixtures/createBars';
import { getFixture } from '../../dev/fixtures/fixtures';

/** A Friday with no holiday in its week. */
export const SESSION = '2026-10-23';
export const EVENING = '2026-10-23T22:42:00Z';
export const EVENING_TIME = Date.parse(EVENING);

const getSymbol = (id) => (id === 'fallback' ? DEFAULT_FALLBACK.symbol : id);

export function createLinearCloses(count, firstClose, step) {
  return Array.from({ length: count }, (_, index) => firstClose + index * step);
}

export function createTestBars(id, closes = getFixture('Fair')[id], endDate = SESSION) {
  return createBars(id, closes, endDate, getSymbol(id));
}

export function createCache(id, { closes, endDate, ...fields } = {}) {
  return {
    symbol: getSymbol(id),
    bars: createTestBars(id, closes, endDate),
    fetchedAt: EVENING_TIME,
    lastAttemptAt: EVENING_TIME,
    lastError: null,
    status: 'ok',
    ...fields,
  };
}

/** Current caches of `market`. `overrides` maps a series id to options of `createCache`. */
export function createCaches(overrides = {}, market = getFixture('Fair')) {
  return createRecord(SERIES_IDS, (id) =>
    createCache(id, { closes: market[id], ...overrides[id] }),
  );
}

export function createReadings(overrides, market) {
  return computeReadings(createCaches(overrides, market), SESSION, DEFAULT_FALLBACK);
}

export const NO_BARS = { closes: [], lastError: 'refused' };
