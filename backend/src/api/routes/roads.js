import { pageQuerySchema } from '@cavalcade/core/schemas/common';
import {
  drivenRoadsRequestSchema,
  reviewInputSchema,
  roadDraftRequestSchema,
  roadListQuerySchema,
} from '@cavalcade/core/schemas/road';
import { Router } from 'express';
import { listDrivenRoads } from '../../services/drivenRoads.js';
import { createLastPage } from '../../services/pagination.js';
import {
  deleteReview,
  listOwnReviews,
  listRoadReviews,
  reportReview,
  saveReview,
} from '../../services/reviews.js';
import { getRoad, getRoadDraft, listRoadRegions, listRoads } from '../../services/roads.js';
import {
  createDisconnectSignal,
  createRateLimit,
  createWriteHandler,
  getIdParameter,
} from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

const BROWSING_LIMIT = { name: 'roads', maxCount: 6000, windowS: 60 };
const MATCHING_LIMIT = { name: 'roadMatching', maxCount: 120, windowS: 60 };
const REVIEW_LIMIT = { name: 'reviews', maxCount: 120, windowS: 3600 };

export function createRoadsRouter(context) {
  const router = Router();
  const limitBrowsing = createRateLimit(context, BROWSING_LIMIT);
  const limitMatching = createRateLimit(context, MATCHING_LIMIT);
  const limitReviewing = createRateLimit(context, REVIEW_LIMIT);

  router.get('/roads', limitBrowsing, async (request, response) => {
    response.json(await listRoads(context, roadListQuerySchema.parse(request.query)));
  });

  router.get('/roads/regions', limitBrowsing, async (_request, response) => {
    response.json(await listRoadRegions(context));
  });

  router.get('/roads/:id', limitBrowsing, async (request, response) => {
    response.json(await getRoad(context, request.actor, getIdParameter(request)));
  });

  router.get('/roads/:id/reviews', limitBrowsing, async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listRoadReviews(context, request.actor, getIdParameter(request), query));
  });

  router.get('/me/reviews', requireUser, async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listOwnReviews(context, request.actor, query));
  });

  router.post('/roads/driven', requireUser, limitMatching, async (request, response) => {
    const input = drivenRoadsRequestSchema.parse(request.body);
    const items = await listDrivenRoads(context, request.actor, input);
    response.json(createLastPage(items));
  });

  router.post('/roads/:id/draft', requireUser, limitMatching, async (request, response) => {
    const input = roadDraftRequestSchema.parse(request.body);
    const signal = createDisconnectSignal(response);
    response.json(await getRoadDraft(context, getIdParameter(request), input, { signal }));
  });

  router.put(
    '/roads/:id/review',
    requireUser,
    limitReviewing,
    createWriteHandler(context, (request) => {
      const input = reviewInputSchema.parse(request.body);
      return saveReview(context, request.actor, getIdParameter(request), input);
    }),
  );

  router.delete(
    '/roads/:id/review',
    requireUser,
    createWriteHandler(context, (request) =>
      deleteReview(context, request.actor, getIdParameter(request)),
    ),
  );

  router.post(
    '/reviews/:id/report',
    requireUser,
    limitReviewing,
    createWriteHandler(context, (request) =>
      reportReview(context, request.actor, getIdParameter(request)),
    ),
  );

  return router;
}
