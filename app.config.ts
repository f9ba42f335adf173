import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidStyles,
  withGradleProperties,
} from 'expo/config-plugins';

const APPLICATION_ID = 'app.branchline';
const BRAND_COLOR = '#2563EB';
const DARK_BRAND_COLOR = '#7DB4FF';
const LIGHT_BACKGROUND_COLOR = '#F7F6F4';
const DARK_BACKGROUND_COLOR = '#0F172A';
const ASYNC_STORAGE_SIZE_MB = 256;

/** Returns the server's host if it is served over HTTPS, which verified invite links require. */
function readInviteLinkHost(): string | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl?.startsWith('https://')) return new URL(apiUrl).hostname;
  // Expo sets NODE_ENV to "production" for an export or a release build.
  if (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD) {
    throw new Error(`EXPO_PUBLIC_API_URL (${apiUrl}) must be an https:// address in a release build`);
  }
  return null;
}

/** Android limits AsyncStorage to 6 MB by default, which a few long trips exceed. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(
      (entry) => entry.type !== 'property' || entry.key !== key,
    );
    gradleConfig.modResults = [
      ...otherProperties,
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
}

/** Android's time picker and text selection handles take `colorAccent`, which is teal by default. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const configWithAccent = withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
  return withAndroidColorsNight(configWithAccent, (colorsConfig) => {
    colorsConfig.modResults = AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: DARK_BRAND_COLOR,
    });
    return colorsConfig;
  });
}

const inviteLinkHost = readInviteLinkHost();
const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const appConfig: ExpoConfig = {
  name: 'Branchline',
  slug: 'branchline',
  version: '1.0.0',
  scheme: 'branchline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LIGHT_BACKGROUND_COLOR,
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    associatedDomains: inviteLinkHost ? [`applinks:${inviteLinkHost}`] : [],
  },
  android: {
    package: APPLICATION_ID,
    // Firebase's client configuration, without which Android issues no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A backup would restore cached trips and a stale edit queue without the token that they belong to.
    allowBackup: false,
    // Google Play refuses broad media access where the system picker is enough.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // `scheme` generates a filter of its own; in a shared filter it would fail link verification.
    intentFilters: inviteLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: inviteLinkHost, pathPrefix: '/join/' },
          },
        ]
      : [],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Branchline uses the camera to add photos to your plans and albums.',
        photosPermission: 'Branchline adds the photos that you pick to your plans and albums.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
    // The app is in English, so a phone set to Arabic or Hebrew must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    hasAndroidMapsKey: Boolean(androidMapsApiKey),
    eas: { projectId: process.env.EAS_PROJECT_ID ?? process.env.EAS_BUILD_PROJECT_ID },
  },
};

export default withAndroidAccentColor(withLargerAsyncStorage(appConfig));
