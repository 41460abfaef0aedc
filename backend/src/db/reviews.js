const REVIEW_COLUMNS = 'reviews.id, road_id, stars, text, created_at, updated_at';

/** Returns null if the road does not exist. */
export function upsertReview(database, { userId, roadId, stars, text, now }) {
  return database.queryRow(
    `INSERT INTO reviews (user_id, road_id, stars, text, created_at, updated_at)
     SELECT $1, id, $3, $4, $5, $5 FROM roads WHERE id = $2
     ON CONFLICT (user_id, road_id) DO UPDATE SET stars = $3, text = $4, updated_at = $5
     RETURNING ${REVIEW_COLUMNS}`,
    [userId, roadId, stars, text, now],
  );
}

export function deleteReviewRow(database, userId, roadId) {
  return database.queryRows('DELETE FROM reviews WHERE user_id = $1 AND road_id = $2', [
    userId,
    roadId,
  ]);
}

export function selectOwnReviews(database, userId, roadIds) {
  return database.queryRows(
    `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE user_id = $1 AND road_id = ANY ($2)`,
    [userId, roadIds],
  );
}

export function selectStarCounts(database, roadId) {
  return database.queryRows(
    'SELECT stars, count(*)::integer AS count FROM reviews WHERE road_id = $1 GROUP BY stars',
    [roadId],
  );
}

/** Leaves out the reviews that `viewerId` has reported, and those that enough users have. */
export function selectRoadReviews(database, filter, { after, limit }) {
  const { roadId, viewerId, reportThreshold } = filter;
  return database.queryRows(
    `SELECT ${REVIEW_COLUMNS}, user_id IS NOT DISTINCT FROM $2 AS is_mine FROM reviews
     WHERE road_id = $1 AND ($3::timestamptz IS NULL OR (updated_at, id) < ($3, $4::uuid))
       AND NOT EXISTS (SELECT 1 FROM review_reports
         WHERE review_id = reviews.id AND review_reports.user_id = $2)
       AND (SELECT count(*) FROM review_reports WHERE review_id = reviews.id) < $6
     ORDER BY updated_at DESC, id DESC LIMIT $5`,
    [roadId, viewerId, after?.updatedAt, after?.id, limit, reportThreshold],
  );
}

export function selectUserReviews(database, userId, { after, limit }) {
  return database.queryRows(
    `SELECT ${REVIEW_COLUMNS}, roads.name AS road_name,
       overview_parts[longest_part_index + 1] AS road_geometry
     FROM reviews JOIN roads ON roads.id = road_id
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (updated_at, reviews.id) < ($2, $3::uuid))
     ORDER BY updated_at DESC, reviews.id DESC LIMIT $4`,
    [userId, after?.updatedAt, after?.id, limit],
  );
}

/** Returns null if the review does not exist, or if `userId` wrote it. */
export function upsertReviewReport(database, { userId, reviewId, now }) {
  return database.queryRow(
    `INSERT INTO review_reports (review_id, user_id, created_at)
     SELECT id, $1, $3 FROM reviews WHERE id = $2 AND user_id <> $1
     ON CONFLICT (review_id, user_id) DO UPDATE SET created_at = $3
     RETURNING review_id`,
    [userId, reviewId, now],
  );
}
