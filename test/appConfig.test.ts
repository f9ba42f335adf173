import type { ExpoConfig } from 'expo/config';

import { darkColors, lightColors } from '@/theme/colors';

function loadConfig(environment: Record<string, string>): ExpoConfig {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  jest.resetModules();
  return jest.requireActual('../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  { NODE_ENV: 'production' },
  { EAS_BUILD: 'true' },
  { EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: 'http://api.branchline.test' },
])('rejects a release build with the environment %j', (environment) => {
  expect(() => loadConfig(environment)).toThrow('must be an https:// address in a release build');
});

it('registers no invite link for a development server', () => {
  const { ios, android } = loadConfig({ EXPO_PUBLIC_API_URL: 'http://localhost:3000' });

  expect([ios?.associatedDomains, android?.intentFilters]).toEqual([[], []]);
});

it("registers invite links on the server's host", () => {
  expect(loadConfig({ EXPO_PUBLIC_API_URL: 'https://api.branchline.test' })).toMatchObject({
    ios: { associatedDomains: ['applinks:api.branchline.test'] },
    android: {
      intentFilters: [{ autoVerify: true, data: { host: 'api.branchline.test', pathPrefix: '/join/' } }],
    },
  });
});

it.each([
  [{}, false],
  [{ ANDROID_MAPS_API_KEY: 'key' }, true],
])('with the environment %j sets hasAndroidMapsKey to %s', (environment, expected) => {
  expect(loadConfig(environment).extra?.hasAndroidMapsKey).toBe(expected);
});

it("gives the splash screen the theme's backgrounds", () => {
  expect(loadConfig({}).plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({
      backgroundColor: lightColors.background,
      dark: { backgroundColor: darkColors.background },
    }),
  ]);
});
