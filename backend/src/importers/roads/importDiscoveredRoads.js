import { randomUUID } from 'node:crypto';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { findNearestEdge } from '@cavalcade/core/graph/snapping';
import { selectTowns } from '../../db/places.js';
import {
  analyzeRoads,
  deleteObsoleteRoads,
  selectComputedRoads,
  upsertRoads,
} from '../../db/roadImports.js';
import { createPointIndex } from '../../pointIndex.js';
import { truncateName } from '../places/placeTags.js';
import { findBestRoads } from './findBestRoads.js';
import { listRegionNames } from './regionNames.js';
import { createRoadRecord } from './roadRecord.js';

const SAME_ROAD_TOLERANCE_M = 50;

/** A Map from each of `roads` that passes through the middle of a stored road to that road's id. */
function matchStoredIds(graph, roads, storedRoads) {
  const roadsByEdge = new Map(roads.flatMap((road) => road.edges.map((edge) => [edge, road])));
  const idsByRoad = new Map();
  for (const { id, geometry } of storedRoads) {
    const line = decodeLine(geometry);
    const snap = findNearestEdge(graph, getPointAt(line, line.lengthM / 2), SAME_ROAD_TOLERANCE_M);
    const road = roadsByEdge.get(snap?.edge);
    if (road && !idsByRoad.has(road)) idsByRoad.set(road, id);
  }
  return idsByRoad;
}

function describeRoad({ name, roadRef, aliases, points, curveDistanceM, score }, findNearestTowns) {
  const endTowns = [points[0], points.at(-1)].flatMap((point) => findNearestTowns(point, 1));
  const stateCodes = endTowns.map((town) => town.detail);
  return createRoadRecord({
    name: truncateName(name),
    roadRef,
    aliases,
    towns: [...new Set(endTowns.map((town) => town.name))],
    regions: listRegionNames(stateCodes, points[0]),
    parts: [points],
    curveDistanceM,
    score,
  });
}

/**
 * Stores the best roads of `graph` for `region`, whose places must already be imported. A road that
 * an earlier import found keeps its id and reviews.
 */
export async function importDiscoveredRoads({ database }, { graph, region }) {
  const roads = findBestRoads(graph);
  const findNearestTowns = createPointIndex(await selectTowns(database, region.name));
  const storedRoads = await selectComputedRoads(database, region.bounds);
  const storedIds = matchStoredIds(graph, roads, storedRoads);
  const records = roads.map((road) => ({
    id: storedIds.get(road) ?? randomUUID(),
    regionName: region.name,
    ...describeRoad(road, findNearestTowns),
  }));
  const keptIds = records.map((record) => record.id);
  await upsertRoads(database, records);
  await deleteObsoleteRoads(database, region.name, keptIds);
  await analyzeRoads(database);
}
