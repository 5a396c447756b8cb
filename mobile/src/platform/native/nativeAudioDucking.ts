import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';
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
const AUDIO_MODE = { playsInSilentMode: true, shouldPlayInBackground: true };

export function createNativeAudioDucking(): Pick<SpeechAdapter, 'duckOtherAudio' | 'restoreOtherAudio'> {
  let silencePlayer: AudioPlayer | undefined;
  let deactivationTimer: ReturnType<typeof setTimeout> | undefined;
  let isDucking = false;

  /**
   * On Android only a playing player requests audio focus, and speech does not. The clip outlasts an utterance.
   * It must not loop: expo-audio resumes it after a phone call, and a loop would then keep the focus.
   */
  async function requestAndroidAudioFocus(): Promise<void> {
    silencePlayer ??= createAudioPlayer(silenceAsset);
    await silencePlayer.seekTo(0);
    silencePlayer.play();
  }

  /** Focus that is requested during a phone call is granted when the call ends, so the release is repeated. */
  async function releaseAndroidAudioFocus(remainingCount: number): Promise<void> {
    if (remainingCount > 1) {
      deactivationTimer = setTimeout(
        () => void releaseAndroidAudioFocus(remainingCount - 1),
        FOCUS_RELEASE_INTERVAL_MS,
      );
    }
    await setIsAudioActiveAsync(false);
  }

  /** iOS rejects the deactivation while the synthesizer is still draining its output. */
  async function deactivateIosAudioSession(remainingAttemptCount: number): Promise<void> {
    try {
      await setIsAudioActiveAsync(false);
    } catch {
      if (isDucking || remainingAttemptCount === 1) return;
      deactivationTimer = setTimeout(
        () => void deactivateIosAudioSession(remainingAttemptCount - 1),
        DEACTIVATION_RETRY_DELAY_MS,
      );
    }
  }

  return {
    async duckOtherAudio() {
      const isOutputActive = isDucking;
      isDucking = true;
      clearTimeout(deactivationTimer);
      await setAudioModeAsync({ ...AUDIO_MODE, interruptionMode: 'duckOthers' });
      await setIsAudioActiveAsync(true);
      if (Platform.OS === 'android') await requestAndroidAudioFocus();
      if (!isOutputActive) await new Promise((resolve) => setTimeout(resolve, OUTPUT_WARM_UP_MS));
    },

    async restoreOtherAudio() {
      isDucking = false;
      clearTimeout(deactivationTimer);
      if (Platform.OS === 'android') await releaseAndroidAudioFocus(MAX_FOCUS_RELEASE_COUNT);
      else await deactivateIosAudioSession(MAX_DEACTIVATION_ATTEMPT_COUNT);
      // expo-audio activates the iOS session when a phone call ends. In this mode that lowers nothing.
      await setAudioModeAsync({ ...AUDIO_MODE, interruptionMode: 'mixWithOthers' });
    },
  };
}
