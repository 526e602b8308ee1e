/** `unavailable` means that this build has no store, so trying again cannot help. */
export type PriceResult = { status: 'available'; price: string } | { status: 'unavailable' };
export type PurchaseResult = 'purchased' | 'cancelled' | 'unavailable';
export type OwnershipResult = 'owned' | 'notOwned' | 'unavailable';

/**
 * The store that sells Pro. A call resolves only with the store's definite answer. It rejects when
 * the store cannot be reached, times out or fails, and a rejection never changes the Entitlement.
 */
export interface Billing {
  /** `price` is formatted by the store, in the currency of the user's store account. */
  getPrice(): Promise<PriceResult>;
  buy(): Promise<PurchaseResult>;
  /** Runs when the user asks, and may show the store's sign-in. */
  restore(): Promise<OwnershipResult>;
  /** Runs silently at launch. A refund or a revocation resolves with `notOwned`. */
  verify(): Promise<OwnershipResult>;
}
