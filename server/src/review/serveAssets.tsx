import type { FastifyInstance } from 'fastify';

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { renderToStaticMarkup } from 'react-dom/server';

import { Emblem } from './components/Icon';
import { FONT_CUTS, STYLESHEET } from './styles';

const { resolve } = createRequire(import.meta.url);

export async function serveAssets(scope: FastifyInstance): Promise<void> {
  function serve(name: string, type: string, content: Buffer | string): void {
    scope.get(`/assets/${name}`, (_request, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=604800').send(content),
    );
  }

  serve('console.css', 'text/css; charset=utf-8', STYLESHEET);
  serve('emblem.svg', 'image/svg+xml', renderToStaticMarkup(<Emblem size={32} />));
  for (const cut of FONT_CUTS) {
    const file = resolve(`@expo-google-fonts/montserrat/${cut}/Montserrat_${cut}.ttf`);
    serve(`${cut}.ttf`, 'font/ttf', await readFile(file));
  }
}
