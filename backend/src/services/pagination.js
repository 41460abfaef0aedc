import { HttpError } from '../errors.js';

/**
 * Builds a list reply from `rows`, which the query fetched with `LIMIT limit + 1`.
 * `getSortKey(row)` returns the JSON value from which the next page continues.
 */
export function createPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const sortKey = JSON.stringify(getSortKey(items.at(-1)));
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}

/** The sort key inside `cursor`, checked against `sortKeySchema`; null for the first page. */
export function decodeCursor(cursor, sortKeySchema) {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalidRequest', 'cursor must be the nextCursor of an earlier reply');
  }
}
