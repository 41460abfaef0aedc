import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { createInvalidReceiptError, createStoreUnavailableError } from './storeErrors.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 8000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const STATUS_NAMES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is turned off, and access continues until the paid period ends.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'onHold',
};

function convertSubscription(purchaseToken, subscription) {
  const [{ productId, expiryTime, autoRenewingPlan }] = subscription.lineItems;
  return {
    purchaseId: purchaseToken,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    productId,
    status: STATUS_NAMES[subscription.subscriptionState] ?? 'expired',
    expiresAt: expiryTime ? new Date(expiryTime) : null,
    willRenew: autoRenewingPlan?.autoRenewEnabled === true,
    replacedPurchaseId: subscription.linkedPurchaseToken,
    needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** A refused service account also gives status 400, but from Google's OAuth endpoint. */
function isUnknownTokenError({ status, config }) {
  return UNKNOWN_TOKEN_STATUSES.includes(status) && String(config.url).startsWith(API_URL);
}

export function createPlayStore(config, fetchImplementation) {
  const purchasesUrl = `${API_URL}/applications/${config.androidPackage}/purchases`;
  const serviceAccount = JSON.parse(readFileSync(config.playServiceAccountFile, 'utf8'));
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [API_SCOPE],
    transporterOptions: { fetchImplementation, timeout: TIMEOUT_MS },
  });

  async function findPurchase(purchaseToken) {
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await client.request({ url }).catch((error) => {
      if (isUnknownTokenError(error)) return null;
      throw createStoreUnavailableError(error.status ?? error.code);
    });
    return response && convertSubscription(purchaseToken, response.data);
  }

  async function readReceipt(purchaseToken) {
    const purchase = await findPurchase(purchaseToken);
    if (!purchase) throw createInvalidReceiptError('Google Play does not know the purchase token');
    return purchase;
  }

  async function readNotification(notification) {
    const change = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    if (!change || notification.packageName !== config.androidPackage) return null;
    return findPurchase(change.purchaseToken);
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchase({ productId, purchaseId }) {
    const tokenUrl = `${purchasesUrl}/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseId)}`;
    try {
      await client.request({ url: `${tokenUrl}:acknowledge`, method: 'POST', data: {} });
    } catch (error) {
      throw createStoreUnavailableError(error.status ?? error.code);
    }
  }

  return { readReceipt, readNotification, acknowledgePurchase };
}
