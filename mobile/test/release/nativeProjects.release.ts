import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyProject, runExpoTool } from './projectCopy';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

async function prebuildProject(directory: string, variables = {}) {
  runExpoTool('cli', ['prebuild', '--no-install'], directory, variables);
  const readText = (path: string) => readFileSync(join(directory, path), 'utf8');
  return {
    readText,
    androidManifest: await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(directory, 'android/app/src/main/AndroidManifest.xml'),
    ),
    infoPlist: plist.parse(readText('ios/ThirdExit/Info.plist')),
    getExtra: () =>
      JSON.parse(runExpoTool('cli', ['config', '--type', 'public', '--json'], directory, variables)).extra,
    listLinkedFirebasePackages(platform: string) {
      const output = runExpoTool('autolinking', ['react-native-config', '--platform', platform, '--json'], directory);
      return Object.keys(JSON.parse(output).dependencies)
        .filter((name) => name.includes('firebase'))
        .sort();
    },
  };
}

type Project = Awaited<ReturnType<typeof prebuildProject>>;

describe('a build with no optional services', () => {
  let project: Project;
  beforeAll(async () => {
    project = await prebuildProject(copyProject());
  });

  it('requests only the Android permissions in use', () => {
    const permissionNames = project.androidManifest.manifest['uses-permission']!.filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    ).map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('explains only the iOS permissions in use', () => {
    const descriptions = Object.entries(project.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringMatching(/^Third Exit uses Face ID/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Third Exit uses your location/),
    });
  });

  it('enables the iOS background modes for speech and location', () => {
    expect(project.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('excludes the offline tiles from iOS backups', () => {
    expect(project.readText('ios/ThirdExit/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  it('sets the application id on both platforms', () => {
    expect(project.readText('android/app/build.gradle')).toContain("applicationId 'ie.thirdexit.app'");
    expect(project.readText('ios/ThirdExit.xcodeproj/project.pbxproj')).toMatch(
      /BUNDLE_IDENTIFIER = "?ie\.thirdexit\.app/,
    );
  });

  it('generates an adaptive icon with a monochrome layer', () => {
    expect(project.readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it.each(['ios', 'android'])('does not link Firebase on %s', (platform) => {
    expect(project.listLinkedFirebasePackages(platform)).toEqual([]);
  });

  it('tells the app that both services are absent', () => {
    expect(project.getExtra()).toEqual({ hasFirebase: false, hasGoogleMapsKey: false });
  });
});

describe('a build with a Maps key and the Firebase files', () => {
  let project: Project;
  beforeAll(async () => {
    const directory = copyProject();
    writeFileSync(join(directory, 'google-services.json'), '{}');
    writeFileSync(join(directory, 'GoogleService-Info.plist'), plist.build({}));
    project = await prebuildProject(directory, { GOOGLE_MAPS_API_KEY: 'test-key' });
  });

  it('writes the Maps key to the manifest', () => {
    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(project.androidManifest, MAPS_KEY_NAME)).toBe(
      'test-key',
    );
  });

  it.each(['ios', 'android'])('links Firebase on %s', (platform) => {
    expect(project.listLinkedFirebasePackages(platform)).toEqual([
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
  });

  it('installs Firebase on iOS as static frameworks through CocoaPods', () => {
    expect(project.readText('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(JSON.parse(project.readText('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('static');
  });

  it('tells the app that both services are present', () => {
    expect(project.getExtra()).toEqual({ hasFirebase: true, hasGoogleMapsKey: true });
  });
});

it('names the missing file when only one Firebase file is present', () => {
  const directory = copyProject();
  writeFileSync(join(directory, 'google-services.json'), '{}');

  expect(() => runExpoTool('cli', ['prebuild', '--no-install'], directory)).toThrow(
    'GoogleService-Info.plist is missing',
  );
});
