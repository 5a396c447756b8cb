/** Voice speeds, as multiples of the phone's normal speech rate. */
export const MIN_SPEECH_RATE = 0.85;
export const DEFAULT_SPEECH_RATE = 1;
export const MAX_SPEECH_RATE = 1.25;

export const MAX_UTTERANCE_DURATION_S = 8;

/** Time from an utterance's event to its first sound, in which the phone ducks other audio and wakes Bluetooth. */
export const AUDIO_START_DELAY_S = 0.3;

// Coefficients at DEFAULT_SPEECH_RATE. bench/guidance checks them against espeak-ng.
const BASE_DURATION_S = 0.6;
const CHARACTER_DURATION_S = 0.049;
const PAUSE_DURATION_S = 0.24;
/** Pauses scale more than words do, so duration is not quite inversely proportional to the rate. */
const SPEECH_RATE_EXPONENT = 1.1;

/** Returns an estimate that errs on the long side. */
export function estimateSpeechDurationS(text: string, speechRate: number): number {
  const characterCount = text
    .replace('GPS', 'gee, pee, ess')
    .replace(/\d+/g, (digits) => getLongestSpelling(Number(digits))).length;
  const pauseCount = text.match(/[,;.] /g)?.length ?? 0;
  const durationS = BASE_DURATION_S + characterCount * CHARACTER_DURATION_S + pauseCount * PAUSE_DURATION_S;
  return durationS / speechRate ** SPEECH_RATE_EXPONENT;
}

/** Returns the estimated time from an utterance's event to the end of its speech. */
export function estimateUtteranceDurationS(text: string, speechRate: number): number {
  return AUDIO_START_DELAY_S + estimateSpeechDurationS(text, speechRate);
}

/** Returns the words of the longest round number that has the same form as `value`. */
function getLongestSpelling(value: number): string {
  if (value < 100) return 'seventy';
  return value % 100 === 0 ? 'three hundred' : 'three hundred and seventy';
}
