import { buildHeatmap, findQuietestWindow } from '@cavalcade/core/conditions/popularTimes';
import { divideLine } from '@cavalcade/core/conditions/segments';
import { expandBounds, getBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodeLine } from '@cavalcade/core/geometry/line';
import { groupItems } from '@cavalcade/core/groupItems';
import { isInUnitedStates } from '../countries.js';
import { selectCountedStations, selectVolumes } from '../db/traffic.js';
import { createPointIndex } from '../pointIndex.js';
import { resolveRoute } from './conditions.js';
import { requireSubscriber } from './entitlements.js';

const ON_ROUTE_DISTANCE_M = 150;
const NEARBY_DISTANCE_M = 10_000;
const MAX_NEARBY_STATION_COUNT = 3;
const SAMPLE_SPACING_M = 100;
const MAX_SAMPLE_COUNT = 20_000;

/** The stations on `route`, or failing that the nearest few: most back roads have no counter. */
async function findStations(database, route) {
  const segments = divideLine(decodeLine(route.geometry), SAMPLE_SPACING_M, MAX_SAMPLE_COUNT);
  const points = segments.map((segment) => segment.point);
  const findNearest = createPointIndex(points);
  const getRouteDistanceM = (station) => getDistanceM(station, findNearest(station, 1)[0]);
  const bounds = expandBounds(getBounds(points), NEARBY_DISTANCE_M);
  const nearbyStations = (await selectCountedStations(database, bounds))
    .map((station) => ({ ...station, distanceM: getRouteDistanceM(station) }))
    .filter((station) => station.distanceM <= NEARBY_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM);
  const stations = nearbyStations.filter((station) => station.distanceM <= ON_ROUTE_DISTANCE_M);
  if (stations.length > 0) return { stations, isOnRoute: true };
  return { stations: nearbyStations.slice(0, MAX_NEARBY_STATION_COUNT), isOnRoute: false };
}

/** A route without counts says so to everyone, so that nobody subscribes for an empty heatmap. */
export async function getPopularTimes(context, actor, request) {
  const route = await resolveRoute(context, actor, request);
  if (!route.stops.some(isInUnitedStates)) return { status: 'outsideUs' };
  const { stations, isOnRoute } = await findStations(context.database, route);
  if (stations.length === 0) return { status: 'noData' };
  await requireSubscriber(context, actor.userId);

  const stationIds = stations.map((station) => station.id);
  const months = await selectVolumes(context.database, stationIds);
  const monthsByStation = [...groupItems(months, (month) => month.stationId).values()];
  const heatmap = buildHeatmap(monthsByStation.map((group) => group.map(({ volumes }) => volumes)));
  return {
    status: 'ready',
    heatmap,
    quietestWindow: findQuietestWindow(heatmap),
    source: stations[0].source,
    stationCount: stations.length,
    isOnRoute,
    firstYear: months[0].year,
    lastYear: months.at(-1).year,
  };
}
