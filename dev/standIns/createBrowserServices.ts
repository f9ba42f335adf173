import { noop } from 'es-toolkit';

import { clipboard } from '@/services/expo/clipboard';
import type { DeviceServices } from '@/services/types';

import { appLinks } from './appLinks';
import { BrowserHtmlView } from './BrowserHtmlView';
import { BrowserTimePicker } from './BrowserTimePicker';
import { readDeviceSettings } from './deviceSettings';
import { links } from './links';
import { readBrowserLocale } from './locale';
import { BrowserMapView } from './map/BrowserMapView';
import { createApiConnection, createNetworkMonitor } from './network';
import { createPhotoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { fileSharer, printer } from './printing';
import { createPushService } from './push';
import { screenReader } from './screenReader';
import { createSpeechService } from './speech';
import { createKeyValueStore, createTokenStore } from './storage';

/** Returns the services of the simulated phone `deviceId`. Each ID has storage of its own. */
export function createBrowserServices(deviceId: string): DeviceServices {
  return {
    platform: readDeviceSettings(deviceId).platform,
    api: createApiConnection(deviceId),
    locale: readBrowserLocale(),
    getNowMs: Date.now,
    createId: () => crypto.randomUUID(),
    setColorScheme: noop,
    tokenStore: createTokenStore(deviceId),
    keyValueStore: createKeyValueStore(deviceId),
    network: createNetworkMonitor(deviceId),
    links,
    appLinks,
    push: createPushService(deviceId),
    crashReporter: { reportError: (error) => window.reportError(error) },
    clipboard,
    photoFiles: createPhotoFiles(deviceId),
    photoPicker: createPhotoPicker(deviceId),
    printer,
    fileSharer,
    speech: createSpeechService(),
    screenReader,
    TimePicker: BrowserTimePicker,
    MapView: BrowserMapView,
    HtmlView: BrowserHtmlView,
  };
}
