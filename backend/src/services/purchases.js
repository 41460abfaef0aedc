import { idSchema } from '@cavalcade/core/schemas/common';
import {
  deleteSubscription,
  lockPurchase,
  recomputeSubscriptionExpiry,
  selectSubscriptionOwner,
  upsertSubscription,
} from '../db/subscriptions.js';
import { selectUser } from '../db/users.js';
import { runWithUserLock } from './userLock.js';

export function isGrantingAccess(purchase) {
  return purchase.status === 'active' || purchase.status === 'gracePeriod';
}

/** The account that the app named at checkout; null if it named none or it has been deleted. */
async function findBuyer(database, { accountId }) {
  return idSchema.safeParse(accountId).success ? selectUser(database, accountId) : null;
}

/** A plan change retires the earlier purchase only once the new one has been paid. */
async function retireReplacedPurchase(database, purchase) {
  if (!purchase.replacedPurchaseId || !isGrantingAccess(purchase)) return null;
  return deleteSubscription(database, purchase.store, purchase.replacedPurchaseId);
}

/**
 * Stores the state of `purchase` and updates the entitlement of each account that it affects.
 * It belongs to its buyer, or else to its current holder, or else to `claimantId`. Returns the id
 * of that account; without one, it stores nothing.
 */
export function savePurchase(context, purchase, claimantId) {
  const { database } = context;
  return database.runTransaction(async () => {
    await lockPurchase(database, purchase.purchaseId);
    const buyer = await findBuyer(database, purchase);
    const holder = await selectSubscriptionOwner(database, purchase.store, purchase.purchaseId);
    const ownerId = buyer?.id ?? holder?.userId ?? claimantId;
    if (!ownerId) return null;

    const expiresAt = isGrantingAccess(purchase) ? purchase.expiresAt : null;
    await upsertSubscription(database, { ...purchase, userId: ownerId, expiresAt });
    const retired = await retireReplacedPurchase(database, purchase);

    const affectedUserIds = new Set([ownerId, holder?.userId, retired?.userId].filter(Boolean));
    for (const userId of affectedUserIds) {
      await runWithUserLock(context, userId, () => recomputeSubscriptionExpiry(database, userId));
    }
    return ownerId;
  });
}
