import { buildHeatmap, findQuietestWindow } from '@cavalcade/core/conditions/popularTimes';
import { expandBounds, getBounds } from '@cavalcade/core/geometry/bounds';
import { createLine } from '@cavalcade/core/geometry/line';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { projectOntoLine } from '@cavalcade/core/geometry/projection';
import { selectEvenly } from '@cavalcade/core/geometry/sampling';
import { groupItems } from '@cavalcade/core/groupItems';
import { iso1A2Code } from '@rapideditor/country-coder';
import { selectCountedStations, selectVolumes } from '../db/traffic.js';
import { resolveRoute } from './conditions.js';
import { requireSubscriber } from './entitlements.js';

const ON_ROUTE_DISTANCE_M = 150;
const NEARBY_DISTANCE_M = 10_000;
const MAX_NEARBY_STATION_COUNT = 3;
// Bounds the work of measuring every station against a very long route.
const MAX_LINE_POINT_COUNT = 5000;

/** The stations on `route`, or failing that the nearest few: most back roads have no counter. */
async function findStations(database, route) {
  const line = createLine(selectEvenly(decodePolyline(route.geometry), MAX_LINE_POINT_COUNT));
  const bounds = expandBounds(getBounds(line.points), NEARBY_DISTANCE_M);
  const nearbyStations = (await selectCountedStations(database, bounds))
    .map((station) => ({ ...station, distanceM: projectOntoLine(line, station).distanceM }))
    .filter((station) => station.distanceM <= NEARBY_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM);
  const stations = nearbyStations.filter((station) => station.distanceM <= ON_ROUTE_DISTANCE_M);
  if (stations.length > 0) return { stations, isOnRoute: true };
  return { stations: nearbyStations.slice(0, MAX_NEARBY_STATION_COUNT), isOnRoute: false };
}

function isInUnitedStates({ lat, lon }) {
  return iso1A2Code([lon, lat]) === 'US';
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
