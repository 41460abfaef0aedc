/** The items of every page of the list at `path`, requested with `query`. */
export async function fetchAllItems({ client }, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
