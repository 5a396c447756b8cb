import type { SpeechAdapter } from '../../../src/platform/speech';

const WORD_DURATION_MS = 330;

/** Speech that takes a realistic time on Jest's timers, and records what it was asked to say. */
export function createFakeSpeech() {
  let endUtterance: (() => void) | undefined;

  const speech = {
    spokenTexts: [] as string[],
    utterances: [] as { text: string; rate: number; startedAtMs: number; wasDucking: boolean }[],
    /** The texts that `stopSpeaking` cut off. */
    stoppedTexts: [] as string[],
    currentText: null as string | null,
    overlapCount: 0,
    isDucking: false,
    hasVoice: true,
    /** While true, an utterance never reports its end, as during a phone call. */
    isInterrupted: false,

    prepareVoice: async () => speech.hasVoice,
    async duckOtherAudio() {
      speech.isDucking = true;
    },
    async restoreOtherAudio() {
      speech.isDucking = false;
    },
    speakText(text: string, rate: number) {
      if (speech.currentText !== null) speech.overlapCount += 1;
      speech.currentText = text;
      speech.spokenTexts.push(text);
      speech.utterances.push({ text, rate, startedAtMs: Date.now(), wasDucking: speech.isDucking });
      return new Promise<void>((resolve) => {
        const durationMs = (text.split(' ').length * WORD_DURATION_MS) / rate;
        const timer = speech.isInterrupted ? undefined : setTimeout(() => endUtterance?.(), durationMs);
        endUtterance = () => {
          clearTimeout(timer);
          speech.currentText = null;
          resolve();
        };
      });
    },
    async stopSpeaking() {
      if (speech.currentText !== null) speech.stoppedTexts.push(speech.currentText);
      endUtterance?.();
    },
  };
  return speech satisfies SpeechAdapter;
}
