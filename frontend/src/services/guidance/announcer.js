import { selectPreferences } from '../../store/preferences';
import { describeEffect, DIRECTIONS_TOPIC } from './effectSpeech';

const DEPARTURE_EFFECT_TYPES = ['offRoute', 'wrongDirection'];

function isLastOfTopic(speech, index, speeches) {
  return !speech.topic || speeches.findLastIndex(({ topic }) => topic === speech.topic) === index;
}

/** Speaks `text` unless the voice is off or `session` is muted. */
export function speakAnnouncement({ store, audio }, session, { text, priority, topic }) {
  const { voiceOn, isHeadsetMode } = selectPreferences(store.getState());
  if (voiceOn && !session.isMuted) audio.speak(text, { priority, topic, isHeadsetMode });
}

/** Plays the chimes and the speech for the `effects` of one guidance update. */
export function announceEffects(services, session, effects) {
  const { store, audio } = services;
  const { units, isHeadsetMode } = selectPreferences(store.getState());
  for (const effect of effects) {
    if (DEPARTURE_EFFECT_TYPES.includes(effect.type)) audio.cancelTopic(DIRECTIONS_TOPIC);
    if (effect.type === 'chime' && !session.isMuted) {
      audio.playChime(effect.kind, { isHeadsetMode });
    }
  }
  const options = { units, session };
  const speeches = effects.map((effect) => describeEffect(effect, options)).filter(Boolean);
  for (const speech of speeches.filter(isLastOfTopic)) speakAnnouncement(services, session, speech);
}
