import { Router } from 'express';

export function createHealthRouter(context) {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await context.database.queryRow('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
