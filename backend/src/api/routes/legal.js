import { FREE_AI_PLANS_PER_DAY } from '@cavalcade/core/schemas/account';
import { Router } from 'express';
import { renderTemplate } from '../../templates/renderTemplate.js';

export function createLegalRouter({ config }) {
  const router = Router();
  const values = {
    contact: config.supportEmail ?? config.mailFrom,
    freeAiPlansPerDay: FREE_AI_PLANS_PER_DAY,
  };

  router.get('/terms', (_request, response) => {
    response.send(renderTemplate('terms.njk', values));
  });

  router.get('/privacy', (_request, response) => {
    response.send(renderTemplate('privacy.njk', values));
  });

  return router;
}
