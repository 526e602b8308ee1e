import { createEmptyCaches } from '@/lib/series/createEmptyCaches';
import { fetchCaches } from '@/services/quotes/fetchCaches';
import { createCaches, EVENING_TIME } from '../../support/series';
import { createStubSource, refuseRequest } from '../../support/stubSource';

const emptyCaches = createEmptyCaches('2YY');
const LATER_TIME = EVENING_TIME + 60_000;

test('all six requests start before any has settled', () => {
  const source = createStubSource();

  fetchCaches(source, emptyCaches, EVENING_TIME);

  expect(source.requestedSymbols).toEqual(['SPY', 'RSP', 'QQQ', 'QQEW', '10Y', '2Y']);
});

test('a failure keeps the cached bars and records the attempt', async () => {
  const caches = createCaches();

  const { RSP } = await fetchCaches(createStubSource({ RSP: refuseRequest }), caches, LATER_TIME);

  expect(RSP).toEqual({
    ...caches.RSP,
    lastAttemptAt: LATER_TIME,
    lastError: 'refused',
    status: 'stale',
  });
});

test('a failure affects only its own symbol', async () => {
  const caches = await fetchCaches(
    createStubSource({ RSP: refuseRequest }),
    emptyCaches,
    EVENING_TIME,
  );

  expect(Object.keys(caches).filter((id) => caches[id].status === 'ok')).toEqual([
    'SPY',
    'QQQ',
    'QQEW',
    '10Y',
    '2Y',
  ]);
});

test('a success clears the last error', async () => {
  const { SPY } = await fetchCaches(
    createStubSource(),
    createCaches({ SPY: { lastError: 'refused' } }),
    LATER_TIME,
  );

  expect(SPY).toMatchObject({ lastError: null, status: 'ok', fetchedAt: LATER_TIME });
});

test('a success replaces the whole cached series', async () => {
  const { SPY } = await fetchCaches(
    createStubSource({ SPY: (bars) => bars.slice(-80) }),
    createCaches(),
    LATER_TIME,
  );

  expect(SPY.bars).toHaveLength(80);
});

test('a session that was unfinished when the request began is not cached', async () => {
  const { SPY } = await fetchCaches(
    createStubSource(),
    emptyCaches,
    Date.parse('2026-10-23T20:19:59Z'),
  );

  expect(SPY.bars.at(-1).date).toBe('2026-10-22');
});

test.each([
  ['is current', (bars) => bars, false],
  ['is 4 sessions old', (bars) => bars.slice(0, -4), false],
  ['is 5 sessions old', (bars) => bars.slice(0, -5), true],
  ['is too short', (bars) => bars.slice(-20), true],
  ['fails', refuseRequest, true],
])(
  'whether the fallback is requested when the primary %s',
  async (_, respond, isExpectedRequest) => {
    const source = createStubSource({ '2Y': respond });

    await fetchCaches(source, emptyCaches, EVENING_TIME);

    expect(source.requestedSymbols.includes('2YY')).toBe(isExpectedRequest);
  },
);
