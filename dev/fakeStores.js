import { findPlan } from '@cavalcade/core/schemas/billing';

const DAY_MS = 24 * 3_600_000;
const PLAN_DURATIONS_MS = { yearly: 365 * DAY_MS, monthly: 30 * DAY_MS };

async function readReceipt(receipt) {
  const [productId, accountId, purchasedAtMs] = receipt.split(':');
  return {
    purchaseId: receipt,
    accountId,
    productId,
    status: 'active',
    expiresAt: new Date(Number(purchasedAtMs) + PLAN_DURATIONS_MS[findPlan(productId)]),
    willRenew: true,
  };
}

/** Stores that accept the receipts of the app's fake `Billing`, so a purchase unlocks the account. */
export function createFakeStores() {
  const store = { readReceipt, readNotification: async () => null };
  return { apple: store, google: store };
}
