import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';

import { viteConfig } from '../browser/viteConfig';

export async function serveBuiltApp(): Promise<{ stop(): Promise<void>; url: string }> {
  const outDir = await mkdtemp(join(tmpdir(), 'cordon-app-'));
  const config = mergeConfig(viteConfig('production'), {
    build: { minify: false, outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  await build(config);
  const server = await preview(config);
  return {
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
    url: server.resolvedUrls?.local[0] ?? '',
  };
}

export async function newPage(browser: Browser, settings: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext({
    locale: 'en-US',
    reducedMotion: 'reduce',
    timezoneId: 'America/Los_Angeles',
    ...settings,
  });
  return context.newPage();
}

export async function loadApp(page: Page, appUrl: string, serverUrl: string): Promise<void> {
  await page.addInitScript(`cordonServerUrl = '${serverUrl}';`);
  await page.goto(appUrl);
}
