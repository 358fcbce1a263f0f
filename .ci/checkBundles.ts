import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { test } from 'node:test';

import { PLATFORMS, read, run, scratchFolder } from './checking';

const MEGABYTE = 1_000_000;
const BYTECODE_LIMIT = 10 * MEGABYTE;
const SERVER_URL = 'https://cordon.example';
const STAND_IN = /^(bench|dev|test)\/|^(?!node_modules\/).*\.test\.tsx?$/;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

interface Build {
  dev?: boolean;
  entry?: string;
  platform: string;
  serverUrl?: string;
}

for (const platform of PLATFORMS) {
  test(`the ${platform} release holds no stand-in, and its bytecode fits`, (context) => {
    const script = bundle({ platform });
    assertShipped(sourcesOf(`${script}.map`), 'src/device/native/nativeDevice.ts');
    assert.ok(read(script).includes(SERVER_URL), 'The server’s address is not in the bundle.');

    // As in Gradle and Xcode, debug information goes to a source map and not into the bytecode.
    const bytecode = `${script}.hbc`;
    run(HERMESC, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, script]);
    const { size } = statSync(bytecode);
    context.diagnostic(`${(size / MEGABYTE).toFixed(2)} MB of bytecode`);
    assert.ok(size <= BYTECODE_LIMIT, `${size} bytes is over the limit of ${BYTECODE_LIMIT}.`);
  });
}

test('a release without an https address does not build', () => {
  for (const serverUrl of ['', 'http://cordon.example']) {
    assert.throws(() => bundle({ platform: 'ios', serverUrl }), /needs CORDON_SERVER_URL/);
  }
});

// One platform is enough: the entry has no file that only one of them loads.
test('the dev entry bundles, with the local push', () => {
  const script = bundle({ dev: true, entry: 'dev/phone/index.js', platform: 'android' });
  assert.ok(sourcesOf(`${script}.map`).includes('dev/phone/localPush.ts'));
});

test('the built server holds no stand-in', () => {
  const folder = scratchFolder();
  run('npm', ['run', 'build', '--workspace', 'server', '--', `--outdir=${folder}`]);
  const sources = readdirSync(folder, { encoding: 'utf8', recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => sourcesOf(join(folder, file)));
  assertShipped(sources, 'server/src/main.ts');
});

function bundle({
  dev = false,
  entry = 'index.js',
  platform,
  serverUrl = SERVER_URL,
}: Build): string {
  const script = join(scratchFolder(), 'app.js');
  const options = {
    '--bundle-output': script,
    '--dev': String(dev),
    '--entry-file': entry,
    // Gradle and Xcode leave this to Hermes too.
    '--minify': 'false',
    '--platform': platform,
    '--sourcemap-output': `${script}.map`,
  };
  run('react-native', ['bundle', ...Object.entries(options).flat()], {
    CORDON_SERVER_URL: serverUrl,
  });
  return script;
}

function sourcesOf(sourceMap: string): string[] {
  const { sources } = JSON.parse(read(sourceMap)) as { sources: string[] };
  return sources.map((source) => relative('.', resolve(dirname(sourceMap), source)));
}

function assertShipped(sources: string[], knownFile: string): void {
  assert.ok(sources.includes(knownFile), `The source map does not list ${knownFile}.`);
  assert.deepEqual(
    sources.filter((source) => STAND_IN.test(source)),
    [],
  );
}
