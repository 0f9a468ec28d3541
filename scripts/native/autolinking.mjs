import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import reactNativeConfig from '../../react-native.config.js';
import { readJson, runCommand } from './support.mjs';

function runAutolinking(command, platform) {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [command, '--json', '--platform', platform]),
  );
}

/** Every dependency with native code is linked, unless react-native.config.js excludes it. */
export function checkAutolinking(platform) {
  const linkedNames = new Set([
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName),
  ]);
  const nativeNames = Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android/build.gradle`),
  );
  for (const name of nativeNames) {
    const isExcluded = reactNativeConfig.dependencies[name]?.platforms[platform] === null;
    const expectedState = isExcluded ? 'excluded' : 'linked';
    assert.equal(linkedNames.has(name), !isExcluded, `${name} must be ${expectedState}`);
  }
  return `${linkedNames.size} libraries`;
}

export function checkCodegen(outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${codegenDirectory}`]);
  const headers = readdirSync(codegenDirectory, { recursive: true }).filter(file =>
    file.endsWith('.h'),
  );
  assert(headers.length > 0, 'Codegen wrote no header');
  return `${headers.length} headers`;
}
