import { isRoundTrip } from '@cavalcade/core/route/roundTrip';
import { MAX_TITLE_LENGTH } from '@cavalcade/core/schemas/route';
import i18n from '../i18n/i18n';

/** A tapped stop is named like "Mountain Road, Stowe", of which a title needs only the town. */
function getShortName(stop) {
  return stop.name.split(', ').at(-1);
}

/** The title of `plan`, or one made from its ends. */
export function suggestTitle(plan) {
  if (plan.title) return plan.title;
  const start = getShortName(plan.stops[0]);
  const finish = getShortName(plan.stops.at(-1));
  if (!start || !finish) return i18n.t('planner.titles.unnamed');
  const oneWayKey = start === finish ? 'planner.titles.local' : 'planner.titles.oneWay';
  const key = isRoundTrip(plan) ? 'planner.titles.loop' : oneWayKey;
  return i18n.t(key, { start, finish }).slice(0, MAX_TITLE_LENGTH);
}
