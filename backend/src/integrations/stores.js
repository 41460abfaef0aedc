import { createAppStore } from './billing/appStore.js';
import { createPlayStore } from './billing/playStore.js';

/**
 * The app stores by name; null where one is not configured. `readReceipt(receipt)` and
 * `readNotification(notification)` resolve to the store's current state of the purchase:
 * `{ purchaseId, accountId, productId, status, expiresAt, willRenew }`, and for Google also
 * `replacedPurchaseId` and `needsAcknowledgement`. A notification without a purchase gives null.
 */
export function createStores(config, fetchImplementation = fetch) {
  return {
    apple: config.appStoreKeyFile ? createAppStore(config, fetchImplementation) : null,
    google: config.playServiceAccountFile ? createPlayStore(config, fetchImplementation) : null,
  };
}
