import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { PLATFORMS, read, run, scratchFolder } from '../checking';

interface Package {
  codegenConfig?: {
    android?: { javaPackageName?: string };
    includesGeneratedCode?: boolean;
    jsSrcsDir: string;
    name: string;
  };
  dependencies: Record<string, unknown>;
}

const packageIn = (folder: string): Package =>
  JSON.parse(read(`${folder}/package.json`)) as Package;

const EXPO_MODULES = ['expo-image'];
const libraries = Object.keys(packageIn('.').dependencies).filter(
  (name) =>
    !['react-native', ...EXPO_MODULES].includes(name) &&
    readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
);
const specs = libraries.flatMap((library) => {
  const { codegenConfig: spec } = packageIn(`node_modules/${library}`);
  return spec && !spec.includesGeneratedCode
    ? [{ ...spec, sources: join('node_modules', library, spec.jsSrcsDir) }]
    : [];
});

function autolinking(command: string, platform: string): unknown {
  return JSON.parse(run('expo-modules-autolinking', [command, '--json', '--platform', platform]));
}

for (const platform of PLATFORMS) {
  test(`every native library is linked on ${platform}`, () => {
    // Gradle and CocoaPods take the list from Expo, and `npm run android|ios` from React Native.
    const lists = [
      autolinking('react-native-config', platform),
      JSON.parse(run('react-native', ['config'])),
    ] as { dependencies: Record<string, { platforms: Record<string, unknown> }> }[];
    for (const { dependencies } of lists) {
      const linked = Object.keys(dependencies).filter(
        (name) => dependencies[name]?.platforms[platform],
      );
      assert.deepEqual(new Set(linked), new Set(libraries));
    }
  });

  test(`Expo's modules are linked on ${platform}`, () => {
    const { modules } = autolinking('resolve', platform === 'ios' ? 'apple' : platform) as {
      modules: { packageName: string }[];
    };
    for (const name of ['expo-modules-core', ...EXPO_MODULES]) {
      assert.ok(
        modules.some(({ packageName }) => packageName === name),
        `${name} is not linked.`,
      );
    }
  });
}

test('no native library is installed twice', () => {
  const { duplicates } = autolinking('verify', 'native') as { duplicates: unknown[] };
  assert.deepEqual(duplicates, []);
});

// Gradle's own two steps. `react-native codegen` would also write into node_modules.
test('codegen runs for Android', () => {
  for (const { android, name, sources } of specs) {
    const output = scratchFolder();
    const schema = join(output, 'schema.json');
    run('node', [
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      '--platform=android',
      schema,
      sources,
    ]);
    run('node', [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      '--platform=android',
      `--schemaPath=${schema}`,
      `--outputDir=${output}`,
      `--libraryName=${name}`,
      `--javaPackageName=${android?.javaPackageName ?? 'com.facebook.fbreact.specs'}`,
    ]);
    assert.ok(existsSync(join(output, 'jni', `${name}.h`)), `Nothing was generated for ${name}.`);
  }
});

test('codegen runs for iOS, without the provider that crashes the app at launch', () => {
  const output = scratchFolder();
  run('react-native', ['codegen', '--platform', 'ios', '--outputPath', output]);
  const generated = join(output, 'build/generated/ios/ReactCodegen');
  for (const { name } of specs) {
    assert.ok(existsSync(join(generated, name)), `Nothing was generated for ${name}.`);
  }
  assert.match(read(join(generated, 'RCTThirdPartyComponentsProvider.mm')), /"RNDatePicker"/);
  assert.doesNotMatch(
    read(join(generated, 'RCTModuleProviders.mm')),
    /RNDatePickerManager/,
    'The date picker is not patched. Run `npm ci`.',
  );
});
