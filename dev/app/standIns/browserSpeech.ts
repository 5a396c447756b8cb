import { estimateSpeechDurationS } from '@third-exit/core/guidance';
import type { SpeechAdapter } from '@third-exit/mobile/src/platform/speech';
import { devSettings } from '../devSettings';
import { createObservableValue } from '../observableValue';

/** Every text that was spoken since the page loaded, oldest first. */
export const transcript = createObservableValue<string[]>([]);

/** Speaks through `speechSynthesis`. A browser with no voices stays silent for the estimated duration instead. */
export function createBrowserSpeech(): SpeechAdapter {
  return {
    async prepareVoice() {
      // The first call makes Chromium load its voices.
      speechSynthesis.getVoices();
      return !devSettings.getValue().isVoiceMissing;
    },
    async duckOtherAudio() {},
    async restoreOtherAudio() {},
    async speakText(text, rate) {
      if (devSettings.getValue().isVoiceMissing) return;
      transcript.setValue([...transcript.getValue(), text]);
      const voice = findVoice('en-IE') ?? findVoice('en-GB') ?? findVoice('en');
      const wasSpoken = voice !== undefined && (await speakAloud(text, rate, voice));
      if (!wasSpoken) await new Promise((resolve) => setTimeout(resolve, estimateSpeechDurationS(text, rate) * 1000));
    },
    stopSpeaking: async () => speechSynthesis.cancel(),
  };
}

function findVoice(language: string): SpeechSynthesisVoice | undefined {
  return speechSynthesis.getVoices().find(({ lang }) => lang.startsWith(language));
}

function speakAloud(text: string, rate: number, voice: SpeechSynthesisVoice): Promise<boolean> {
  return new Promise((resolve) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.rate = rate;
    utterance.onend = () => resolve(true);
    utterance.onerror = ({ error }) => resolve(error === 'interrupted' || error === 'canceled');
    speechSynthesis.speak(utterance);
  });
}
