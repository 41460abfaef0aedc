import { formatDistance } from '@cavalcade/core/text/format';
import i18n from '../../i18n/i18n';

const MAX_LISTED_STOP_COUNT = 3;

export function getStopName(stop) {
  return stop.name || i18n.t(`guidance.unnamedStop.${stop.kind}`);
}

/** The names of `stops` as one phrase, such as "Stowe, Morrisville and 4 more". */
export function formatStopNames(stops) {
  const names = stops.map(getStopName);
  if (names.length <= 1) return names[0] ?? '';
  if (names.length > MAX_LISTED_STOP_COUNT) {
    const count = names.length - (MAX_LISTED_STOP_COUNT - 1);
    names.splice(-count, count, i18n.t('guidance.moreStops', { count }));
  }
  return i18n.t('guidance.stopList', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
}

/** The next stop of the guidance `summary` with the number of stops left, or null. */
export function formatNextStop({ nextStop, remainingStopCount: count }) {
  return nextStop && i18n.t('guidance.panel.nextStop', { name: getStopName(nextStop), count });
}

/** What "Join from here" would do: the stops that it skips, or else where it enters the route. */
export function describeJoinOffer({ skippedStops, progressM }, units) {
  if (skippedStops.length > 0) {
    return i18n.t('guidance.actions.skips', { names: formatStopNames(skippedStops) });
  }
  return i18n.t('guidance.actions.joinsAt', { distance: formatDistance(progressM, units) });
}
