const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/setupHermesGlobals.ts'],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.tsx'],
    // Time passes only while a test waits, so no timer updates a component outside act().
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|standard-navigation))',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'domain',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      // Babel rewrites the EXPO_PUBLIC_ variables of app.config.ts to an import from this directory.
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
