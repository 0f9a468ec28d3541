// Checks everything about the phone app that needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './native/androidProject.mjs';
import { checkAutolinking, checkCodegen } from './native/autolinking.mjs';
import { checkIosProject } from './native/iosProject.mjs';
import { checkReleaseBundle } from './native/releaseBundle.mjs';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tocsin-native-'));

const checks = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Android autolinking': () => checkAutolinking('android'),
  'iOS autolinking': () => checkAutolinking('ios'),
  Codegen: () => checkCodegen(outputDirectory),
  'Android release bundle': () => checkReleaseBundle('android', outputDirectory),
  'iOS release bundle': () => checkReleaseBundle('ios', outputDirectory),
};

try {
  for (const [name, runCheck] of Object.entries(checks)) {
    console.log(`${name}: ${await runCheck()}`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
