import { createSpeechQueue } from '../../src/services/speech/speechQueue';
import { createFakeSpeech } from '../support/fakes/fakeSpeech';

jest.useFakeTimers();

function createQueue() {
  const speech = createFakeSpeech();
  const crashReporter = { recordError: jest.fn() };
  const queue = createSpeechQueue(speech, crashReporter);
  const enqueueText = (text: string, fields = {}) => queue.enqueue({ text, rate: 1, durationMs: 1000, ...fields });
  return { speech, crashReporter, queue, enqueueText };
}

it('speaks one utterance at a time, in order', async () => {
  const { speech, enqueueText } = createQueue();

  enqueueText('Turn left.');
  enqueueText('Mirrors.');
  await jest.runAllTimersAsync();

  expect(speech).toMatchObject({ spokenTexts: ['Turn left.', 'Mirrors.'], overlapCount: 0, stoppedTexts: [] });
});

it('ducks other audio before speaking', async () => {
  const { speech, enqueueText } = createQueue();

  enqueueText('Turn left.');
  await jest.runAllTimersAsync();

  expect(speech.utterances[0].wasDucking).toBe(true);
});

it('restores other audio once, after the last of consecutive utterances', async () => {
  const { speech, enqueueText } = createQueue();
  const restoreOtherAudio = jest.spyOn(speech, 'restoreOtherAudio');

  enqueueText('Turn left.');
  enqueueText('Mirrors.');
  await jest.runAllTimersAsync();

  expect(restoreOtherAudio).toHaveBeenCalledTimes(1);
  expect(speech.isDucking).toBe(false);
});

it('drops an utterance that became outdated while it waited', async () => {
  const { speech, enqueueText } = createQueue();

  enqueueText('Turn left.');
  enqueueText('Mirrors.', { isOutdated: (waitedMs: number) => waitedMs > 500 });
  await jest.runAllTimersAsync();

  expect(speech).toMatchObject({ spokenTexts: ['Turn left.'], isDucking: false });
});

it('still speaks when ducking fails', async () => {
  const { speech, enqueueText } = createQueue();
  jest.spyOn(speech, 'duckOtherAudio').mockRejectedValue(new Error('Session is busy'));

  enqueueText('Turn left.');
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['Turn left.']);
});

it('continues after an engine error', async () => {
  const { speech, enqueueText } = createQueue();
  jest.spyOn(speech, 'speakText').mockRejectedValueOnce(new Error('Engine error'));

  enqueueText('Turn left.');
  enqueueText('Turn right.');
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['Turn right.']);
});

it('speaks an utterance that arrives while other audio is being restored', async () => {
  const { speech, enqueueText } = createQueue();
  jest.spyOn(speech, 'restoreOtherAudio').mockImplementationOnce(async () => enqueueText('Turn right.'));

  enqueueText('Turn left.');
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['Turn left.', 'Turn right.']);
});

describe('clear', () => {
  it('cuts off the current utterance, drops the rest and restores other audio', async () => {
    const { speech, queue, enqueueText } = createQueue();
    enqueueText('Turn left.');
    enqueueText('Mirrors.');
    await jest.advanceTimersByTimeAsync(100);

    queue.clear();
    await jest.advanceTimersByTimeAsync(0);

    expect(speech).toMatchObject({ spokenTexts: ['Turn left.'], stoppedTexts: ['Turn left.'], isDucking: false });
  });

  it('prevents an utterance whose audio is still warming up', async () => {
    const { speech, queue, enqueueText } = createQueue();
    enqueueText('Turn left.');

    queue.clear();
    await jest.runAllTimersAsync();

    expect(speech).toMatchObject({ spokenTexts: [], isDucking: false });
  });

  it('does not cut off the utterance that is queued next', async () => {
    const { speech, queue, enqueueText } = createQueue();
    enqueueText('Turn left.');
    await jest.advanceTimersByTimeAsync(100);

    queue.clear();
    enqueueText('Turn right.');
    await jest.runAllTimersAsync();

    expect(speech).toMatchObject({ spokenTexts: ['Turn left.', 'Turn right.'], stoppedTexts: ['Turn left.'] });
  });
});

describe('an utterance that never reports its end', () => {
  it('is stopped after the timeout, and other audio is restored', async () => {
    const { speech, enqueueText } = createQueue();
    speech.isInterrupted = true;

    enqueueText('Turn left.');
    await jest.advanceTimersByTimeAsync(4000);

    expect(speech).toMatchObject({ stoppedTexts: ['Turn left.'], isDucking: false });
  });

  it('times out by the clock while timers are suspended', async () => {
    const { speech, queue, enqueueText } = createQueue();
    speech.isInterrupted = true;
    enqueueText('Turn left.');
    await jest.advanceTimersByTimeAsync(0);

    jest.setSystemTime(Date.now() + 4000);
    queue.checkTimeout();
    await jest.advanceTimersByTimeAsync(0);

    expect(queue.isSpeaking()).toBe(false);
  });
});
