import { writeFile } from 'node:fs/promises';

import { openapiDocument } from './openapiDocument';

await writeFile('docs/openapi.json', openapiDocument());
