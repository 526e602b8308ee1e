import type { Billing } from './Billing';

/** The Billing of a build that is connected to no store. It never grants Pro. */
export const unavailableBilling: Billing = {
  getPrice: () => Promise.resolve({ status: 'unavailable' }),
  buy: () => Promise.resolve('unavailable'),
  restore: () => Promise.resolve('unavailable'),
  verify: () => Promise.resolve('unavailable'),
};
