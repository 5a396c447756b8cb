import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechAdapter } from '../speech';
import { createNativeAudioDucking } from './nativeAudioDucking';

const ENGINE_START_TIMEOUT_MS = 10_000;
const PREFERRED_LANGUAGES = ['en-IE', 'en-GB'];

/** Android's network voices fail without a signal, and Apple's Eloquence voices are hard to understand in a car. */
const UNSUITABLE_VOICE_PATTERN = /network|eloquence/i;

/** Android reads the whole `language` option as a language code, so the region comes from the voice alone. */
const LANGUAGE = 'en';

/** On iOS the rates from 1 to 2 span 1 to 4 times the normal speed. */
const IOS_SPEED_GAIN_PER_RATE = 3;

export function createNativeSpeech(): SpeechAdapter {
  let voiceId: string | undefined;
  let stopCount = 0;

  return {
    ...createNativeAudioDucking(),

    // The result is not cached: voices can be removed, and Android shuts the engine down with the activity.
    async prepareVoice() {
      const voices = await listVoices();
      voiceId = selectVoice(voices)?.identifier;
      return voices.some((voice) => voice.language.split('-')[0] === LANGUAGE);
    },

    async speakText(text, rate) {
      const initialStopCount = stopCount;
      try {
        await speakWithVoice(text, rate, voiceId);
      } catch (error) {
        if (voiceId === undefined || stopCount !== initialStopCount) throw error;
        // Android also lists voices whose data is not installed.
        voiceId = undefined;
        await speakWithVoice(text, rate, voiceId);
      }
    },

    async stopSpeaking() {
      stopCount += 1;
      await Speech.stop();
    },
  };
}

/** Resolves to an empty list when the engine fails or does not start. */
function listVoices(): Promise<Speech.Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), ENGINE_START_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

function selectVoice(voices: Speech.Voice[]): Speech.Voice | undefined {
  for (const language of PREFERRED_LANGUAGES) {
    const candidates = voices.filter(
      (voice) => voice.language === language && !UNSUITABLE_VOICE_PATTERN.test(voice.identifier),
    );
    const voice = candidates.find(({ quality }) => quality === Speech.VoiceQuality.Enhanced) ?? candidates[0];
    if (voice) return voice;
  }
  return undefined;
}

function speakWithVoice(text: string, rate: number, voiceId: string | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      language: LANGUAGE,
      voice: voiceId,
      rate: convertToNativeRate(rate),
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}

function convertToNativeRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / IOS_SPEED_GAIN_PER_RATE : rate;
}
