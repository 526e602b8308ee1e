import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useShowToast, useStores } from '@/hooks/useStores';
import type { OwnershipResult, PurchaseResult } from '@/services/billing/Billing';
import type { ToastContent } from '@/store/toast';

const PURCHASE_TOASTS: Record<PurchaseResult | 'error', ToastContent> = {
  purchased: { messageKey: 'pro.purchased', tone: 'positive' },
  cancelled: { messageKey: 'pro.cancelled', tone: 'neutral' },
  unavailable: { messageKey: 'pro.unavailable', tone: 'neutral' },
  error: { messageKey: 'pro.failed', tone: 'negative' },
};

const RESTORE_TOASTS: Record<OwnershipResult | 'error', ToastContent> = {
  owned: { messageKey: 'pro.restored', tone: 'positive' },
  notOwned: { messageKey: 'pro.nothingToRestore', tone: 'neutral' },
  unavailable: { messageKey: 'pro.unavailable', tone: 'neutral' },
  error: { messageKey: 'pro.unreachable', tone: 'negative' },
};

export function usePriceQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['price'], queryFn: () => billing.getPrice() });
}

/** Verifies the Entitlement once for each launch, as soon as the device is online. */
export function useLaunchVerification(): void {
  const { verifyPro } = useStores().entitlementActions;
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['verification'],
    queryFn: verifyPro,
    enabled: isOnline === true,
    staleTime: Infinity,
  });
}

export function usePurchaseMutation() {
  return useBillingMutation('purchase', useStores().entitlementActions.buyPro, PURCHASE_TOASTS);
}

export function useRestoreMutation() {
  return useBillingMutation('restore', useStores().entitlementActions.restorePro, RESTORE_TOASTS);
}

/** Pending state is read from the query client, so it outlives the sheet that started the request. */
function useBillingMutation<Result extends string>(
  name: string,
  mutationFn: () => Promise<Result>,
  toasts: Record<Result | 'error', ToastContent>,
) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutationKey = [name];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn,
    onSuccess: (result) => showToast(toasts[result]),
    onError: () => showToast(toasts.error),
  });

  return {
    isPending: useIsMutating({ mutationKey }) > 0,
    startRequest: () => {
      // A second tap can arrive before the re-render that marks the control as busy.
      if (queryClient.isMutating({ mutationKey }) === 0) mutate();
    },
  };
}
