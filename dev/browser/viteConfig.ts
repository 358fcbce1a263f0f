import type { InlineConfig } from 'vite';

import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';

// The libraries ship their own browser files under these names. Cordon's source has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const libraryQuirks = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

const pathTo = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: libraryQuirks,
    },
    configFile: false,
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env.EXPO_OS': '"web"',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    logLevel: 'error',
    mode,
    optimizeDeps: { rolldownOptions: { ...libraryQuirks, resolve: { extensions } } },
    oxc: { jsx: { development: mode === 'development' } },
    // A change that reaches the entry reloads the page, or the app would be started twice.
    plugins: [react({ exclude: [/\/node_modules\//, /\/browser\/main\.tsx$/] })],
    resolve: {
      alias: { '@': pathTo('../../src'), 'react-native': 'react-native-web' },
      extensions,
    },
    root: pathTo('.'),
  };
}
