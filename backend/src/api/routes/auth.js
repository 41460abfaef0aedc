import {
  emailRequestSchema,
  emailSignInSchema,
  platformSignInSchema,
} from '@cavalcade/core/schemas/account';
import { Router } from 'express';
import { sendEmailCode, signInWithEmailCode } from '../../services/emailSignIn.js';
import { signInWithPlatform } from '../../services/platformSignIn.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { revokeSession } from '../../services/sessions.js';
import { getBearerToken } from '../middleware/authentication.js';

// A whole club may sign in from one Wi-Fi network. The strict limits are per email address.
const IP_ADDRESS_LIMIT = { name: 'signIn', maxCount: 3000, windowS: 600 };

export function createAuthRouter(context) {
  const router = Router();

  async function limitByIpAddress(request, _response, next) {
    await consumeRateLimit(context, IP_ADDRESS_LIMIT, request.ip);
    next();
  }

  router.post('/auth/email/request', limitByIpAddress, async (request, response) => {
    const { email } = emailRequestSchema.parse(request.body);
    response.json(await sendEmailCode(context, email));
  });

  router.post('/auth/email/verify', limitByIpAddress, async (request, response) => {
    response.json(await signInWithEmailCode(context, emailSignInSchema.parse(request.body)));
  });

  router.post('/auth/platform', limitByIpAddress, async (request, response) => {
    response.json(await signInWithPlatform(context, platformSignInSchema.parse(request.body)));
  });

  router.post('/auth/sign-out', async (request, response) => {
    if (request.actor) await revokeSession(context, getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
