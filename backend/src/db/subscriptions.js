export function selectSubscriptionOwner(database, store, purchaseId) {
  return database.queryRow(
    'SELECT user_id FROM subscriptions WHERE store = $1 AND purchase_id = $2',
    [store, purchaseId],
  );
}

/** Blocks other callers with the same `purchaseId` until the transaction ends. */
export async function lockPurchase(database, purchaseId) {
  await database.queryRows('SELECT pg_advisory_xact_lock(hashtext($1))', [purchaseId]);
}

export async function upsertSubscription(database, subscription) {
  await database.queryRows(
    `INSERT INTO subscriptions
       (store, purchase_id, user_id, product_id, status, expires_at, will_renew, reported_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (store, purchase_id) DO UPDATE
       SET user_id = $3, product_id = $4, status = $5, expires_at = $6, will_renew = $7,
         reported_at = $8
       WHERE subscriptions.reported_at <= $8`,
    [
      subscription.store,
      subscription.purchaseId,
      subscription.userId,
      subscription.productId,
      subscription.status,
      subscription.expiresAt,
      subscription.willRenew,
      subscription.reportedAt,
    ],
  );
}

/** Returns `{ userId }` of the deleted row, or null. */
export function deleteSubscription(database, store, purchaseId) {
  return database.queryRow(
    'DELETE FROM subscriptions WHERE store = $1 AND purchase_id = $2 RETURNING user_id',
    [store, purchaseId],
  );
}

/** The subscription that gives the longest access, or else the one reported last; null if none. */
export function selectCurrentSubscription(database, userId) {
  return database.queryRow(
    `SELECT store, product_id, status, expires_at, will_renew FROM subscriptions
     WHERE user_id = $1 ORDER BY expires_at DESC NULLS LAST, reported_at DESC LIMIT 1`,
    [userId],
  );
}

export async function recomputeSubscriptionExpiry(database, userId) {
  await database.queryRows(
    `UPDATE users
     SET subscription_expires_at = (SELECT max(expires_at) FROM subscriptions WHERE user_id = $1)
     WHERE id = $1`,
    [userId],
  );
}
