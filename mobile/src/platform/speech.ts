/** Text-to-speech and audio ducking. Screens use it through the speech queue, which orders the calls. */
export interface SpeechAdapter {
  /** Starts the engine and selects a voice. Resolves to false when the phone cannot speak English. */
  prepareVoice(): Promise<boolean>;
  /** Lowers other apps' audio. Resolves when the output is ready for speech. */
  duckOtherAudio(): Promise<void>;
  restoreOtherAudio(): Promise<void>;
  /**
   * Resolves when the utterance ends or is stopped, and rejects when the engine reports an error. It may never
   * settle, for example during a phone call. A `rate` of 1 is the voice's normal speed.
   */
  speakText(text: string, rate: number): Promise<void>;
  stopSpeaking(): Promise<void>;
}
