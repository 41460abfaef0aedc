const SPEECH_MS_PER_CHARACTER = 60;

/**
 * The native boundary of expo-audio and expo-speech, on Jest's fake timers. Like a phone, it ducks
 * other audio while any player plays. Like a headset, it drops sound for `wakeDelayMs` after idling.
 */
export function createFakeAudioDevice({ wakeDelayMs = 0 } = {}) {
  const playingPlayers = new Set();
  let awakeAtMs = Infinity;
  let utterance = null;
  const device = {
    mode: null,
    /** 'done', 'error', or 'none' for a speech engine that never reports an outcome. */
    speechOutcome: 'done',
    isInCall: false,
    duckingCount: 0,
    heardChimeCount: 0,
    heardTexts: [],
    isDucking: () => playingPlayers.size > 0,
  };

  function createAudioPlayer(_source, { updateInterval } = {}) {
    let statusListener;
    let timer;
    const player = {
      loop: false,
      addListener(_name, listener) {
        statusListener = listener;
      },
      seekTo: async () => {},
      play() {
        if (device.isInCall) throw new Error('Session activation failed');
        if (playingPlayers.has(player)) return;
        if (playingPlayers.size === 0) {
          awakeAtMs = Date.now() + wakeDelayMs;
          device.duckingCount++;
        }
        playingPlayers.add(player);
        if (!player.loop && Date.now() >= awakeAtMs) device.heardChimeCount++;
        timer = player.loop
          ? setInterval(statusListener, updateInterval)
          : setInterval(player.pause, 700);
      },
      pause() {
        clearInterval(timer);
        playingPlayers.delete(player);
        if (playingPlayers.size === 0) awakeAtMs = Infinity;
      },
    };
    return player;
  }

  function finishUtterance() {
    const { text, options, wasAwakeAtStart } = utterance;
    utterance = null;
    if (device.speechOutcome === 'error') options.onError(new Error('No voice is installed'));
    if (device.speechOutcome !== 'done') return;
    if (wasAwakeAtStart && device.isDucking()) device.heardTexts.push(text);
    options.onDone();
  }

  device.audioModule = {
    createAudioPlayer,
    async setAudioModeAsync(mode) {
      device.mode = mode;
    },
  };
  device.speechModule = {
    speak(text, options) {
      const timer = setTimeout(finishUtterance, text.length * SPEECH_MS_PER_CHARACTER);
      utterance = { text, options, timer, wasAwakeAtStart: Date.now() >= awakeAtMs };
    },
    async stop() {
      if (!utterance) return;
      clearTimeout(utterance.timer);
      setTimeout(utterance.options.onStopped, 0);
      utterance = null;
    },
  };
  return device;
}
