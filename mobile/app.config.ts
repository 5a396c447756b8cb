import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate, withInfoPlist } from 'expo/config-plugins';
import { FIREBASE_FILES, hasFirebaseFiles } from './firebaseFiles';

const APPLICATION_ID = 'ie.thirdexit.app';

const LOCATION_PERMISSION_TEXT =
  'Third Exit uses your location to speak each prompt at the right moment, to find routes near you, and to tell when the car is parked.';
const FACE_ID_PERMISSION_TEXT = 'Third Exit uses Face ID to sign you in without your password.';

const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 128,
      backgroundColor: '#FFFFFF',
      dark: { backgroundColor: '#161616' },
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification-icon.png',
    },
  ],
  // On Android the location service keeps the app running, so it needs no media playback service.
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
  ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
];

const FIREBASE_PLUGINS: typeof PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

/** Sets the complete list, because expo-task-manager's plugin adds `fetch`, which the app does not use. */
function withIosBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });
}

const BACKUP_EXCLUSION_SWIFT = `\
    var offlineDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("offline", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: offlineDirectory, withIntermediateDirectories: true)
    try? offlineDirectory.setResourceValues(resourceValues)`;

/** Excludes the offline tiles from iCloud backups at each launch. expo-file-system has no call for this. */
function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
}

function assertHttpsApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`A release build needs EXPO_PUBLIC_API_URL to be an https:// address, received "${apiUrl}".`);
  }
}

export default function createAppConfig(): ExpoConfig {
  // The Expo CLI sets NODE_ENV to production for every command that makes a release bundle.
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const hasFirebase = hasFirebaseFiles();

  const config: ExpoConfig = {
    name: 'Third Exit',
    slug: 'third-exit',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#222222',
      },
      // A backup would keep the account and its routes after Delete my data.
      allowBackup: false,
      // expo-task-manager delivers each background fix as a persisted job, which throws without this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    },
    plugins: [
      ...PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
    extra: { hasFirebase, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  };
  return withIosBackupExclusion(withIosBackgroundModes(config));
}
