import { PRODUCT_IDS } from '@cavalcade/core/schemas/billing';

export const FAKE_OFFERS = [
  { id: PRODUCT_IDS.yearly, plan: 'yearly', price: '$39.99', trial: { count: 7, unit: 'day' } },
  { id: PRODUCT_IDS.monthly, plan: 'monthly', price: '$5.99', trial: null },
];

/** A purchase whose receipt only the stand-in in dev/fakeStores.js accepts. */
export function createFakePurchase(productId, accountId) {
  const receipt = [productId, accountId, Date.now()].join(':');
  return { id: receipt, receipt };
}

/** `Billing` with fixed offers. Each checkout ends with `status`; `purchases` were made earlier. */
export function createFakeBilling({
  offers = FAKE_OFFERS,
  status = 'purchased',
  purchases = [],
} = {}) {
  const ownedPurchases = [...purchases];
  const unfinishedIds = new Set();

  async function purchase(offerId, { accountId }) {
    if (status !== 'purchased') return { status };
    const newPurchase = createFakePurchase(offerId, accountId);
    ownedPurchases.push(newPurchase);
    unfinishedIds.add(newPurchase.id);
    return { status, ...newPurchase };
  }

  return {
    store: 'apple',
    getOffers: async () => offers,
    purchase,
    restore: async () => ownedPurchases,
    getUnfinishedPurchases: async () => ownedPurchases.filter(({ id }) => unfinishedIds.has(id)),
    finishPurchase: async ({ id }) => unfinishedIds.delete(id),
    subscribe: () => () => {},
  };
}
