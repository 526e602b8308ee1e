import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { PRO_PRODUCT_ID } from '@/constants/identity';
import type { Billing, OwnershipResult, PurchaseResult } from '@/services/billing/Billing';
import type { Clock } from '@/services/clock';
import { timestampSchema } from '@/services/storage/records';

/** The purchase token is not here: only the store keeps it. */
export const entitlementSchema = z.object({
  proActive: z.boolean().catch(false),
  productId: z.string().catch(PRO_PRODUCT_ID),
  lastVerifiedAt: timestampSchema.nullable().catch(null),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Wraps the calls of `billing` so that only a definite answer changes `entitlement`. */
export function createEntitlementActions(
  entitlement: StoreApi<Entitlement>,
  billing: Billing,
  clock: Clock,
) {
  let confirmationCount = 0;

  function recordOwnership(proActive: boolean) {
    if (proActive) confirmationCount += 1;
    entitlement.setState({ proActive, lastVerifiedAt: clock.getTime() });
  }

  async function checkOwnership(method: 'restore' | 'verify'): Promise<OwnershipResult> {
    const confirmationCountAtStart = confirmationCount;
    const result = await billing[method]();
    // A slow `notOwned` is outdated once a purchase has been confirmed after the request began.
    const isOutdated = confirmationCount !== confirmationCountAtStart;
    if (result === 'owned') recordOwnership(true);
    if (result === 'notOwned' && !isOutdated) recordOwnership(false);
    return result;
  }

  return {
    buyPro: async (): Promise<PurchaseResult> => {
      const result = await billing.buy();
      if (result === 'purchased') recordOwnership(true);
      return result;
    },
    restorePro: () => checkOwnership('restore'),
    verifyPro: () => checkOwnership('verify'),
  };
}
