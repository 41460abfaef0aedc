import { getStopPurpose } from '@cavalcade/core/description/constraints';
import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import i18n from '../../i18n/i18n';
import { PURPOSE_ICONS } from '../../utils/stopDisplay';

const MODE_ICONS = { scenic: 'sine-wave', balanced: 'arrow-right-thin', shortest: 'ruler' };

function createBadge(icon, key, values) {
  return { icon, label: i18n.t(`describe.constraints.${key}`, values) };
}

function getPositionName({ place, afterS, afterM, fraction }) {
  if (place) return 'place';
  if (afterS || afterM) return 'after';
  if (fraction === 0.5) return 'halfway';
  if (fraction === undefined) return null;
  return fraction < 0.5 ? 'early' : 'late';
}

function createStopBadge(stop, units) {
  const icon = PURPOSE_ICONS[getStopPurpose(stop.kind)];
  const badge = createBadge(icon, `stops.${stop.kind}`);
  const positionName = getPositionName(stop);
  if (!positionName) return badge;
  const length = stop.afterM
    ? formatDistance(stop.afterM, units)
    : formatDuration(stop.afterS ?? 0);
  return createBadge(icon, `positions.${positionName}`, {
    stop: badge.label,
    name: stop.place,
    length,
  });
}

function listPlaceBadges({ start, via, destination, isLoop }) {
  return [
    start
      ? createBadge('map-marker-outline', 'start', { name: start })
      : createBadge('crosshairs-gps', 'origin'),
    ...via.map((name) => createBadge('map-marker-path', 'via', { name })),
    destination && createBadge('flag-checkered', 'destination', { name: destination }),
    isLoop && createBadge('autorenew', 'loop'),
    !isLoop && !destination && createBadge('ray-start-arrow', 'oneWay'),
  ];
}

/** `{ icon, label }` for each of the parser's `constraints`. */
export function listConstraintBadges(constraints, units) {
  const { distanceM, durationS, direction, mode, avoid, allowUnpaved, stops } = constraints;
  return [
    ...listPlaceBadges(constraints),
    distanceM &&
      createBadge('map-marker-distance', 'length', { length: formatDistance(distanceM, units) }),
    durationS && createBadge('clock-outline', 'length', { length: formatDuration(durationS) }),
    direction &&
      createBadge('compass-outline', 'direction', {
        direction: i18n.t(`describe.directions.${direction}`),
      }),
    mode && createBadge(MODE_ICONS[mode], `modes.${mode}`),
    ...stops.map((stop) => createStopBadge(stop, units)),
    ...avoid.map((kind) => createBadge('cancel', `avoid.${kind}`)),
    allowUnpaved && createBadge('texture', 'allowUnpaved'),
  ].filter(Boolean);
}
