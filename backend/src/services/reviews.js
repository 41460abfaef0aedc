import { dateTimeSchema, idSchema } from '@cavalcade/core/schemas/common';
import { z } from 'zod';
import {
  deleteReviewRow,
  selectRoadReviews,
  selectUserReviews,
  upsertReview,
  upsertReviewReport,
} from '../db/reviews.js';
import { createNotFoundError } from '../errors.js';
import { loadPage } from './pagination.js';
import { requireRoad } from './roads.js';

// A review with this many reports is hidden from everyone.
const REPORT_THRESHOLD = 3;
const sortKeySchema = z.object({ updatedAt: dateTimeSchema, id: idSchema });

/** Reviews are public, so they hold nothing about their author. `actor` may be null. */
export async function listRoadReviews(context, actor, roadId, query) {
  await requireRoad(context, roadId);
  const filter = { roadId, viewerId: actor?.userId, reportThreshold: REPORT_THRESHOLD };
  return loadPage(query, sortKeySchema, (page) =>
    selectRoadReviews(context.database, filter, page),
  );
}

export function listOwnReviews(context, actor, query) {
  return loadPage(query, sortKeySchema, (page) =>
    selectUserReviews(context.database, actor.userId, page),
  );
}

/** Creates the actor's review of the road, or replaces it. */
export async function saveReview(context, { userId }, roadId, { stars, text }) {
  const now = context.getNow();
  const review = await upsertReview(context.database, { userId, roadId, stars, text, now });
  if (!review) throw createNotFoundError('The road');
  return review;
}

export async function deleteReview(context, actor, roadId) {
  await deleteReviewRow(context.database, actor.userId, roadId);
}

/** Reports the review of another user. Repeated reports by one user count once. */
export async function reportReview(context, { userId }, reviewId) {
  const now = context.getNow();
  const report = await upsertReviewReport(context.database, { userId, reviewId, now });
  if (!report) throw createNotFoundError('The review');
}
