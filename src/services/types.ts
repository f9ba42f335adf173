import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { AppLinks } from './appLinks';
import type { CrashReporter } from './crashReporter';
import type { MapViewProps } from './map';
import type { PhotoFiles, PhotoPicker } from './photos';
import type { FileSharer, HtmlViewProps, Printer } from './printing';
import type { PushService } from './push';
import type { ScreenReader } from './screenReader';
import type { SpeechService } from './speech';

export interface ApiConnection {
  baseUrl: string;
  adapter: AxiosRequestConfig['adapter'];
}

export interface DeviceLocale {
  /** BCP 47 tag that decides the format of numbers. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  timeZone: string;
  uses24HourClock: boolean;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. On Android a value above about 2 MB cannot be read back. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` on each change of the connection, and returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface LinkOpener {
  /** Opens an http or https `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  /** Passes `url` to the app that handles it. */
  openExternalUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface TimePickerProps {
  /** Local clock time as `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
}

/** Everything that depends on the device. An entry point constructs it and passes it to `<App>`. */
export interface DeviceServices {
  platform: 'ios' | 'android';
  api: ApiConnection;
  locale: DeviceLocale;
  /** Returns the current time in epoch milliseconds. */
  getNowMs: () => number;
  /** Returns a random UUID. */
  createId: () => string;
  /** Sets the appearance of the keyboard and the native pickers. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  links: LinkOpener;
  appLinks: AppLinks;
  push: PushService;
  crashReporter: CrashReporter;
  clipboard: Clipboard;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  printer: Printer;
  fileSharer: FileSharer;
  speech: SpeechService;
  screenReader: ScreenReader;
  /** The platform's time control, for use inside a sheet. */
  TimePicker: ComponentType<TimePickerProps>;
  /** Null in a build that cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  HtmlView: ComponentType<HtmlViewProps>;
}
