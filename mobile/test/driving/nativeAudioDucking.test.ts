import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createNativeSpeech } from '../../src/platform/native/nativeSpeech';
import { createSpeechQueue } from '../../src/services/speech/speechQueue';
import { describeOnPlatform } from './platformTests';

jest.useFakeTimers();
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

/** Models expo-audio's native modules: iOS ducks while its session is active, and Android while a player has focus. */
function createAudioSystem() {
  const audio = {
    mode: {} as Record<string, unknown>,
    isActive: false,
    hasFocus: false,
    isDucking: () =>
      Platform.OS === 'ios' ? audio.isActive && audio.mode.interruptionMode === 'duckOthers' : audio.hasFocus,
    player: {
      seekTo: jest.fn(),
      play: () => (audio.hasFocus = audio.isActive && audio.mode.interruptionMode === 'duckOthers'),
    },
    /** When a call ends, expo-audio activates the iOS session, and Android grants a delayed focus request. */
    endPhoneCall: () => Object.assign(audio, Platform.OS === 'ios' ? { isActive: true } : { hasFocus: true }),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(audio.player as never);
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => void (audio.mode = mode));
  jest.mocked(setIsAudioActiveAsync).mockImplementation(async (isActive) => {
    audio.isActive = isActive;
    audio.hasFocus &&= isActive;
  });
  return audio;
}

async function startPrompt() {
  const audio = createAudioSystem();
  const queue = createSpeechQueue(createNativeSpeech(), { recordError: jest.fn() });
  async function enqueuePrompt(text: string) {
    queue.enqueue({ text, rate: 1, durationMs: 2000 });
    await jest.advanceTimersByTimeAsync(300);
  }
  await enqueuePrompt('Turn left.');
  return { audio, queue, enqueuePrompt };
}

async function finishPrompt() {
  jest.mocked(Speech.speak).mock.lastCall![1]!.onDone!();
  await jest.advanceTimersByTimeAsync(0);
}

it('ducks other audio during a prompt', async () => {
  const { audio } = await startPrompt();

  expect(audio.isDucking()).toBe(true);
});

it('plays on silent and in the background', async () => {
  const { audio } = await startPrompt();

  expect(audio.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});

it('activates the output for a moment before it reports that speech can start', async () => {
  const audio = createAudioSystem();
  const onReady = jest.fn();

  void createNativeSpeech().duckOtherAudio().then(onReady);
  await jest.advanceTimersByTimeAsync(200);

  expect(audio.isActive).toBe(true);
  expect(onReady).not.toHaveBeenCalled();
});

it('restores other audio when the prompt ends', async () => {
  const { audio } = await startPrompt();

  await finishPrompt();

  expect(audio.isDucking()).toBe(false);
});

it('ducks for the whole of a later prompt', async () => {
  const { audio, enqueuePrompt } = await startPrompt();
  await finishPrompt();

  await enqueuePrompt('Turn right.');
  await jest.advanceTimersByTimeAsync(4000);

  expect(audio.isDucking()).toBe(true);
});

it('restores other audio when the queue is cleared during a prompt', async () => {
  const { audio, queue } = await startPrompt();

  queue.clear();
  await jest.advanceTimersByTimeAsync(0);

  expect(audio.isDucking()).toBe(false);
});

describe('after a phone call that interrupted a prompt', () => {
  async function interruptPrompt() {
    const prompt = await startPrompt();
    await jest.advanceTimersByTimeAsync(60_000);
    prompt.audio.endPhoneCall();
    await jest.advanceTimersByTimeAsync(3000);
    return prompt;
  }

  it('has removed that prompt from the engine', async () => {
    await interruptPrompt();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('leaves other audio at full volume', async () => {
    const { audio } = await interruptPrompt();

    expect(audio.isDucking()).toBe(false);
  });

  it('speaks the next prompt', async () => {
    const { enqueuePrompt } = await interruptPrompt();

    await enqueuePrompt('Turn right.');

    expect(Speech.speak).toHaveBeenLastCalledWith('Turn right.', expect.anything());
  });
});

describeOnPlatform('ios', () => {
  it('retries a deactivation that is rejected', async () => {
    const { audio } = await startPrompt();
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('Session is busy'));

    await finishPrompt();
    await jest.advanceTimersByTimeAsync(300);

    expect(audio.isActive).toBe(false);
  });
});

describeOnPlatform('android', () => {
  it('sets the audio mode only once', async () => {
    const { enqueuePrompt } = await startPrompt();
    await finishPrompt();

    await enqueuePrompt('Turn right.');

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  it('rewinds the silent clip for each prompt', async () => {
    const { audio, enqueuePrompt } = await startPrompt();
    await finishPrompt();

    await enqueuePrompt('Turn right.');

    expect(audio.player.seekTo.mock.calls).toEqual([[0], [0]]);
  });
});
