/** Voice speeds, as multiples of the phone's normal speech rate. */
export const MIN_SPEECH_RATE = 0.85;
export const DEFAULT_SPEECH_RATE = 1;
export const MAX_SPEECH_RATE = 1.25;
