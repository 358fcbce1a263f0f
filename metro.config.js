const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Otherwise importing expo-image replaces `fetch` with one that needs Expo's own bundler set-up.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The address is compiled into the entry file, so what was compiled for another is stale.
  cacheVersion: `server:${process.env.CORDON_SERVER_URL ?? ''}`,
});

module.exports = withSentryConfig(config, { includeWebFeedback: false, includeWebReplay: false });
