const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The address is compiled into the entry file, so what was compiled for another is stale.
  cacheVersion: `server:${process.env.CORDON_SERVER_URL ?? ''}`,
});

module.exports = withSentryConfig(config, { includeWebFeedback: false, includeWebReplay: false });
