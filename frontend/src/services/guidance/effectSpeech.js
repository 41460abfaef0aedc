import { MAX_MEETING_OFFSET_M } from '@cavalcade/core/drive/meetingPlace';
import { formatAction } from '@cavalcade/core/text/instructions';
import { formatSpokenDistance, formatSpokenInstruction } from '@cavalcade/core/text/speech';
import i18n from '../../i18n/i18n';
import { getStopName } from './stopText';

// Speech on one topic replaces the earlier speech on it, so a driver hears only the current advice.
export const DIRECTIONS_TOPIC = 'directions';

function createSpeech(key, values, { priority = 'route', topic } = {}) {
  return { text: i18n.t(`guidance.speech.${key}`, values), priority, topic };
}

function lowerFirstLetter(text) {
  return text[0].toLowerCase() + text.slice(1);
}

function describeThenManeuver(thenManeuver) {
  if (!thenManeuver) return {};
  return { context: 'then', nextAction: lowerFirstLetter(formatAction(thenManeuver)) };
}

function describeManeuverPrompt({ stage, maneuver, thenManeuver, distanceM }, units) {
  const instruction = formatSpokenInstruction(maneuver);
  const values = {
    distance: formatSpokenDistance(distanceM, units),
    instruction: stage === 'imminent' ? instruction : lowerFirstLetter(instruction),
    ...describeThenManeuver(thenManeuver),
  };
  const priority = stage === 'imminent' ? 'turn' : 'route';
  return createSpeech(stage, values, { priority, topic: DIRECTIONS_TOPIC });
}

function describePrompt(prompt, { units, session }) {
  const distance = formatSpokenDistance(prompt.distanceM ?? 0, units);
  switch (prompt.kind) {
    case 'maneuver':
      return describeManeuverPrompt(prompt, units);
    case 'depart':
      return createSpeech('depart', {
        instruction: formatSpokenInstruction(prompt.maneuver),
        ...describeThenManeuver(prompt.thenManeuver),
      });
    case 'approach':
      if (prompt.stop.kind === 'start') {
        const isMeeting = session.meetingPlace && prompt.distanceM > MAX_MEETING_OFFSET_M;
        return createSpeech(isMeeting ? 'toMeeting' : 'toStart');
      }
      return createSpeech('toStop', { name: getStopName(prompt.stop) });
    case 'stopAhead':
      return createSpeech(
        'stopAhead',
        { name: getStopName(prompt.stop), distance },
        { topic: 'stop' },
      );
    case 'coverageGap':
      return createSpeech('coverageGap', { length: formatSpokenDistance(prompt.lengthM, units) });
    default:
      return null;
  }
}

/** The `{ text, priority, topic }` to speak for the guidance `effect`, or null if it is silent. */
export function describeEffect(effect, options) {
  switch (effect.type) {
    case 'prompt':
      return describePrompt(effect, options);
    case 'offRoute':
    case 'onRoute':
    case 'wrongDirection':
      return createSpeech(effect.type, {}, { priority: 'offRoute', topic: 'routeStatus' });
    case 'stopReached':
    case 'arrived':
      return createSpeech(effect.type, { name: getStopName(effect.stop) }, { topic: 'stop' });
    case 'destinationSide':
      return createSpeech(`destination.${effect.side}`, {}, { topic: 'stop' });
    case 'question':
      return createSpeech(`question.${effect.kind}`);
    case 'gpsLost':
    case 'routeChanged':
      return createSpeech(effect.type);
    default:
      return null;
  }
}
