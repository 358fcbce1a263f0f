import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { IOSConfig } from 'expo/config-plugins';

import { read } from '../checking';

const project = IOSConfig.XcodeUtils.getPbxproj('.');

function assertInXcodePhase(phase: 'Resources' | 'Sources', file: string): void {
  const { files } = project.buildPhaseObject(`PBX${phase}BuildPhase`, phase) as {
    files: { comment: string }[];
  };
  assert.ok(
    files.some(({ comment }) => comment === `${file} in ${phase}`),
    `Xcode leaves out ${file}.`,
  );
}

test('each font ships on both platforms', () => {
  for (const font of readdirSync('src/assets/fonts').filter((file) => file.endsWith('.ttf'))) {
    const copy = readFileSync(`android/app/src/main/assets/fonts/${font}`);
    assert.ok(copy.equals(readFileSync(`src/assets/fonts/${font}`)), `Android’s ${font} differs.`);
    assert.ok(
      read('ios/Cordon/Info.plist').includes(`<string>${font}<`),
      `Info.plist lacks ${font}.`,
    );
    assertInXcodePhase('Resources', font);
  }
});

test('Xcode builds every Swift file, and ships the privacy manifest', () => {
  for (const source of readdirSync('ios/Cordon').filter((file) => file.endsWith('.swift'))) {
    assertInXcodePhase('Sources', source);
  }
  assertInXcodePhase('Resources', 'PrivacyInfo.xcprivacy');
});

test('iOS has the version in package.json, which Android reads by itself', () => {
  const { version } = JSON.parse(read('package.json')) as { version: string };
  assert.equal(project.getBuildProperty('MARKETING_VERSION', 'Release'), version);
});
