import { evaluateSeries } from '@/lib/series/evaluateSeries';
import { createCache, SESSION } from '../../support/series';

test.each([
  ['a success at age 0', { endDate: '2026-10-23' }, 'ok'],
  ['a success at age 1', { endDate: '2026-10-22' }, 'stale'],
  ['a success at age 4', { endDate: '2026-10-19' }, 'stale'],
  ['a success at age 5', { endDate: '2026-10-16' }, 'failed'],
  ['a failure at age 0', { lastError: 'refused' }, 'stale'],
  ['a failure at age 4', { endDate: '2026-10-19', lastError: 'refused' }, 'stale'],
  ['no bars', { closes: [] }, 'failed'],
])('the status after %s', (_, options, expectedStatus) => {
  expect(evaluateSeries('SPY', createCache('SPY', options), SESSION).status).toBe(expectedStatus);
});

test('Columbus Day does not age a yield series', () => {
  const cache = createCache('10Y', { endDate: '2026-10-09' });

  expect(evaluateSeries('10Y', cache, '2026-10-12').status).toBe('ok');
});

test('the fallback instrument ages as a yield', () => {
  const cache = createCache('fallback', { endDate: '2026-11-10' });

  expect(evaluateSeries('fallback', cache, '2026-11-11').status).toBe('ok');
});

test('bars after the latest completed session are ignored', () => {
  expect(evaluateSeries('SPY', createCache('SPY'), '2026-10-20').bars.at(-1).date).toBe(
    '2026-10-20',
  );
});

test.each([
  ['SPY', 60],
  ['10Y', 5],
  ['2Y', 21],
  ['fallback', 21],
])('%s needs %d bars', (id, minBarCount) => {
  const getReason = (barCount) =>
    evaluateSeries(id, createCache(id, { closes: Array(barCount).fill(4) }), SESSION)
      .unavailableReason;

  expect([getReason(minBarCount - 1), getReason(minBarCount)]).toEqual(['tooShort', null]);
});
