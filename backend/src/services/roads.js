import { idSchema } from '@cavalcade/core/schemas/common';
import { STAR_VALUES } from '@cavalcade/core/schemas/road';
import { z } from 'zod';
import { selectOwnReviews, selectStarCounts } from '../db/reviews.js';
import { selectRoad, selectRoadRegions, selectRoads } from '../db/roads.js';
import { createNotFoundError } from '../errors.js';
import { completeDraft } from './drafts.js';
import { runLineTask, sampleRegionPoints } from './lineTasks.js';
import { createLastPage, loadPage } from './pagination.js';
import { createSearchFilter } from './roadSearch.js';

const DRAFT_TASK = new URL('../roadData/tasks/roadDraft.js', import.meta.url);
const sortKeySchema = z.object({ sortValue: z.number(), id: idSchema });

export async function requireRoad(context, roadId) {
  const road = await selectRoad(context.database, roadId);
  if (!road) throw createNotFoundError('The road');
  return road;
}

/** A page of roads for a query that satisfies `roadListQuerySchema`. */
export async function listRoads(context, { q = '', lat, lon, cursor, limit, ...filter }) {
  const near = lat === undefined ? null : { lat, lon };
  const roadFilter = { ...filter, near, ...(await createSearchFilter(context, q, near)) };
  const { items, nextCursor } = await loadPage({ cursor, limit }, sortKeySchema, (page) =>
    selectRoads(context.database, roadFilter, page),
  );
  return { items: items.map(({ sortValue, ...road }) => road), nextCursor };
}

export async function listRoadRegions(context) {
  return createLastPage(await selectRoadRegions(context.database));
}

/** `actor` may be null. `starCounts[0]` is the number of one-star reviews. */
export async function getRoad(context, actor, roadId) {
  const road = await requireRoad(context, roadId);
  const counts = await selectStarCounts(context.database, roadId);
  const [myReview = null] = await selectOwnReviews(context.database, actor?.userId, [roadId]);
  const starCounts = STAR_VALUES.map(
    (stars) => counts.find((entry) => entry.stars === stars)?.count ?? 0,
  );
  return { ...road, starCounts, myReview };
}

/** The whole road as a draft of fixed legs, in the better legal direction from `origin`. */
export async function getRoadDraft(context, roadId, { origin }, { signal } = {}) {
  const { name, parts, curated } = await requireRoad(context, roadId);
  const near = sampleRegionPoints(parts);
  const input = { parts, origin, isCoarse: curated };
  const draft = await runLineTask(context, DRAFT_TASK, input, { near, signal });
  const source = curated ? 'curated' : 'manual';
  return completeDraft(context, { ...draft, title: name, mode: 'scenic', source });
}
