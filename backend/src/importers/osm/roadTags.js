import { KPH_PER_MPH } from '@cavalcade/core/geometry/units';
import { EDGE_FLAG, ROAD_CLASS, ROAD_REF_SEPARATOR } from '@cavalcade/core/graph/attributes';
import { getCarAccess } from './access.js';

const CLASSES_BY_HIGHWAY = new Map([
  ['motorway', ROAD_CLASS.motorway],
  ['motorway_link', ROAD_CLASS.motorway],
  ['trunk', ROAD_CLASS.trunk],
  ['trunk_link', ROAD_CLASS.trunk],
  ['primary', ROAD_CLASS.primary],
  ['primary_link', ROAD_CLASS.primary],
  ['secondary', ROAD_CLASS.secondary],
  ['secondary_link', ROAD_CLASS.secondary],
  ['tertiary', ROAD_CLASS.tertiary],
  ['tertiary_link', ROAD_CLASS.tertiary],
  ['unclassified', ROAD_CLASS.unclassified],
  ['residential', ROAD_CLASS.residential],
  ['living_street', ROAD_CLASS.residential],
  ['service', ROAD_CLASS.service],
]);
const UNPAVED_SURFACE =
  /unpaved|compacted|gravel|pebblestone|dirt|earth|ground|grass|sand|mud|clay|rock/i;
const PRIVATE_SERVICES = new Set(['driveway', 'parking_aisle', 'drive-through']);
const TRUE_VALUES = new Set(['yes', '1', 'true']);
const MIN_SPEED_LIMIT_KPH = 5;
const MAX_SPEED_LIMIT_KPH = 200;

function getRoadClass(tags) {
  const access = getCarAccess(tags);
  // Many ferries take only passengers, so one must say that it takes cars.
  if (tags.route === 'ferry') return access === 'open' ? ROAD_CLASS.ferry : undefined;
  const isClosed =
    access === 'closed' ||
    tags.area === 'yes' ||
    tags.oneway === 'reversible' ||
    tags.service === 'emergency_access' ||
    tags.smoothness === 'impassable';
  return isClosed ? undefined : CLASSES_BY_HIGHWAY.get(tags.highway);
}

export function isRoundabout(tags) {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

function isUnpaved(tags) {
  if (tags.surface) return UNPAVED_SURFACE.test(tags.surface);
  return /^grade[2-5]$/.test(tags.tracktype);
}

function isRestricted(tags) {
  return getCarAccess(tags) === 'restricted' || PRIVATE_SERVICES.has(tags.service);
}

function getFlags(tags, roadClass) {
  let flags = 0;
  if (isUnpaved(tags)) flags |= EDGE_FLAG.unpaved;
  if (tags.tunnel && tags.tunnel !== 'no') flags |= EDGE_FLAG.tunnel;
  if ((tags['toll:motorcar'] ?? tags.toll) === 'yes') flags |= EDGE_FLAG.toll;
  if (roadClass === ROAD_CLASS.motorway) flags |= EDGE_FLAG.motorway;
  if (roadClass === ROAD_CLASS.ferry) flags |= EDGE_FLAG.ferry;
  if (tags.highway?.endsWith('_link')) flags |= EDGE_FLAG.link;
  if (isRoundabout(tags)) flags |= EDGE_FLAG.roundabout;
  if (isRestricted(tags)) flags |= EDGE_FLAG.restricted;
  return flags;
}

function isDirectionOpen(tags, direction) {
  if (tags.oneway === '-1') return direction === 'backward';
  const isImplied = tags.oneway !== 'no' && (tags.highway === 'motorway' || isRoundabout(tags));
  return direction === 'forward' || !(TRUE_VALUES.has(tags.oneway) || isImplied);
}

/** A zone name such as `DE:rural` gives undefined. */
function parseSpeedLimitKph(text = '') {
  const limitKph = parseFloat(text) * (text.includes('mph') ? KPH_PER_MPH : 1);
  return limitKph >= MIN_SPEED_LIMIT_KPH && limitKph <= MAX_SPEED_LIMIT_KPH ? limitKph : undefined;
}

function joinValues(texts, separator) {
  const values = texts.flatMap((text) => text?.split(';') ?? []).map((value) => value.trim());
  return values.filter(Boolean).join(separator) || undefined;
}

function readDirection(tags, direction) {
  const getValue = (key) => tags[`${key}:${direction}`] ?? tags[key];
  // A destination without a suffix is signed in the direction of the way only.
  const getSign = (key) => (direction === 'forward' ? getValue(key) : tags[`${key}:backward`]);
  const places = getSign('destination') ?? getSign('destination:street');
  return {
    isOpen: isDirectionOpen(tags, direction),
    speedLimitKph: parseSpeedLimitKph(getValue('maxspeed')),
    destination: joinValues([getSign('destination:ref'), places], ', '),
  };
}

/** Whether a car can use a way with `tags`. */
export function isCarRoad(tags) {
  return getRoadClass(tags) !== undefined;
}

/** The attributes of the car road with `tags`. `directions` is forward, then backward. */
export function readRoadTags(tags) {
  const roadClass = getRoadClass(tags);
  return {
    tags,
    roadClass,
    flags: getFlags(tags, roadClass),
    roadName: tags.name,
    roadRef: joinValues([tags.ref], ROAD_REF_SEPARATOR),
    directions: [readDirection(tags, 'forward'), readDirection(tags, 'backward')],
  };
}
