import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createNativeSpeech } from '../../src/platform/native/nativeSpeech';

jest.useFakeTimers();
jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function createVoice(identifier: string, language: string, quality = Speech.VoiceQuality.Default) {
  return { identifier, name: identifier, language, quality };
}

async function prepareSpeech(voices: Speech.Voice[]) {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
  const speech = createNativeSpeech();
  return { speech, hasVoice: await speech.prepareVoice() };
}

const getLastOptions = () => jest.mocked(Speech.speak).mock.lastCall![1]!;

const IRISH = createVoice('irish', 'en-IE');
const BRITISH = createVoice('british', 'en-GB');
const AMERICAN = createVoice('american', 'en-US');

it.each([
  ['an Irish voice first', [AMERICAN, BRITISH, IRISH], 'irish'],
  ['a British voice second', [AMERICAN, BRITISH], 'british'],
  ['the default English voice last', [AMERICAN], undefined],
  ['an enhanced voice', [IRISH, createVoice('enhanced', 'en-IE', Speech.VoiceQuality.Enhanced)], 'enhanced'],
  ['no voice that needs a network', [createVoice('en-ie-x-tfn-network', 'en-IE'), BRITISH], 'british'],
  ['no Eloquence voice', [createVoice('com.apple.eloquence.en-GB.Flo', 'en-GB'), BRITISH], 'british'],
])('selects %s', async (_description, voices, expectedVoiceId) => {
  const { speech } = await prepareSpeech(voices);

  void speech.speakText('Turn left.', 1);

  expect(getLastOptions()).toMatchObject({ voice: expectedVoiceId, language: 'en' });
});

it.each([
  [[AMERICAN], true],
  [[createVoice('polish', 'pl-PL')], false],
  [[], false],
])('reports whether %j can speak English', async (voices, expectedResult) => {
  expect((await prepareSpeech(voices)).hasVoice).toBe(expectedResult);
});

it('reports no voice when the engine cannot list its voices', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('Unable to get voices'));

  expect(await createNativeSpeech().prepareVoice()).toBe(false);
});

it('reports no voice when the engine never starts', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(new Promise(() => {}));

  const result = createNativeSpeech().prepareVoice();
  await jest.runAllTimersAsync();

  expect(await result).toBe(false);
});

it.each(['onDone', 'onStopped'] as const)('resolves on %s', async (callbackName) => {
  const { speech } = await prepareSpeech([IRISH]);
  const result = speech.speakText('Turn left.', 1);

  getLastOptions()[callbackName]!();

  await expect(result).resolves.toBeUndefined();
});

it('repeats the text in the default voice when the selected voice fails', async () => {
  const { speech } = await prepareSpeech([IRISH]);
  jest
    .mocked(Speech.speak)
    .mockImplementationOnce((_text, options) => options!.onError!(new Error('Voice is not installed')))
    .mockImplementationOnce((_text, options) => options!.onDone!());

  await speech.speakText('Turn left.', 1);

  expect(Speech.speak).toHaveBeenLastCalledWith('Turn left.', expect.objectContaining({ voice: undefined }));
});

it('does not repeat a text that fails after it was stopped', async () => {
  const { speech } = await prepareSpeech([IRISH]);
  const result = speech.speakText('Turn left.', 1);
  await speech.stopSpeaking();

  getLastOptions().onError!(new Error('Engine error'));

  await expect(result).rejects.toThrow('Engine error');
  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

it.each([
  [0.85, 0.85],
  [1.3, Platform.OS === 'ios' ? 1.1 : 1.3],
])('converts a speed of %d to a native rate of %d', async (rate, expectedRate) => {
  const { speech } = await prepareSpeech([IRISH]);

  void speech.speakText('Turn left.', rate);

  expect(getLastOptions().rate).toBeCloseTo(expectedRate);
});
