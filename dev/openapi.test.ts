import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { openapiDocument } from './openapiDocument';

test('docs/openapi.json is current: `npm run openapi` rewrites it', async () => {
  expect(JSON.parse(await readFile('docs/openapi.json', 'utf8'))).toEqual(
    JSON.parse(openapiDocument()),
  );
});
