import { Platform } from 'react-native';

/** Declares tests that exist only under one platform's Jest preset. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
