import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createNativeKeepAwake } from '../../src/platform/native/nativeKeepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

it('lets the screen sleep after the lock is released', () => {
  const releaseLock = createNativeKeepAwake().keepScreenAwake();

  releaseLock();

  expect(activeTags.size).toBe(0);
});

it('keeps the screen awake while another lock is held', () => {
  const keepAwake = createNativeKeepAwake();
  const releaseFirstLock = keepAwake.keepScreenAwake();
  keepAwake.keepScreenAwake();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});
