import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance, Platform } from 'react-native';

import type { DeviceServices } from '../types';
import { appLinks } from './appLinks';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crashReporter';
import { fileSharer } from './fileSharer';
import { links } from './links';
import { NativeHtmlView } from './NativeHtmlView';
import { NativeMapView } from './NativeMapView';
import { NativeTimePicker } from './NativeTimePicker';
import { network } from './network';
import { createPhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { createPushService } from './push';
import { screenReader } from './screenReader';
import { speech } from './speech';
import { tokenStore } from './tokenStore';

/** Google Maps crashes when it is mounted without an API key. Expo Go has a key of its own. */
function canShowMap(): boolean {
  return (
    Platform.OS === 'ios' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  );
}

export function createDeviceServices(): Omit<DeviceServices, 'locale'> {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    api: { baseUrl, adapter: 'xhr' },
    getNowMs: Date.now,
    createId: randomUUID,
    setColorScheme: Appearance.setColorScheme,
    tokenStore,
    keyValueStore: AsyncStorage,
    network,
    links,
    appLinks,
    push: createPushService(),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    clipboard,
    photoFiles: createPhotoFiles(),
    photoPicker,
    printer,
    fileSharer,
    speech,
    screenReader,
    TimePicker: NativeTimePicker,
    MapView: canShowMap() ? NativeMapView : null,
    HtmlView: NativeHtmlView,
  };
}
