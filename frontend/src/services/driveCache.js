import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { PERSISTED } from '../database/queryCache';
import { selectGuestDrives, selectIsSignedIn } from '../store/session';
import { getRouteQueryOptions } from './routeCache';

export const driveKeys = {
  all: [PERSISTED, 'drives'],
  lists: [PERSISTED, 'drives', 'list'],
  getList: (period) => [...driveKeys.lists, period],
  details: [PERSISTED, 'drives', 'detail'],
  getDetail: (driveId) => [...driveKeys.details, driveId],
  getAttendees: (driveId) => [...driveKeys.getDetail(driveId), 'attendees'],
};

/** The fields that every write to `driveId` shares: its guest token and the queries it changes. */
export function getDriveWriteScope(driveId) {
  return { driveId, invalidates: [driveKeys.lists, driveKeys.getDetail(driveId)] };
}

/** The first drive on this device that satisfies `predicate`, or undefined. */
export function findCachedDrive(queryClient, predicate) {
  return queryClient
    .getQueriesData({ queryKey: driveKeys.details })
    .map(([_queryKey, drive]) => drive)
    .find((drive) => drive && predicate(drive));
}

/** Downloads the route of `drive` ahead of time, because meeting places often have no signal. */
function prefetchRoute({ api, queryClient }, drive) {
  const options = getRouteQueryOptions(api, { routeId: drive.routeId, driveId: drive.id });
  const cachedVersion = queryClient.getQueryData(options.queryKey)?.version ?? 0;
  if (isDriveActive(drive) && cachedVersion < drive.routeVersion) {
    queryClient.prefetchQuery(options);
  }
}

/** The react-query options of one drive, for screens and for services. */
export function getDriveQueryOptions(services, driveId) {
  return {
    queryKey: driveKeys.getDetail(driveId),
    queryFn: async ({ signal }) => {
      const drive = await services.api.get(`/drives/${driveId}`, { driveId, signal });
      prefetchRoute(services, drive);
      return drive;
    },
  };
}

/** A guest token covers one drive, so a guest's list takes one request for each token. */
async function fetchGuestPage({ api, store }, { period, signal }) {
  const requests = selectGuestDrives(store.getState()).map(({ driveId }) =>
    api.get('/drives', { query: { period }, driveId, signal }),
  );
  const items = (await Promise.all(requests)).flatMap((page) => page.items);
  items.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  return { items: period === 'past' ? items.reverse() : items, nextCursor: null };
}

/** Fetches a page of the upcoming or past drives, and makes each one readable without signal. */
async function fetchDrivePage(services, { period, cursor, signal }) {
  const page = selectIsSignedIn(services.store.getState())
    ? await services.api.get('/drives', { query: { period, cursor }, signal })
    : await fetchGuestPage(services, { period, signal });
  for (const drive of page.items) {
    services.queryClient.setQueryData(driveKeys.getDetail(drive.id), drive);
    prefetchRoute(services, drive);
  }
  return page;
}

/** The options of the paged query of the 'upcoming' or 'past' drives, for screens and for the car. */
export function getDriveListOptions(services, period) {
  return {
    queryKey: driveKeys.getList(period),
    queryFn: ({ pageParam, signal }) =>
      fetchDrivePage(services, { period, cursor: pageParam, signal }),
  };
}
