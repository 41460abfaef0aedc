import { dateTimeSchema, idSchema } from '@cavalcade/core/schemas/common';
import { z } from 'zod';
import {
  deleteReviewRow,
  selectRoadReviews,
  selectUserReviews,
  upsertReview,
} from '../db/reviews.js';
import { createNotFoundError } from '../errors.js';
import { createPage, decodeCursor } from './pagination.js';
import { requireRoad } from './roads.js';

const sortKeySchema = z.object({ updatedAt: dateTimeSchema, id: idSchema });

async function readReviewPage({ cursor, limit }, selectRows) {
  const rows = await selectRows({ after: decodeCursor(cursor, sortKeySchema), limit: limit + 1 });
  return createPage(rows, limit, ({ updatedAt, id }) => ({ updatedAt, id }));
}

/** Reviews are public, so they hold nothing about their author. `actor` may be null. */
export async function listRoadReviews(context, actor, roadId, pageQuery) {
  await requireRoad(context, roadId);
  return readReviewPage(pageQuery, (page) =>
    selectRoadReviews(context.database, { roadId, viewerId: actor?.userId }, page),
  );
}

export function listOwnReviews(context, actor, pageQuery) {
  return readReviewPage(pageQuery, (page) =>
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
