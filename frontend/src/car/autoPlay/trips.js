import { getDeviceTimeZone } from '../../utils/deviceTimeZone';

const UNIT_NAMES = { m: 'meters', km: 'kilometers', ft: 'feet', mi: 'miles' };

export function convertEstimate({ distance, durationS }) {
  return {
    distanceRemaining: { value: distance.value, unit: UNIT_NAMES[distance.unit] },
    timeRemaining: { seconds: durationS, timezone: getDeviceTimeZone() ?? 'UTC' },
  };
}

export function convertTripPoint({ name, lat, lon }, estimate) {
  return { name, latitude: lat, longitude: lon, travelEstimates: convertEstimate(estimate) };
}

/** The only route choice of a trip. CarPlay takes the first of its `steps` as the origin. */
export function createRouteChoice(id, { title, detail = title, origin, destination, estimate }) {
  return {
    id,
    summaryVariants: [title],
    additionalInformationVariants: [title],
    selectionSummaryVariants: [detail],
    steps: [origin, destination].map((point) => convertTripPoint(point, estimate)),
  };
}
