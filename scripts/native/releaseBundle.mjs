import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { readJson, runCommand } from './support.mjs';

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

/** Bundles index.js and compiles it to Hermes bytecode, as a release build does. */
export function checkReleaseBundle(platform, outputDirectory) {
  const bundleFile = path.join(outputDirectory, `${platform}.js`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);

  const forbiddenModules = readJson(sourceMapFile)
    .sources.map(source => path.relative('.', source))
    .filter(source => /^(dev|server|web)\//.test(source));
  assert.deepEqual(forbiddenModules, [], `The bundle contains ${forbiddenModules.join(', ')}`);

  runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', bytecodeFile, bundleFile]);
  return `${(statSync(bytecodeFile).size / 1e6).toFixed(1)} MB of bytecode`;
}
