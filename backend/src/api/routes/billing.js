import { receiptSchema } from '@cavalcade/core/schemas/billing';
import { Router } from 'express';
import { z } from 'zod';
import {
  getBillingStatus,
  handleStoreNotification,
  submitReceipt,
} from '../../services/subscriptions.js';
import { createRateLimit } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

// Each request costs one call against the store's API quota.
const RECEIPT_LIMIT = { name: 'receipt', maxCount: 60, windowS: 3600 };
const NOTIFICATION_LIMIT = { name: 'storeNotification', maxCount: 600, windowS: 60 };

function decodeMessageData(data) {
  try {
    return JSON.parse(Buffer.from(data, 'base64').toString());
  } catch {
    return null;
  }
}

const purchaseChangeSchema = z.object({ purchaseToken: receiptSchema.shape.receipt }).optional();
const playNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseChangeSchema,
  voidedPurchaseNotification: purchaseChangeSchema,
});
const pubSubPushSchema = z.object({
  message: z.object({ data: z.string().transform(decodeMessageData).pipe(playNotificationSchema) }),
});
const appStoreNotificationSchema = z.object({ signedPayload: z.string() });

export function createBillingRouter(context) {
  const router = Router();
  const limitNotifications = createRateLimit(context, NOTIFICATION_LIMIT);

  router.get('/billing', requireUser, async (request, response) => {
    response.json(await getBillingStatus(context, request.actor));
  });

  // A receipt is its own idempotency key, and a refusal must not roll back the store's state.
  router.post(
    '/billing/receipts',
    requireUser,
    createRateLimit(context, RECEIPT_LIMIT),
    async (request, response) => {
      response.json(await submitReceipt(context, request.actor, receiptSchema.parse(request.body)));
    },
  );

  router.post('/billing/notifications/apple', limitNotifications, async (request, response) => {
    const { signedPayload } = appStoreNotificationSchema.parse(request.body);
    await handleStoreNotification(context, 'apple', signedPayload);
    response.status(204).end();
  });

  router.post('/billing/notifications/google', limitNotifications, async (request, response) => {
    const { message } = pubSubPushSchema.parse(request.body);
    await handleStoreNotification(context, 'google', message.data);
    response.status(204).end();
  });

  return router;
}
