import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

function selectItems(data) {
  return data.pages.flatMap((page) => page.items);
}

/** A query of the `{ items, nextCursor }` list at `path`. `data` is the array of loaded items. */
export function usePagedQuery({ path, query, driveId, ...queryOptions }) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { query: { ...query, cursor: pageParam }, driveId, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}
