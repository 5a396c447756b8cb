import { Platform } from 'react-native';
import { nativeHaptics } from '../../src/platform/native/nativeHaptics';

const mockPlayEffect = jest.fn();

jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  impactAsync: async (style) => mockPlayEffect(`impact ${style}`),
  selectionAsync: async () => mockPlayEffect('selection'),
  performHapticsAsync: async (type) => mockPlayEffect(type),
}));

it.each([
  ['playImpact', { ios: 'impact light', android: 'virtual-key' }],
  ['playSelection', { ios: 'selection', android: 'clock-tick' }],
] as const)("%s plays the platform's effect", (methodName, expectedEffects) => {
  nativeHaptics[methodName]();

  expect(mockPlayEffect).toHaveBeenLastCalledWith(Platform.select(expectedEffects));
});
