import type { StoreApi } from 'zustand/vanilla';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import type { Clock } from '@/services/clock';
import { createQueryClient } from '@/services/queryClient';
import type { Services } from '@/services/Services';
import type { Scenario } from '../scenario';
import { createFakeAdBanner } from './fakeAdBanner';
import { createFakeBilling } from './fakeBilling';
import { createFakeQuoteSource } from './fakeQuoteSource';

/** Creates the services of one launch that `scenario` drives. The dev entry and the tests share it. */
export function createFakeServices(scenario: StoreApi<Scenario>) {
  const { hasEndpoint, billing } = scenario.getState();
  const clock: Clock = {
    getTime() {
      const { fixedInstant } = scenario.getState();
      return fixedInstant === null ? Date.now() : Date.parse(fixedInstant);
    },
  };

  return {
    clock,
    quoteSource: hasEndpoint ? createFakeQuoteSource(scenario, clock) : null,
    billing: billing === 'unavailable' ? unavailableBilling : createFakeBilling(scenario),
    AdBanner: createFakeAdBanner(scenario),
    network: { getIsOnline: () => scenario.getState().isOnline, subscribe: scenario.subscribe },
    queryClient: createQueryClient(),
  } satisfies Partial<Services>;
}
