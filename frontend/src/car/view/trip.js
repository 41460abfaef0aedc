import { formatTime } from '@cavalcade/core/text/dateTime';
import { roundDistance } from '@cavalcade/core/text/format';
import { formatBannerText } from '@cavalcade/core/text/instructions';
import { describeBanner, getThenManeuver } from '../../services/guidance/bannerText';
import { getStopName } from '../../services/guidance/stopText';
import { selectGuidanceSession, selectGuidanceSummary } from '../../store/guidance';
import { selectUnits } from '../../store/preferences';
import { dayColors } from '../../theme/tokens';
import { getStepIcon } from './stepIcons';

function describeStop(stop) {
  return { name: getStopName(stop), lat: stop.lat, lon: stop.lon };
}

export function describeEndpoints({ stops }) {
  return { origin: describeStop(stops[0]), destination: describeStop(stops.at(-1)) };
}

export function createEstimate({ distanceM, durationS }, units) {
  return { distance: roundDistance(distanceM, units), durationS: Math.round(durationS) };
}

/** The phone's banner as a step. One without an `estimate` is a message, such as "Wrong way". */
function createStep(banner, route, units) {
  const { maneuver, distanceM, title, detail, isAlert } = banner;
  // Head units write in white, so the phone's yellow warning becomes a dark amber.
  const color = isAlert ? dayColors.caution : dayColors.brand;
  const step = { icon: getStepIcon(banner), text: detail, color };
  if (distanceM === undefined) return { ...step, title };
  const durationS = (distanceM / route.distanceM) * route.durationS;
  return { ...step, maneuver, estimate: createEstimate({ distanceM, durationS }, units) };
}

function listBanners(summary, { session, units }) {
  const banner = describeBanner(summary, { session, units });
  const maneuver = banner.maneuver && getThenManeuver(summary);
  if (!maneuver) return [banner];
  const distanceM = maneuver.progressM - banner.maneuver.progressM;
  return [banner, { ...banner, maneuver, distanceM, detail: formatBannerText(maneuver) }];
}

/** The next one or two steps and the estimate for the destination, or null without guidance. */
export function describeTrip({ services, state, displayState }) {
  const route = services.guidance.getRoute();
  const summary = selectGuidanceSummary(state);
  if (!route || !summary || displayState.isInterrupted) return null;

  const session = selectGuidanceSession(state);
  const units = selectUnits(state);
  const durationS = summary.remainingDurationS + summary.remainingDwellS;
  return {
    id: `${session.id}:${route.version}`,
    title: session.title,
    ...describeEndpoints(route),
    estimate: createEstimate({ distanceM: summary.remainingDistanceM, durationS }, units),
    arrivalTime: formatTime(Date.now() + durationS * 1000),
    steps: listBanners(summary, { session, units }).map((banner) =>
      createStep(banner, route, units),
    ),
  };
}
