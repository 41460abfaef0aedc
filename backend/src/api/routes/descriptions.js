import { descriptionRequestSchema } from '@cavalcade/core/schemas/description';
import { Router } from 'express';
import { planDescribedDrive } from '../../services/descriptions.js';
import { consumeAiPlan } from '../../services/entitlements.js';
import { createDisconnectSignal, createRateLimit, createWriteHandler } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

const DESCRIPTION_LIMIT = { name: 'description', maxCount: 300, windowS: 60 };

export function createDescriptionsRouter(context) {
  const router = Router();

  // Planning is slow, so it runs before the transaction. Its failure is thrown only by `countPlan`,
  // which a repeated request skips: that one gets its stored reply even with the quota used up.
  async function planDrive(request, response, next) {
    const input = descriptionRequestSchema.parse(request.body);
    const signal = createDisconnectSignal(response);
    request.draftPromise = planDescribedDrive(context, request.actor, input, { signal });
    await Promise.allSettled([request.draftPromise]);
    next();
  }

  async function countPlan({ actor, draftPromise }) {
    const draft = await draftPromise;
    const usage = await consumeAiPlan(context, actor.userId);
    return { ...draft, ...usage };
  }

  router.post(
    '/directions/describe',
    requireUser,
    createRateLimit(context, DESCRIPTION_LIMIT),
    planDrive,
    createWriteHandler(context, countPlan),
  );

  return router;
}
