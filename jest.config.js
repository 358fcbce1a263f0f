// Importing expo-image would otherwise replace the global fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Waiting for the real server must not spin the phone's timers forward.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

module.exports = {
  maxWorkers: 2,
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/app/setup.ts'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|expo|@react-navigation|@gorhom|@shopify|@sentry|@reduxjs|react-redux|immer|moti|iso-3166|react-error-boundary|standard-navigation))',
  ],
};
