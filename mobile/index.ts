import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import type { PlatformAdapters } from './src/platform/adapters';
import { createFileTileStore } from './src/platform/native/fileTileStore';
import { createNativeCrashReporter } from './src/platform/native/nativeCrashReporter';
import { nativeCredentials } from './src/platform/native/nativeCredentials';
import { nativeHaptics } from './src/platform/native/nativeHaptics';
import { createNativeKeepAwake } from './src/platform/native/nativeKeepAwake';
import { createNativeLocation } from './src/platform/native/nativeLocation';
import { NativeMapView } from './src/platform/native/NativeMapView';
import { createNativeNetwork } from './src/platform/native/nativeNetwork';
import { createNativeSpeech } from './src/platform/native/nativeSpeech';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the API's address and rebuild the bundle.");

// Created at module scope, because the background location task must be defined before the app mounts.
const adapters: PlatformAdapters = {
  apiUrl: apiUrl.replace(/\/+$/, ''),
  fetch,
  crashReporter: createNativeCrashReporter(),
  credentials: nativeCredentials,
  network: createNativeNetwork(),
  haptics: nativeHaptics,
  speech: createNativeSpeech(),
  location: createNativeLocation(),
  keepAwake: createNativeKeepAwake(),
  tileStore: createFileTileStore(),
  MapView: NativeMapView,
};

registerRootComponent(() => createElement(App, { adapters }));
