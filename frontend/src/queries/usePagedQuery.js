import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { getPagedQueryOptions } from '../services/pagedQuery';

/** A query of the `{ items, nextCursor }` list at `options.path`. `data` is the loaded items. */
export function usePagedQuery(options) {
  return useInfiniteQuery(getPagedQueryOptions(useServices().api, options));
}
