import { type AudioPlayer, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import silenceAsset from '../../../assets/silence.wav';
import type { SpeechAdapter } from '../speech';

/** A Bluetooth output drops the first syllables unless it is already active. */
const OUTPUT_WARM_UP_MS = 250;
const DEACTIVATION_RETRY_DELAY_MS = 300;
const MAX_DEACTIVATION_ATTEMPT_COUNT = 10;
const FOCUS_RELEASE_INTERVAL_MS = 3000;
const MAX_FOCUS_RELEASE_COUNT = 600;

/** `setAudioModeAsync` resets every field that it is not given. */
const DUCKING_MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' } as const;

type AudioDucking = Pick<SpeechAdapter, 'duckOtherAudio' | 'restoreOtherAudio'>;

export function createNativeAudioDucking(): AudioDucking {
  const ducking = Platform.OS === 'android' ? createAndroidDucking() : createIosDucking();
  let isOutputActive = false;

  return {
    async duckOtherAudio() {
      const needsWarmUp = !isOutputActive;
      isOutputActive = true;
      await ducking.duckOtherAudio();
      if (needsWarmUp) await new Promise((resolve) => setTimeout(resolve, OUTPUT_WARM_UP_MS));
    },
    restoreOtherAudio() {
      isOutputActive = false;
      return ducking.restoreOtherAudio();
    },
  };
}

/** Android ducks other audio for the holder of the audio focus. Speech requests none, so a silent clip does. */
function createAndroidDucking(): AudioDucking {
  let silencePlayer: AudioPlayer | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  /** Focus that is requested during a phone call is granted when the call ends, so the release is repeated. */
  async function releaseFocus(remainingCount: number): Promise<void> {
    if (remainingCount > 1)
      releaseTimer = setTimeout(() => void releaseFocus(remainingCount - 1), FOCUS_RELEASE_INTERVAL_MS);
    await setIsAudioActiveAsync(false);
  }

  return {
    async duckOtherAudio() {
      clearTimeout(releaseTimer);
      if (!silencePlayer) {
        // Set only once, because it also switches the speakerphone on, which could reroute a call.
        await setAudioModeAsync(DUCKING_MODE);
        // The clip outlasts an utterance. It must not loop, since expo-audio resumes it after a call.
        silencePlayer = createAudioPlayer(silenceAsset);
      }
      await setIsAudioActiveAsync(true);
      await silencePlayer.seekTo(0);
      silencePlayer.play();
    },
    restoreOtherAudio() {
      clearTimeout(releaseTimer);
      return releaseFocus(MAX_FOCUS_RELEASE_COUNT);
    },
  };
}

/** iOS ducks other audio for as long as the app's audio session is active. */
function createIosDucking(): AudioDucking {
  let isDucking = false;

  /** Deactivation is rejected while the synthesizer is still draining its output. */
  async function deactivateSession(remainingAttemptCount: number): Promise<void> {
    if (isDucking || remainingAttemptCount === 0) return;
    try {
      await setIsAudioActiveAsync(false);
    } catch {
      setTimeout(() => void deactivateSession(remainingAttemptCount - 1), DEACTIVATION_RETRY_DELAY_MS);
    }
  }

  return {
    async duckOtherAudio() {
      isDucking = true;
      await setAudioModeAsync(DUCKING_MODE);
      await setIsAudioActiveAsync(true);
    },
    async restoreOtherAudio() {
      isDucking = false;
      await deactivateSession(MAX_DEACTIVATION_ATTEMPT_COUNT);
      // expo-audio activates the session when a phone call ends. In this mode that lowers nothing.
      if (!isDucking) await setAudioModeAsync({ ...DUCKING_MODE, interruptionMode: 'mixWithOthers' });
    },
  };
}
