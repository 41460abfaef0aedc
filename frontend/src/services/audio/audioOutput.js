import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import offRouteSound from '../../../assets/sounds/offRoute.wav';
import silenceSound from '../../../assets/sounds/silence.wav';
import turnSound from '../../../assets/sounds/turn.wav';

const TICK_INTERVAL_MS = 200;

/**
 * The phone's audio output. While it is open, a silent clip loops. The clip holds audio focus, which
 * Android's speech engine does not request, and keeps a Bluetooth headset awake. Its status events
 * call `onTick`, because Android pauses JavaScript timers in the background.
 */
export async function createAudioOutput(onTick) {
  await setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  const silencePlayer = createAudioPlayer(silenceSound, { updateInterval: TICK_INTERVAL_MS });
  silencePlayer.loop = true;
  silencePlayer.addListener('playbackStatusUpdate', onTick);
  const chimePlayers = {
    turn: createAudioPlayer(turnSound),
    offRoute: createAudioPlayer(offRouteSound),
  };

  async function playChime(name) {
    await chimePlayers[name].seekTo(0);
    chimePlayers[name].play();
  }

  return { open: () => silencePlayer.play(), close: () => silencePlayer.pause(), playChime };
}
