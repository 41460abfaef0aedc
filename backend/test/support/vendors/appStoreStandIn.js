import { randomInt, randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@cavalcade/core/schemas/billing';
import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { generateCertificateChain } from './keys.js';

export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const API_HOSTS = {
  Production: 'api.storekit.apple.com',
  Sandbox: 'api.storekit-sandbox.apple.com',
};

/** The App Store Server API's subscription status endpoint, and the data that the store signs. */
export function createAppStoreStandIn({ appId, appAppleId, developerKeys }) {
  const trustedChain = generateCertificateChain();
  const subscriptions = new Map();

  function signPayload(payload, { x5c, privateKey } = trustedChain) {
    return new SignJWT({ ...payload, signedDate: Date.now() })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(privateKey);
  }

  function createReceipt(subscription, chain) {
    const transaction = {
      originalTransactionId: subscription.id,
      bundleId: subscription.appId,
      environment: subscription.environment,
      productId: subscription.productId,
      appAccountToken: subscription.accountId,
      expiresDate: subscription.expiresAt.getTime(),
    };
    return signPayload(transaction, chain);
  }

  async function describeSubscription(subscription) {
    return {
      originalTransactionId: subscription.id,
      status: subscription.status,
      signedTransactionInfo: await createReceipt(subscription),
      signedRenewalInfo: await signPayload({
        environment: subscription.environment,
        autoRenewStatus: subscription.willRenew ? 1 : 0,
        gracePeriodExpiresDate: subscription.graceEndsAt?.getTime(),
      }),
    };
  }

  async function createNotification(subscription, chain) {
    const { environment } = subscription;
    const data = {
      appAppleId,
      bundleId: appId,
      environment,
      ...(await describeSubscription(subscription)),
    };
    const payload = { notificationType: 'DID_RENEW', notificationUUID: randomUUID(), data };
    return { signedPayload: await signPayload(payload, chain) };
  }

  /** Adds a subscription to the store. Changing the returned object changes the store's state. */
  function addSubscription(fields) {
    const subscription = {
      id: String(randomInt(2 ** 47)),
      appId,
      environment: 'Production',
      productId: PRODUCT_IDS.yearly,
      status: APPLE_STATUS.active,
      willRenew: true,
      ...fields,
    };
    subscriptions.set(subscription.id, subscription);
    return subscription;
  }

  const router = Router();
  router.get('/:host/inApps/v1/subscriptions/:id', async (request, response) => {
    const [, token] = request.get('Authorization').split(' ');
    await jwtVerify(token, developerKeys.publicKey, { audience: 'appstoreconnect-v1' });
    const subscription = subscriptions.get(request.params.id);
    if (request.params.host !== API_HOSTS[subscription.environment]) {
      return response.sendStatus(404);
    }
    return response.json({
      data: [{ lastTransactions: [await describeSubscription(subscription)] }],
    });
  });

  const { rootCertificate } = trustedChain;
  return { router, rootCertificate, addSubscription, createReceipt, createNotification };
}
