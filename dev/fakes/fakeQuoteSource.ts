import type { StoreApi } from 'zustand/vanilla';
import { isFundSymbol, type SeriesId } from '@/constants/instruments';
import { getLatestCompletedSession } from '@/lib/calendar/marketHours';
import { shiftSession } from '@/lib/calendar/sessions';
import type { Clock } from '@/services/clock';
import { REQUEST_TIMEOUT_MS, type QuoteSource } from '@/services/quotes/QuoteSource';
import { createBars } from '../fixtures/createBars';
import { getFixture } from '../fixtures/fixtures';
import type { Scenario } from '../scenario';
import { waitForDuration } from './waitForDuration';

const SERIES_AGES = { none: 0, stale: 2, tooOld: 7 };

export function createFakeQuoteSource(scenario: StoreApi<Scenario>, clock: Clock): QuoteSource {
  async function requestBars(id: SeriesId, symbol: string) {
    const { fixture, sourceFault, faultTarget, isOnline, latencyMs } = scenario.getState();
    if (!isOnline) throw new Error(`network unreachable for symbol ${symbol}`);

    const fault = isTargeted(id, faultTarget) ? sourceFault : 'none';
    const latestSession = getLatestCompletedSession(clock.getTime());
    await waitForDuration(fault === 'timeout' ? REQUEST_TIMEOUT_MS : latencyMs);
    if (fault === 'timeout' || fault === 'refusal')
      throw new Error(`simulated ${fault} for symbol ${symbol}`);
    return createBars(
      id,
      getFixture(fixture)[id],
      shiftSession(latestSession, -SERIES_AGES[fault]),
      symbol,
    );
  }

  return {
    getDailyBars: (symbol) => requestBars(isFundSymbol(symbol) ? symbol : 'fallback', symbol),
    getYield: (tenor) => requestBars(tenor, tenor),
  };
}

function isTargeted(id: SeriesId, target: Scenario['faultTarget']): boolean {
  if (target === 'yields') return id === '10Y' || id === '2Y';
  return target === 'all' || target === id;
}
