import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/types';

import { createFakeAppLinks } from './appLinks';
import { FakeMapView } from './FakeMapView';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeNetwork } from './network';
import { createFakePhotoFiles, createFakePhotoPicker } from './photos';
import { createFakeFileSharer, createFakePrinter, FakeHtmlView } from './printing';
import { createFakePush } from './push';
import { createFakeScreenReader } from './screenReader';
import { createFakeSpeech } from './speech';
import { createFakeKeyValueStore, createFakeTokenStore } from './storage';

/** Twelve days before the first day of the trip in test/factories.ts. */
export const NOW_MS = Date.parse('2027-03-24T10:00:00Z');

export function createFakeServices(adapter: AxiosAdapter) {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    api: { baseUrl: 'https://api.branchline.test', adapter },
    locale: {
      languageTag: 'en-US',
      regionCode: 'US',
      currencyCode: 'USD',
      timeZone: 'Europe/Berlin',
      uses24HourClock: true,
    },
    getNowMs: () => NOW_MS,
    createId: () => randomUUID(),
    setColorScheme: jest.fn(),
    tokenStore: createFakeTokenStore(),
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    links: {
      openWebPage: jest.fn(async () => {}),
      openExternalUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    appLinks: createFakeAppLinks(),
    push: createFakePush(),
    crashReporter: { reportError: jest.fn() },
    clipboard: { copyText: jest.fn(async () => {}) },
    photoFiles: createFakePhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    printer: createFakePrinter(),
    fileSharer: createFakeFileSharer(),
    speech: createFakeSpeech(),
    screenReader: createFakeScreenReader(),
    TimePicker: FakeTimePicker,
    MapView: FakeMapView as DeviceServices['MapView'],
    HtmlView: FakeHtmlView,
  } satisfies DeviceServices;
}
