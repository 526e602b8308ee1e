import { createStore } from 'zustand/vanilla';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { createEntitlementActions } from '@/store/entitlement';

const NOW = 5000;

function createEntitlement(proActive, billing) {
  const store = createStore(() => ({ proActive, productId: 'afterbell.pro', lastVerifiedAt: 1 }));
  return { store, ...createEntitlementActions(store, billing, { getTime: () => NOW }) };
}

test.each([
  ['owned', true],
  ['notOwned', false],
])(
  'a verification that answers %s is recorded with its time',
  async (result, expectedProActive) => {
    const { store, verifyPro } = createEntitlement(!expectedProActive, {
      verify: async () => result,
    });

    await verifyPro();

    expect(store.getState()).toEqual({
      proActive: expectedProActive,
      productId: 'afterbell.pro',
      lastVerifiedAt: NOW,
    });
  },
);

test('a store timeout leaves the Entitlement unchanged', async () => {
  const { store, verifyPro } = createEntitlement(true, {
    verify: () => Promise.reject(new Error('timeout')),
  });

  await expect(verifyPro()).rejects.toThrow('timeout');

  expect(store.getState()).toBe(store.getInitialState());
});

test('a cancelled purchase leaves the Entitlement unchanged', async () => {
  const { store, buyPro } = createEntitlement(false, { buy: async () => 'cancelled' });

  await buyPro();

  expect(store.getState()).toBe(store.getInitialState());
});

test('a slow verification never undoes a purchase made after it began', async () => {
  let resolveVerification;
  const { store, buyPro, verifyPro } = createEntitlement(false, {
    buy: async () => 'purchased',
    verify: () => new Promise((resolve) => (resolveVerification = resolve)),
  });

  const verification = verifyPro();
  await buyPro();
  resolveVerification('notOwned');
  await verification;

  expect(store.getState().proActive).toBe(true);
});

test.each(['buyPro', 'restorePro', 'verifyPro'])(
  "%s never grants Pro with the release's Billing",
  async (action) => {
    const entitlement = createEntitlement(false, unavailableBilling);

    await entitlement[action]();

    expect(entitlement.store.getState().proActive).toBe(false);
  },
);
