module.exports = {
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
  // React Native's own preset cannot compile zod 4.
  presets: ['babel-preset-expo'],
};
