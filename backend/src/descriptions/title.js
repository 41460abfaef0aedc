import { MAX_TITLE_LENGTH } from '@cavalcade/core/schemas/route';
import { cleanText } from '../cleanText.js';

/** The town of a reverse-geocoded name such as "Mountain Road, Stowe". */
function getShortName(stop) {
  return stop.name.split(', ').at(-1);
}

function composeTitle({ isLoop, isOutAndBack, via }, { stops }) {
  const startName = getShortName(stops[0]);
  const finishName = getShortName(stops.at(-1));
  if (!isLoop) return `${startName || 'Drive'} to ${finishName}`;
  if (via.length !== 1) return `${startName || 'Scenic'} loop`;
  return `${via[0].name.trim()} ${isOutAndBack ? 'and back' : 'loop'}`;
}

/** A title for the `draft` of `trip`, such as "Stowe loop" or "Stowe to Hardwick". */
export function createTitle(trip, draft) {
  return cleanText(composeTitle(trip, draft), MAX_TITLE_LENGTH);
}
