import { InputError } from '@cavalcade/core/errors';
import { findPlan } from '@cavalcade/core/schemas/billing';
import { selectCurrentSubscription } from '../db/subscriptions.js';
import { HttpError } from '../errors.js';
import {
  createInvalidReceiptError,
  createStoreUnavailableError,
} from '../integrations/billing/storeErrors.js';
import { isGrantingAccess, savePurchase } from './purchases.js';
import { getUser } from './users.js';

const REFUSAL_CODES = { pending: 'purchasePending', onHold: 'subscriptionOnHold' };

function requireStore(context, storeName) {
  const store = context.integrations.stores[storeName];
  if (!store) throw createStoreUnavailableError(`${storeName} billing is not configured`);
  return store;
}

async function acknowledgePurchase(store, purchase) {
  if (purchase.needsAcknowledgement && isGrantingAccess(purchase)) {
    await store.acknowledgePurchase(purchase);
  }
}

function assertCurrent(purchase, now) {
  if (isGrantingAccess(purchase) && purchase.expiresAt > now) return;
  const code = REFUSAL_CODES[purchase.status] ?? 'subscriptionExpired';
  throw new InputError(code, `The subscription grants no access; its status is ${purchase.status}`);
}

/** Validates `receipt` with its store and returns the user with the resulting entitlement. */
export async function submitReceipt(context, { userId }, { store: storeName, receipt }) {
  const store = requireStore(context, storeName);
  const reportedAt = context.getNow();
  const purchase = await store.readReceipt(receipt);
  if (!findPlan(purchase.productId)) throw createInvalidReceiptError('productId is unknown');

  const ownerId = await savePurchase(
    context,
    { ...purchase, store: storeName, reportedAt },
    userId,
  );
  if (ownerId !== userId) {
    throw new HttpError(403, 'receiptOfAnotherAccount', 'The purchase belongs to another account');
  }
  assertCurrent(purchase, reportedAt);
  await acknowledgePurchase(store, purchase);
  return getUser(context, userId);
}

/**
 * A notification only names a purchase, whose state is then read from the store. A repeated, late
 * or invented notification therefore cannot produce a wrong entitlement.
 */
export async function handleStoreNotification(context, storeName, notification) {
  const store = requireStore(context, storeName);
  const reportedAt = context.getNow();
  const purchase = await store.readNotification(notification);
  if (!purchase || !findPlan(purchase.productId)) return;

  const ownerId = await savePurchase(context, { ...purchase, store: storeName, reportedAt }, null);
  if (ownerId) await acknowledgePurchase(store, purchase);
}

/** The user's subscription, if any, and the stores whose receipts this server can validate. */
export async function getBillingStatus(context, { userId }) {
  const { stores } = context.integrations;
  return {
    subscription: await selectCurrentSubscription(context.database, userId),
    stores: Object.keys(stores).filter((storeName) => stores[storeName]),
  };
}
