import type { Instrument } from '@/constants/instruments';
import type { FixtureName } from './fixtures/fixtures';

/** The configuration of the fakes. Every fake reads it on each call. */
export interface Scenario {
  fixture: FixtureName;
  /** How the source answers for `faultTarget`. Every other symbol is fresh. */
  sourceFault: 'none' | 'stale' | 'tooOld' | 'timeout' | 'refusal';
  /** `yields` is both `getYield` calls, without the fallback instrument. */
  faultTarget: 'all' | 'yields' | Instrument;
  hasEndpoint: boolean;
  isOnline: boolean;
  /** An ISO 8601 instant at which the clock is fixed, or null for the system clock. */
  fixedInstant: string | null;
  latencyMs: number;
  billing: 'succeed' | 'cancel' | 'fail' | 'refund' | 'unreachable' | 'unavailable';
  /** The store's own record of the purchase, which outlives the app's storage. */
  isProOwned: boolean;
  /** `throw` raises a render error, to show the error screen. */
  ad: 'placeholder' | 'fail' | 'throw';
}

export const DEFAULT_SCENARIO: Scenario = {
  fixture: 'Fair',
  sourceFault: 'none',
  faultTarget: 'all',
  hasEndpoint: true,
  isOnline: true,
  fixedInstant: null,
  latencyMs: 500,
  billing: 'succeed',
  isProOwned: false,
  ad: 'placeholder',
};
