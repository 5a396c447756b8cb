import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { CredentialStore } from '../credentials';

const PLAIN_KEY = 'token';
const PLAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  // iOS can launch the app in the background while the phone is locked.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const PROTECTED_KEY = 'protectedToken';
const PROTECTED_OPTIONS: SecureStore.SecureStoreOptions = {
  // When biometrics change, Android removes every item of the same service.
  keychainService: 'oneTouchSignIn',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

const UNLOCK_PROMPT = 'Sign in to Third Exit';
const PROTECT_PROMPT = 'Turn on one-touch sign-in';

const deletePlainToken = () => SecureStore.deleteItemAsync(PLAIN_KEY, PLAIN_OPTIONS);
const deleteProtectedToken = () => SecureStore.deleteItemAsync(PROTECTED_KEY, PROTECTED_OPTIONS);

export const nativeCredentials: CredentialStore = {
  async getBiometricMethod() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    if (Platform.OS === 'android') return 'androidBiometrics';
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  readToken: () => SecureStore.getItemAsync(PLAIN_KEY, PLAIN_OPTIONS),

  async saveToken(token) {
    await SecureStore.setItemAsync(PLAIN_KEY, token, PLAIN_OPTIONS);
    await deleteProtectedToken();
  },

  async unlockToken() {
    try {
      const token = await SecureStore.getItemAsync(PROTECTED_KEY, {
        ...PROTECTED_OPTIONS,
        authenticationPrompt: UNLOCK_PROMPT,
      });
      return token === null ? { status: 'invalidated' } : { status: 'unlocked', token };
    } catch {
      return { status: 'failed' };
    }
  },

  async protectToken(token) {
    // Android prompts on every write. iOS prompts on an update but not on an insert, so it gets an explicit
    // prompt, which also obtains the Face ID permission, followed by an insert.
    if (Platform.OS === 'ios') {
      const { success } = await LocalAuthentication.authenticateAsync({
        promptMessage: PROTECT_PROMPT,
        disableDeviceFallback: true,
        fallbackLabel: '',
      });
      if (!success) return false;
      await deleteProtectedToken();
    }
    try {
      await SecureStore.setItemAsync(PROTECTED_KEY, token, {
        ...PROTECTED_OPTIONS,
        authenticationPrompt: PROTECT_PROMPT,
      });
    } catch {
      return false;
    }
    await deletePlainToken();
    return true;
  },

  async clear() {
    await Promise.all([deletePlainToken(), deleteProtectedToken()]);
  },
};
