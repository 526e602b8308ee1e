import type { StoreApi } from 'zustand/vanilla';
import type { Billing, OwnershipResult } from '@/services/billing/Billing';
import type { Scenario } from '../scenario';
import { waitForDuration } from './waitForDuration';

export function createFakeBilling(scenario: StoreApi<Scenario>): Billing {
  /** Resolves with the store's state at the time of the request. */
  async function contactStore(): Promise<Scenario> {
    const state = scenario.getState();
    await waitForDuration(state.latencyMs);
    if (!state.isOnline || state.billing === 'unreachable')
      throw new Error('simulated store is unreachable');
    return state;
  }

  async function checkOwnership(): Promise<OwnershipResult> {
    const { billing, isProOwned } = await contactStore();
    if (billing !== 'refund') return isProOwned ? 'owned' : 'notOwned';
    scenario.setState({ isProOwned: false });
    return 'notOwned';
  }

  return {
    async getPrice() {
      await contactStore();
      return { status: 'available', price: '$4.99' };
    },
    async buy() {
      const { billing } = await contactStore();
      if (billing === 'fail') throw new Error('simulated payment was declined');
      if (billing === 'cancel') return 'cancelled';
      scenario.setState({ isProOwned: true });
      return 'purchased';
    },
    restore: checkOwnership,
    verify: checkOwnership,
  };
}
