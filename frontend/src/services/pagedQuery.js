/** The items of every loaded page in the `data` of a paged query. */
export function selectItems(data) {
  return data.pages.flatMap((page) => page.items);
}

/** The react-query options of the `{ items, nextCursor }` list at `path`. */
export function getPagedQueryOptions(api, { path, query, driveId, ...queryOptions }) {
  return {
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { query: { ...query, cursor: pageParam }, driveId, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  };
}
