import { HttpError } from '../errors.js';

function encodeCursor(row, sortKeySchema) {
  const entries = Object.keys(sortKeySchema.shape).map((field) => [field, row[field]]);
  return Buffer.from(JSON.stringify(Object.fromEntries(entries))).toString('base64url');
}

function decodeCursor(cursor, sortKeySchema) {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalidRequest', 'cursor must be the nextCursor of an earlier reply');
  }
}

/**
 * The list reply of up to `limit` rows after `cursor`. `sortKeySchema` declares the fields that order
 * the rows. `selectRows({ after, limit })` continues after that sort key, which is null on page one.
 */
export async function loadPage({ cursor, limit }, sortKeySchema, selectRows) {
  const after = cursor ? decodeCursor(cursor, sortKeySchema) : null;
  // The extra row shows whether there is another page.
  const rows = await selectRows({ after, limit: limit + 1 });
  if (rows.length <= limit) return createLastPage(rows);
  const items = rows.slice(0, limit);
  return { items, nextCursor: encodeCursor(items.at(-1), sortKeySchema) };
}

/** The list reply for `items` when no page follows. */
export function createLastPage(items) {
  return { items, nextCursor: null };
}
