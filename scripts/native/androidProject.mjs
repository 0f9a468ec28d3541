import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { readJson, readText } from './support.mjs';

const SOURCE_DIRECTORY = 'android/app/src';

/** A file defines the resource that it is named after, or the values that it lists. */
function listDefinedResources(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`@${type}/${path.basename(file, '.xml')}`];
  const definitions = readText(file).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...definitions].map(([, valueType, name]) => `@${valueType}/${name}`);
}

export async function checkAndroidProject() {
  const files = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.xml'))
    .map(file => path.join(SOURCE_DIRECTORY, file));
  const resources = files.flatMap(listDefinedResources);

  for (const file of files) {
    const xml = readText(file);
    await assert.doesNotReject(configPlugins.XML.parseXMLAsync(xml), `${file} is not valid XML`);
    // AppCompat defines the resources whose names start with abc_.
    for (const [reference] of xml.matchAll(/@\w+\/(?!abc_)\w+/g)) {
      assert(resources.includes(reference), `${file} refers to undefined ${reference}`);
    }
  }

  const { manifest } = await configPlugins.XML.parseXMLAsync(
    readText(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`),
  );
  for (const attribute of ['android:allowBackup', 'android:usesCleartextTraffic']) {
    assert.equal(manifest.application[0].$[attribute], 'false', `${attribute} must be false`);
  }

  const { name } = readJson('app.json');
  const activity = readText(`${SOURCE_DIRECTORY}/main/java/ca/tocsin/app/MainActivity.kt`);
  assert(activity.includes(`"${name}"`), `MainActivity.kt does not start component ${name}`);
  return `${files.length} XML files`;
}
