import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { checkExport } from '../audit/checkExport';

const [path, keptHash] = process.argv.slice(2);

if (!path) {
  process.stderr.write('Usage: npm run verify-export -- <export.json> [a hash that you kept]\n');
  process.exit(2);
}

try {
  // npm runs a script in the project's root, and says here where it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  process.stdout.write(`${checkExport(JSON.parse(new TextDecoder().decode(bytes)), keptHash)}\n`);
} catch (error) {
  const reason =
    error instanceof SyntaxError ? 'This is not a whole JSON file.' : (error as Error).message;
  process.stderr.write(`Failed. ${reason}\n`);
  process.exitCode = 1;
}
