import { createAudioService } from '../../src/services/audio/audioService';
import { createFakeAudioDevice } from '../support/fakeAudioDevice';

let mockDevice;
jest.mock('expo-audio', () => ({
  createAudioPlayer: (...parameters) => mockDevice.audioModule.createAudioPlayer(...parameters),
  setAudioModeAsync: (mode) => mockDevice.audioModule.setAudioModeAsync(mode),
}));
jest.mock('expo-speech', () => ({
  speak: (text, options) => mockDevice.speechModule.speak(text, options),
  stop: () => mockDevice.speechModule.stop(),
}));

const TURN_TEXT = 'Turn right onto Lake Road';
const TURN_OPTIONS = { priority: 'turn', topic: 'maneuver', isHeadsetMode: false };
let audio;

beforeEach(() => {
  jest.useFakeTimers();
  mockDevice = createFakeAudioDevice();
  audio = createAudioService();
});

afterEach(() => jest.useRealTimers());

function finishPlayback() {
  return jest.advanceTimersByTimeAsync(12_000);
}

describe('a headset that drops its first 1.5 s', () => {
  beforeEach(() => {
    mockDevice = createFakeAudioDevice({ wakeDelayMs: 1500 });
  });

  test('loses the first words without headset mode', async () => {
    await audio.speak(TURN_TEXT, TURN_OPTIONS);
    await finishPlayback();

    expect(mockDevice.heardTexts).toEqual([]);
  });

  test('plays the whole prompt after the silent lead-in', async () => {
    await audio.speak(TURN_TEXT, { ...TURN_OPTIONS, isHeadsetMode: true });
    await finishPlayback();

    expect(mockDevice).toMatchObject({ heardTexts: [TURN_TEXT], heardChimeCount: 0 });
  });

  test('plays a chime after the silent lead-in', async () => {
    await audio.playChime('turn', { isHeadsetMode: true });
    await finishPlayback();

    expect(mockDevice.heardChimeCount).toBe(1);
  });

  test('stays awake for a second after the last word', async () => {
    await audio.speak('Turn right', { ...TURN_OPTIONS, isHeadsetMode: true });
    while (mockDevice.heardTexts.length === 0) await jest.advanceTimersToNextTimerAsync();

    await jest.advanceTimersByTimeAsync(1000);

    expect(mockDevice.isDucking()).toBe(true);
  });
});

describe('music', () => {
  test('shares the output with prompts on a silenced, locked phone', async () => {
    await audio.speak(TURN_TEXT, TURN_OPTIONS);

    expect(mockDevice.mode).toEqual({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  test('stays ducked through a chime followed by a prompt', async () => {
    await audio.playChime('turn', TURN_OPTIONS);
    await audio.speak(TURN_TEXT, TURN_OPTIONS);
    await finishPlayback();

    expect(mockDevice).toMatchObject({
      heardTexts: [TURN_TEXT],
      heardChimeCount: 1,
      duckingCount: 1,
    });
  });

  test.each([
    ['finishes', 'done'],
    ['fails', 'error'],
    ['never reports an outcome', 'none'],
  ])('recovers when speech %s', async (_name, speechOutcome) => {
    mockDevice.speechOutcome = speechOutcome;

    await audio.speak(TURN_TEXT, TURN_OPTIONS);
    await finishPlayback();

    expect(mockDevice.isDucking()).toBe(false);
  });

  test('recovers at once when guidance stops', async () => {
    await audio.speak(TURN_TEXT, TURN_OPTIONS);

    audio.stop();

    expect(mockDevice.isDucking()).toBe(false);
  });
});

describe('priority', () => {
  test('speaks the most urgent announcement first', async () => {
    await audio.speak('The group has split', { priority: 'group' });
    await audio.speak('You have left the route', { priority: 'offRoute' });
    await audio.speak('Police ahead', { priority: 'hazard' });
    await audio.speak(TURN_TEXT, TURN_OPTIONS);
    await finishPlayback();

    expect(mockDevice.heardTexts).toEqual([
      TURN_TEXT,
      'Police ahead',
      'You have left the route',
      'The group has split',
    ]);
  });

  test('drops a prompt that a newer one on its topic outdates', async () => {
    await audio.speak('In 400 meters, turn right', { ...TURN_OPTIONS, priority: 'route' });

    await audio.speak(TURN_TEXT, TURN_OPTIONS);
    await finishPlayback();

    expect(mockDevice.heardTexts).toEqual([TURN_TEXT]);
  });

  test('drops a prompt that a phone call refuses', async () => {
    mockDevice.isInCall = true;
    await audio.speak('Police ahead', { priority: 'hazard' });
    mockDevice.isInCall = false;

    await audio.speak(TURN_TEXT, TURN_OPTIONS);
    await finishPlayback();

    expect(mockDevice.heardTexts).toEqual([TURN_TEXT]);
  });
});
