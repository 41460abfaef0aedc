import * as Speech from 'expo-speech';
import { createAudioOutput } from './audioOutput';
import { createSpeechQueue, isMoreUrgent } from './speechQueue';

const SPEAKER_TIMING = { leadInMs: 0, tailMs: 200 };
// An idle Bluetooth headset drops about the first 1.5 s of sound, and it plays the end late.
const HEADSET_TIMING = { leadInMs: 1800, tailMs: 1200 };
const CHIME_DURATION_MS = 900;
// iOS never reports a failed utterance, so each has a timeout of about twice its length.
const SPEECH_TIMEOUT_MS = 3000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 130;
const SPEECH_LANGUAGE = 'en';

/** Plays chimes and speech over other apps' audio, which is ducked only while they sound. */
export function createAudioService() {
  const queue = createSpeechQueue();
  let outputPromise = null;
  let pendingChime = null;
  let speech = null;
  // Null while the output is closed.
  let playback = null;

  function finishSpeech(finishedSpeech) {
    if (speech !== finishedSpeech) return;
    speech = null;
    playback.idleAtMs = Math.max(playback.idleAtMs, Date.now());
    advancePlayback();
  }

  function startSpeech(utterance) {
    const timeoutMs = SPEECH_TIMEOUT_MS + utterance.text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
    const startedSpeech = { utterance, deadlineMs: Date.now() + timeoutMs };
    const handleFinish = () => finishSpeech(startedSpeech);
    speech = startedSpeech;
    Speech.speak(utterance.text, {
      language: SPEECH_LANGUAGE,
      onDone: handleFinish,
      onStopped: handleFinish,
      onError: handleFinish,
    });
  }

  function interruptSpeech() {
    if (!speech) return;
    speech = null;
    playback.idleAtMs = Math.max(playback.idleAtMs, Date.now());
    Speech.stop();
  }

  function stopPlayback() {
    interruptSpeech();
    queue.clear();
    pendingChime = null;
    playback?.output.close();
    playback = null;
  }

  function advancePlayback() {
    const nowMs = Date.now();
    if (!playback || nowMs < playback.idleAtMs) return;
    if (pendingChime) {
      playback.output.playChime(pendingChime).catch(stopPlayback);
      playback.idleAtMs = nowMs + CHIME_DURATION_MS;
      pendingChime = null;
      return;
    }
    if (speech && nowMs < speech.deadlineMs) return;
    interruptSpeech();
    const utterance = queue.takeNext(nowMs);
    if (utterance) startSpeech(utterance);
    else if (nowMs >= playback.idleAtMs + playback.tailMs) stopPlayback();
  }

  async function startPlayback(isHeadsetMode) {
    const { leadInMs, tailMs } = isHeadsetMode ? HEADSET_TIMING : SPEAKER_TIMING;
    outputPromise ??= createAudioOutput(advancePlayback);
    try {
      const output = await outputPromise;
      output.open();
      playback ??= { output, tailMs, idleAtMs: Date.now() + leadInMs };
      advancePlayback();
    } catch {
      // The system refuses audio during a phone call. The prompt is outdated by the call's end.
      stopPlayback();
    }
  }

  function cancelTopic(topic) {
    queue.removeTopic(topic);
    if (speech?.utterance.topic === topic) interruptSpeech();
  }

  /** Speaks `text` in order of `priority`. It replaces any earlier speech on the same `topic`. */
  function speakText(text, { priority, topic, isHeadsetMode }) {
    const utterance = { text, priority, topic, createdAtMs: Date.now() };
    if (topic) cancelTopic(topic);
    if (speech && isMoreUrgent(utterance, speech.utterance)) {
      queue.add(speech.utterance);
      interruptSpeech();
    }
    queue.add(utterance);
    return startPlayback(isHeadsetMode);
  }

  function playChime(name, { isHeadsetMode }) {
    pendingChime = name;
    return startPlayback(isHeadsetMode);
  }

  return { speak: speakText, playChime, cancelTopic, stop: stopPlayback };
}
