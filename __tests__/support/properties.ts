import * as fc from 'fast-check';
import { generateMarket } from '../../dev/fixtures/generateMarket';

const PROPERTY_SEED = 20_261_013;

/** Checks a fast-check property with a fixed seed. The last argument is the predicate. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: PROPERTY_SEED });
}

export const closesArbitrary = fc.array(
  fc.integer({ min: 100, max: 100_000 }).map((cents) => cents / 100),
  { minLength: 60, maxLength: 300 },
);

export const marketArbitrary = fc
  .integer({ min: 1, max: 1_000_000 })
  .map((seed) => generateMarket(seed, 120));
