import type { SecureStoreOptions } from 'expo-secure-store';
import { Platform } from 'react-native';
import { nativeCredentials } from '../../src/platform/native/nativeCredentials';

/** Follows SecureStoreModule.swift and SecureStoreModule.kt in when an operation shows the biometric prompt. */
const mockKeychain = {
  items: new Map<string, string>(),
  hasBiometrics: true,
  isUserRecognized: true,
  promptCount: 0,

  showPrompt() {
    this.promptCount += 1;
    return this.isUserRecognized;
  },
  getItemId: (key: string, options: SecureStoreOptions) => `${options.keychainService}/${key}`,
  getItem(key: string, options: SecureStoreOptions) {
    const value = this.items.get(this.getItemId(key, options)) ?? null;
    if (value !== null && options.requireAuthentication && !this.showPrompt()) throw new Error('User canceled');
    return value;
  },
  setItem(key: string, value: string, options: SecureStoreOptions) {
    const itemId = this.getItemId(key, options);
    const needsPrompt = options.requireAuthentication && (Platform.OS === 'android' || this.items.has(itemId));
    if (needsPrompt && !this.showPrompt()) throw new Error('User canceled');
    this.items.set(itemId, value);
  },
};

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  canUseBiometricAuthentication: () => mockKeychain.hasBiometrics,
  getValueWithKeyAsync: async (key, options) => mockKeychain.getItem(key, options),
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.setItem(key, value, options),
  deleteValueWithKeyAsync: async (key, options) => mockKeychain.items.delete(mockKeychain.getItemId(key, options)),
}));

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  // 2 is AuthenticationType.FACIAL_RECOGNITION.
  supportedAuthenticationTypesAsync: async () => [2],
  authenticateAsync: async () =>
    mockKeychain.showPrompt() ? { success: true } : { success: false, error: 'user_cancel' },
}));

beforeEach(() => {
  Object.assign(mockKeychain, { items: new Map(), hasBiometrics: true, isUserRecognized: true, promptCount: 0 });
});

async function storeProtectedToken() {
  await nativeCredentials.protectToken('token');
  mockKeychain.promptCount = 0;
}

it('saves and reads a plain token with no prompt', async () => {
  await nativeCredentials.saveToken('token');

  expect(await nativeCredentials.readToken()).toBe('token');
  expect(mockKeychain.promptCount).toBe(0);
});

it('protects a token with one prompt and removes the plain copy', async () => {
  await nativeCredentials.saveToken('token');

  expect(await nativeCredentials.protectToken('token')).toBe(true);

  expect(mockKeychain.promptCount).toBe(1);
  expect(await nativeCredentials.readToken()).toBeNull();
});

it('replaces a protected token with one prompt', async () => {
  await storeProtectedToken();

  await nativeCredentials.protectToken('new-token');

  expect(mockKeychain.promptCount).toBe(1);
});

it('keeps the plain token when the prompt to protect it is cancelled', async () => {
  await nativeCredentials.saveToken('token');
  mockKeychain.isUserRecognized = false;

  expect(await nativeCredentials.protectToken('token')).toBe(false);

  expect(await nativeCredentials.readToken()).toBe('token');
});

it('unlocks with one prompt', async () => {
  await storeProtectedToken();

  expect(await nativeCredentials.unlockToken()).toEqual({ status: 'unlocked', token: 'token' });
  expect(mockKeychain.promptCount).toBe(1);
});

it('reports a cancelled prompt as failed', async () => {
  await storeProtectedToken();
  mockKeychain.isUserRecognized = false;

  expect(await nativeCredentials.unlockToken()).toEqual({ status: 'failed' });
});

it('reports an item that changed biometrics destroyed as invalidated', async () => {
  await storeProtectedToken();
  mockKeychain.items.clear();

  expect(await nativeCredentials.unlockToken()).toEqual({ status: 'invalidated' });
});

it.each(['saveToken', 'protectToken'] as const)('clears a token stored by %s', async (methodName) => {
  await nativeCredentials[methodName]('token');

  await nativeCredentials.clear();

  expect(mockKeychain.items.size).toBe(0);
});

it("names the platform's biometric method", async () => {
  expect(await nativeCredentials.getBiometricMethod()).toBe(
    Platform.select({ ios: 'faceId', android: 'androidBiometrics' }),
  );
});

it('has no biometric method when none is enrolled', async () => {
  mockKeychain.hasBiometrics = false;

  expect(await nativeCredentials.getBiometricMethod()).toBeNull();
});
