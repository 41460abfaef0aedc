import { PERSISTED } from '../database/queryCache';

export const routeKeys = {
  list: [PERSISTED, 'routes', 'list'],
  searches: ['routes', 'search'],
  details: [PERSISTED, 'routes', 'detail'],
  getDetail: (routeId, version) => [...routeKeys.details, routeId, version ?? 'latest'],
};

/** The react-query options of a whole route, for screens and for services. */
export function getRouteQueryOptions(api, { routeId, version, driveId }) {
  return {
    queryKey: routeKeys.getDetail(routeId, version),
    queryFn: ({ signal }) => api.get(`/routes/${routeId}`, { query: { version }, driveId, signal }),
  };
}
