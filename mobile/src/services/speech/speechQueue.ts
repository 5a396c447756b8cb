import type { CrashReporter } from '../../platform/crashReporter';
import type { SpeechAdapter } from '../../platform/speech';

const AUDIO_CALL_TIMEOUT_MS = 1000;

/** The speech timeout leaves room for a slow voice and for an engine that has to load it first. */
const SPEECH_TIMEOUT_FACTOR = 1.5;
const SPEECH_TIMEOUT_MARGIN_MS = 2500;

interface SpeechRequest {
  text: string;
  rate: number;
  /** The estimated duration, from which the timeout is derived. */
  durationMs: number;
  /** Called when the request reaches the head of the queue. True drops it. */
  isOutdated?: (waitedMs: number) => boolean;
}

/** Speaks one utterance at a time, and keeps other audio ducked until the queue is empty. */
export interface SpeechQueue {
  enqueue(request: SpeechRequest): void;
  /** True from `enqueue` until the last utterance ends. */
  isSpeaking(): boolean;
  /** Cuts off the current utterance and drops the rest. */
  clear(): void;
  /** Applies a timeout that is due. Timers can be suspended in the background, so each fix calls this too. */
  checkTimeout(): void;
}

export function createSpeechQueue(speech: SpeechAdapter, crashReporter: CrashReporter): SpeechQueue {
  let entries: { request: SpeechRequest; enqueuedAtMs: number }[] = [];
  let pendingCall: { deadlineMs: number; abandon: () => void } | undefined;
  let isUtterancePlaying = false;
  let isDraining = false;

  /** Resolves to whether the adapter call succeeded in time. It never rejects, so no failure stalls the queue. */
  async function callAdapter(call: () => Promise<void>, timeoutMs = AUDIO_CALL_TIMEOUT_MS): Promise<boolean> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<boolean>((resolve, reject) => {
        pendingCall = { deadlineMs: Date.now() + timeoutMs, abandon: () => resolve(false) };
        timer = setTimeout(pendingCall.abandon, timeoutMs);
        call().then(() => resolve(true), reject);
      });
    } catch (error) {
      crashReporter.recordError(error);
      return false;
    } finally {
      clearTimeout(timer);
      pendingCall = undefined;
    }
  }

  async function speakRequest({ text, rate, durationMs }: SpeechRequest): Promise<void> {
    const timeoutMs = durationMs * SPEECH_TIMEOUT_FACTOR + SPEECH_TIMEOUT_MARGIN_MS;
    isUtterancePlaying = true;
    const hasEnded = await callAdapter(() => speech.speakText(text, rate), timeoutMs);
    isUtterancePlaying = false;
    // The engine has a queue of its own, from which an interrupted utterance would play at a later junction.
    if (!hasEnded) await callAdapter(() => speech.stopSpeaking());
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    for (let entry = entries[0]; entry; entry = entries[0]) {
      if (!entry.request.isOutdated?.(Date.now() - entry.enqueuedAtMs)) {
        await callAdapter(() => speech.duckOtherAudio());
        // `clear` can have removed the entry in the meantime.
        if (entries[0] === entry) await speakRequest(entry.request);
      }
      if (entries[0] === entry) entries.shift();
      if (entries.length === 0) await callAdapter(() => speech.restoreOtherAudio());
    }
    isDraining = false;
  }

  return {
    enqueue(request) {
      entries.push({ request, enqueuedAtMs: Date.now() });
      if (!isDraining) void drainQueue();
    },
    isSpeaking: () => entries.length > 0,
    clear() {
      entries = [];
      if (isUtterancePlaying) pendingCall?.abandon();
    },
    checkTimeout() {
      if (pendingCall && Date.now() >= pendingCall.deadlineMs) pendingCall.abandon();
    },
  };
}
