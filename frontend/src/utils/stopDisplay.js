import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import i18n from '../i18n/i18n';
import { joinDetails } from './joinDetails';

export const PURPOSE_ICONS = {
  coffee: 'coffee-outline',
  food: 'silverware-fork-knife',
  fuel: 'gas-station-outline',
  photo: 'camera-outline',
  rest: 'seat-outline',
  regroup: 'flag-outline',
};

export function formatStopName(stop, stopNumber) {
  return stop.name || i18n.t('planner.stop.unnamed', { number: stopNumber });
}

/** A line such as "18 mi · Coffee · 30 min". A stop that is not routed yet has no distance. */
export function formatStopFacts(stop, { units, isRoundTrip }) {
  const startKey = isRoundTrip ? 'planner.stop.startAndFinish' : 'planner.stop.start';
  const distance = stop.progressM > 0 && formatDistance(stop.progressM, units);
  const facts = [
    stop.kind === 'start' ? i18n.t(startKey) : distance,
    stop.kind === 'destination' && i18n.t('planner.stop.finish'),
    stop.purpose && i18n.t(`planner.purposes.${stop.purpose}`),
    stop.dwellS > 0 && formatDuration(stop.dwellS),
  ];
  return joinDetails(facts);
}
