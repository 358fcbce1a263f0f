import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';

import { viteConfig } from '../../dev/browser/viteConfig';

/** Builds the app for the browser once, and serves it to every journey. */
export default async function setup(project) {
  const outDir = await mkdtemp(join(tmpdir(), 'cordon-app-'));
  const config = mergeConfig(viteConfig('production'), {
    build: { minify: false, outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  await build(config);
  const server = await preview(config);
  project.provide('appUrl', server.resolvedUrls.local[0]);
  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
