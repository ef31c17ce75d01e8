// Generates the iOS and Android project files, which needs neither SDK, and checks the permissions that they ask for.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

process.chdir(new URL('../apps/mobile', import.meta.url).pathname);
const packageJson = readFileSync('package.json');

try {
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { stdio: 'inherit' });
  const infoPlist = readFileSync('ios/Rootling/Info.plist', 'utf8');
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

  const usageDescriptions = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g)];
  assert.deepEqual(usageDescriptions.map(([, name]) => name).sort(), ['Camera', 'Microphone', 'PhotoLibrary']);
  for (const [, , text] of usageDescriptions) assert.match(text, /^Rootling /);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /<string>rootling<\/string>/);
  assert.match(readFileSync('ios/Rootling/Rootling.entitlements', 'utf8'), /com.apple.developer.applesignin/);

  const permissions = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"\/>/g)];
  assert.deepEqual(permissions.map(([, name]) => name).sort(), [
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  assert.match(manifest, /android:scheme="rootling"/);
} finally {
  // Prebuild adds scripts to package.json.
  writeFileSync('package.json', packageJson);
  for (const directory of ['ios', 'android']) rmSync(directory, { recursive: true, force: true });
}
