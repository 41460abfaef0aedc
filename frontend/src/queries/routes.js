import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { createCoverGeometry } from '@cavalcade/core/route/cover';
import { getDistinctStops } from '@cavalcade/core/route/roundTrip';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { driveKeys } from '../services/driveCache';
import { getRouteQueryOptions, routeKeys } from '../services/routeCache';
import { selectPendingWrites } from '../store/writes';
import { usePagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

/** A whole route: the latest unless `version` is given. A guest passes the `driveId`. */
export function useSavedRoute(routeId, { version, driveId } = {}) {
  const { api } = useServices();
  return useQuery({
    ...getRouteQueryOptions(api, { routeId, version, driveId }),
    enabled: Boolean(routeId),
  });
}

/** The route that the server will make of the request `body`. */
function createPendingRoute(body) {
  const draft = assembleDraft(body);
  return {
    ...body,
    ...draft,
    version: (body.version ?? 0) + 1,
    stopCount: getDistinctStops(draft.stops).length,
    coverGeometry: createCoverGeometry(decodePolyline(draft.geometry)),
    coverageGaps: null,
    isPending: true,
  };
}

function applyPendingWrites(routes, writes) {
  let result = routes;
  for (const { method, path, body } of writes) {
    if (!/^\/routes(\/[^/]+)?$/.test(path)) continue;
    const routeId = body?.id ?? path.split('/').at(-1);
    result = result?.filter((route) => route.id !== routeId);
    if (method !== 'DELETE') result = [createPendingRoute(body), ...(result ?? [])];
  }
  return result;
}

/** Summaries of the user's routes, newest first, as they will be once the waiting writes are sent. */
export function useRoutes(searchText = '') {
  const writes = useSelector(selectPendingWrites);
  const query = usePagedQuery({
    queryKey: searchText ? [...routeKeys.searches, searchText] : routeKeys.list,
    path: '/routes',
    query: { q: searchText },
    placeholderData: keepPreviousData,
  });
  const data = useMemo(() => applyPendingWrites(query.data, writes), [query.data, writes]);
  return { ...query, data };
}

/** Saves a plan with its `id`: as a new route or, with the `version` that it edits, as the next one. */
export function useSaveRoute() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useWrite(
    (body) => ({
      method: body.version ? 'PUT' : 'POST',
      path: body.version ? `/routes/${body.id}` : '/routes',
      body,
      label: t('planner.writes.save', { title: body.title }),
      invalidates: [
        routeKeys.list,
        routeKeys.searches,
        routeKeys.getDetail(body.id),
        driveKeys.all,
      ],
    }),
    {
      onSuccess: ({ reply }, body) =>
        queryClient.setQueryData(routeKeys.getDetail(body.id), reply ?? createPendingRoute(body)),
    },
  );
}

export function useDeleteRoute() {
  const { packs } = useServices();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useWrite(
    (route) => ({
      method: 'DELETE',
      path: `/routes/${route.id}`,
      label: t('planner.writes.delete', { title: route.title }),
      invalidates: [routeKeys.list, routeKeys.searches],
    }),
    {
      onSuccess: (_result, route) => {
        queryClient.removeQueries({ queryKey: routeKeys.getDetail(route.id) });
        packs.deletePack(route.id);
      },
    },
  );
}
