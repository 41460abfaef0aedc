import { getBearingDeltaDeg } from '@cavalcade/core/geometry/bearing';
import { formatDistance } from '@cavalcade/core/text/format';
import { formatBannerText } from '@cavalcade/core/text/instructions';
import i18n from '../../i18n/i18n';
import { getStopName } from './stopText';

// A turn that follows a stop this closely keeps the banner, so that it cannot come as a surprise.
const TURN_AFTER_STOP_M = 400;

function createMessage(key, icon, values) {
  const prefix = `guidance.banner.${key}`;
  return { icon, title: i18n.t(`${prefix}.title`), detail: i18n.t(`${prefix}.detail`, values) };
}

/** Where a driver who is not on the route is being led, such as "Back to the route". */
export function describeTarget({ phase, target, rejoinGeometry }, { meetingPlace }) {
  if (phase === 'offRoute') return i18n.t('guidance.target.route');
  if (!target.stop) return i18n.t('guidance.target.join');
  if (target.stop.kind !== 'start') {
    return i18n.t('guidance.target.stop', { name: getStopName(target.stop) });
  }
  const isMeeting =
    phase === 'approaching' && meetingPlace && (meetingPlace.isAtStart || rejoinGeometry);
  return i18n.t(isMeeting ? 'guidance.target.meeting' : 'guidance.target.start');
}

function isStopFirst({ maneuver, nextStop }) {
  if (!maneuver || nextStop?.kind !== 'waypoint') return false;
  return nextStop.distanceM + TURN_AFTER_STOP_M < maneuver.distanceM;
}

/** The maneuver for the "Then" hint of `summary`, or null. */
export function getThenManeuver(summary) {
  return isStopFirst(summary) ? null : summary.thenManeuver;
}

function describeDistance({ distanceM }, units) {
  return { distanceM, title: formatDistance(distanceM, units) };
}

function describeManeuver(summary, units) {
  const { maneuver, nextStop, destinationSide } = summary;
  if (isStopFirst(summary)) {
    return {
      icon: 'map-marker',
      ...describeDistance(nextStop, units),
      detail: getStopName(nextStop),
    };
  }
  const banner = { maneuver, ...describeDistance(maneuver, units) };
  if (maneuver.type !== 'arrive') return { ...banner, detail: formatBannerText(maneuver) };
  const values = { name: getStopName(nextStop), context: destinationSide ?? undefined };
  return { ...banner, detail: i18n.t('guidance.banner.destination', values) };
}

/**
 * The banner for the guidance `summary`: `{ title, detail, isAlert }` with one picture, which is a
 * `maneuver`, or an `icon` that may be turned by `rotationDeg`. A title that is a distance comes
 * with its `distanceM`.
 */
export function describeBanner(summary, { session, units }) {
  const { phase, maneuver, target, position } = summary;
  if (phase === 'locating') return createMessage('locating', 'crosshairs-gps');
  if (phase === 'arrived') return createMessage('arrived', 'flag-checkered');
  if (summary.isWrongDirection) {
    return { ...createMessage('wrongDirection', 'arrow-u-down-left'), isAlert: true };
  }
  const isAlert = phase === 'offRoute';
  if (maneuver) return { ...describeManeuver(summary, units), isAlert };
  if (!target) return createMessage('followRoute', 'arrow-up');
  return {
    icon: 'arrow-up',
    // Without a path to follow, the arrow points at the target like a compass.
    rotationDeg: summary.rejoinGeometry
      ? 0
      : Math.round(getBearingDeltaDeg(position.headingDeg ?? 0, target.bearingDeg)),
    ...describeDistance(target, units),
    detail: describeTarget(summary, session),
    isAlert,
  };
}
