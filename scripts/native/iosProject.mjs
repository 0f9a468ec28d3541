import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';
import { readJson, readText } from './support.mjs';

const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;

function listReferencedFiles(project) {
  return Object.values(project.pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => path.join('ios', unquote(reference.path)))
    .filter(file => !file.endsWith('.xcconfig') && !file.includes('Pods'));
}

function checkUsageDescriptions(info) {
  const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  for (const language of info.CFBundleLocalizations) {
    const file = `ios/Tocsin/${language}.lproj/InfoPlist.strings`;
    for (const key of keys) assert(readText(file).includes(`"${key}" =`), `${file} lacks ${key}`);
  }
}

export function checkIosProject() {
  const { name } = readJson('app.json');
  const { version } = readJson('package.json');
  const project = getPbxproj(process.cwd());
  const info = plist.parse(readText('ios/Tocsin/Info.plist'));
  const files = listReferencedFiles(project);

  for (const file of files) assert(existsSync(file), `The Xcode project refers to missing ${file}`);
  for (const font of readdirSync('src/assets/fonts').filter(file => file.endsWith('.ttf'))) {
    assert(files.includes(path.join('src/assets/fonts', font)), `The Xcode project lacks ${font}`);
    assert(info.UIAppFonts.includes(font), `UIAppFonts lacks ${font}`);
  }
  checkUsageDescriptions(info);
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.equal(
    project.getBuildProperty('MARKETING_VERSION', 'Release'),
    version,
    `MARKETING_VERSION must be ${version}, as in package.json`,
  );
  assert(
    readText('ios/Tocsin/AppDelegate.swift').includes(`"${name}"`),
    `AppDelegate.swift does not start component ${name}`,
  );
  return `${files.length} referenced files`;
}
