const COMPILED_IN = ['CORDON_SERVER_URL', 'EXPO_PUBLIC_USE_RN_FETCH'];
const RELEASE_SERVER_URL = /^https:\/\/[^\s/?#@]+$/;

module.exports = (api) => {
  const bundling = !api.env('test');
  const serverUrl = api.cache.using(() => process.env.CORDON_SERVER_URL ?? '');

  // Every release passes through here, whether Gradle, Xcode or the command line builds it.
  if (api.env('production') && !RELEASE_SERVER_URL.test(serverUrl)) {
    throw new Error(
      `A release needs CORDON_SERVER_URL: an https address with no path, such as https://api.example.com. It is "${serverUrl}".`,
    );
  }

  return {
    plugins: [
      ['module-resolver', { alias: { '@': './src' } }],
      ...(bundling ? [['transform-inline-environment-variables', { include: COMPILED_IN }]] : []),
    ],
    // React Native's own preset cannot compile zod 4.
    presets: ['babel-preset-expo'],
  };
};
