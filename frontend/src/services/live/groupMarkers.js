import i18n from '../../i18n/i18n';
import { getPersonColor } from '../../utils/personColor';
import { formatMarkerLabel } from './carText';
import { REPORT_ICONS } from './noticeText';

// Each marker is a native view, so a rally of hundreds shows the nearest cars, lead and sweep.
const MAX_CAR_MARKER_COUNT = 40;
const FADED_OPACITY = 0.45;

function selectShownCars(cars) {
  if (cars.length <= MAX_CAR_MARKER_COUNT) return cars;
  return [...cars]
    .sort((left, right) => left.gapM - right.gapM)
    .filter((car, index) => index < MAX_CAR_MARKER_COUNT || car.role);
}

function createCarMarker(car) {
  return {
    id: `car:${car.participantId}`,
    kind: 'driver',
    lat: car.lat,
    lon: car.lon,
    label: formatMarkerLabel(car),
    color: getPersonColor(car.participantId),
    opacity: car.isFaded ? FADED_OPACITY : 1,
  };
}

function createReportMarker({ id, kind, lat, lon }) {
  const accessibilityLabel = i18n.t(`group.reports.kinds.${kind}`);
  return {
    id: `report:${id}`,
    kind: 'icon',
    lat,
    lon,
    icon: REPORT_ICONS[kind],
    accessibilityLabel,
  };
}

/** Map markers for the other `cars` and the visible `reports`. */
export function buildGroupMarkers(cars, reports) {
  const markers = [
    ...selectShownCars(cars).map(createCarMarker),
    ...reports.map(createReportMarker),
  ];
  // In road order, every overtake would remove and reinsert native views.
  return markers.sort((left, right) => (left.id < right.id ? -1 : 1));
}
