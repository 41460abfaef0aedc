import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@cavalcade/core/schemas/billing';
import express, { Router } from 'express';
import { jwtVerify } from 'jose';

const PURCHASES_PATH =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:appId/purchases';

function describeSubscription(subscription) {
  const acknowledgement = subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${subscription.status}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: subscription.accountId },
    linkedPurchaseToken: subscription.replacedId,
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: subscription.expiresAt,
        autoRenewingPlan: { autoRenewEnabled: subscription.willRenew },
      },
    ],
  };
}

/** Google's OAuth token endpoint and the subscription endpoints of the Play Developer API. */
export function createPlayStoreStandIn({ appId, serviceAccountKeys }) {
  const accessToken = randomUUID();
  const subscriptions = new Map();

  function findSubscription(request, response, next) {
    if (request.get('Authorization') !== `Bearer ${accessToken}`) return response.sendStatus(401);
    request.subscription = subscriptions.get(request.params.token);
    return request.subscription?.appId === request.params.appId ? next() : response.sendStatus(400);
  }

  const router = Router();
  router.post('/oauth2.googleapis.com/token', express.urlencoded(), async (request, response) => {
    await jwtVerify(request.body.assertion, serviceAccountKeys.publicKey);
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600 });
  });
  router.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    findSubscription,
    (request, response) => {
      response.json(describeSubscription(request.subscription));
    },
  );
  router.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    findSubscription,
    (request, response) => {
      request.subscription.isAcknowledged = true;
      response.sendStatus(204);
    },
  );

  /** Adds a subscription to the store. Changing the returned object changes the store's state. */
  function addSubscription(fields) {
    const subscription = {
      id: randomUUID(),
      appId,
      productId: PRODUCT_IDS.yearly,
      status: 'ACTIVE',
      willRenew: true,
      isAcknowledged: false,
      ...fields,
    };
    subscriptions.set(subscription.id, subscription);
    return subscription;
  }

  function createNotification(subscription) {
    const data = {
      packageName: appId,
      subscriptionNotification: { purchaseToken: subscription.id },
    };
    return { message: { messageId: randomUUID(), data: btoa(JSON.stringify(data)) } };
  }

  return { router, addSubscription, createNotification, createReceipt: ({ id }) => id };
}
