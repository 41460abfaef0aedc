import { InputError } from '@cavalcade/core/errors';
import { PERSISTED } from '../../database/queryCache';
import { isTransientError } from '../apiClient';
import { ME_KEY } from '../currentUser';

export const BILLING_KEY = [PERSISTED, 'billing'];

// After these refusals the server has stored the purchase, so sending it again changes nothing.
const FINAL_REFUSAL_CODES = [
  'subscriptionExpired',
  'subscriptionOnHold',
  'receiptOfAnotherAccount',
];

/** The purchase stays unfinished in the store until the server has it, so that it is never lost. */
async function deliverPurchase({ billing, queryClient, writeQueue }, purchase) {
  try {
    const { reply: user } = await writeQueue.sendWrite({
      method: 'POST',
      path: '/billing/receipts',
      body: { store: billing.store, receipt: purchase.receipt },
      invalidates: [BILLING_KEY],
      isQueueable: false,
    });
    queryClient.setQueryData(ME_KEY, (cachedUser) =>
      cachedUser?.id === user.id ? user : cachedUser,
    );
  } catch (error) {
    if (FINAL_REFUSAL_CODES.includes(error.code)) await billing.finishPurchase(purchase);
    throw error;
  }
  await billing.finishPurchase(purchase);
}

/** Resolves to `'purchased'`, `'pending'`, `'cancelled'`, or `'unconfirmed'` if paid but not yet delivered. */
export async function buyOffer(services, { offerId, accountId }) {
  const outcome = await services.billing.purchase(offerId, { accountId });
  if (outcome.status !== 'purchased') return outcome.status;
  try {
    await deliverPurchase(services, outcome);
    return 'purchased';
  } catch (error) {
    if (isTransientError(error)) return 'unconfirmed';
    throw error;
  }
}

function deliverPurchases(services, purchases) {
  return Promise.allSettled(purchases.map((purchase) => deliverPurchase(services, purchase)));
}

/** Rejects unless one of the store account's purchases unlocks this account. */
export async function restorePurchases(services) {
  const results = await deliverPurchases(services, await services.billing.restore());
  if (results.length === 0) throw new InputError('nothingToRestore', 'The store lists no purchase');
  if (results.every(({ status }) => status === 'rejected')) throw results[0].reason;
}

/** Sends interrupted purchases, late approvals and renewals. Whatever fails waits for the next call. */
export async function deliverUnfinishedPurchases(services) {
  const purchases = await services.billing.getUnfinishedPurchases().catch(() => []);
  await deliverPurchases(services, purchases);
}
