import { findPlan } from '@cavalcade/core/schemas/billing';
import { millisecondsInDay } from 'date-fns/constants';

const PLAN_DURATIONS_MS = { yearly: 365 * millisecondsInDay, monthly: 30 * millisecondsInDay };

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
