import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { FONT_FAMILIES } from '@/constants/typography';
import { LANGUAGES } from '@/lib/i18n/languages';
import { createTemporaryDirectory, runExpo } from './runExpo';

const ANDROID_MAIN = 'android/app/src/main';
const FONT_FILES = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);

const projectDirectory = createTemporaryDirectory();
const readProjectFile = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1));
}

function assertSameItems(actual: readonly string[], expected: readonly string[]) {
  assert.deepEqual([...actual].sort(), [...expected].sort());
}

function checkAndroidProject() {
  const manifest = readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const localesConfig = readProjectFile(`${ANDROID_MAIN}/res/xml/locales_config.xml`);
  const grantedPermissions = listCaptures(
    manifest,
    /<uses-permission(?![^>]*tools:node="remove")[^>]*?name="([^"]+)"/g,
  );

  assertSameItems(grantedPermissions, [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /android:usesCleartextTraffic="true"/);
  assertSameItems(listCaptures(localesConfig, /<locale android:name="([^"]+)"/g), LANGUAGES);
  assertSameItems(readdirSync(join(projectDirectory, ANDROID_MAIN, 'assets/fonts')), FONT_FILES);
  assert.match(
    readProjectFile(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`),
    /<monochrome/,
  );
}

function checkIosProject() {
  const plist = readProjectFile('ios/Afterbell/Info.plist');
  function readPlistArray(key: string) {
    const [items = ''] = listCaptures(
      plist,
      new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
    );
    return listCaptures(items, /<string>(.*?)<\/string>/g);
  }

  // expo-dev-client adds this key, and its build phase removes it from release builds.
  assertSameItems(listCaptures(plist, /<key>(\w+UsageDescription)</g), [
    'NSLocalNetworkUsageDescription',
  ]);
  assertSameItems(readPlistArray('CFBundleLocalizations'), LANGUAGES);
  assertSameItems(readPlistArray('UIAppFonts'), FONT_FILES);
  assert.equal(readPlistArray('UISupportedInterfaceOrientations~ipad').length, 4);
  assert.match(plist, /<key>UIRequiresFullScreen<\/key>\s*<false\/>/);
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
}

for (const path of ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'src']) {
  cpSync(path, join(projectDirectory, path), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
runExpo(['prebuild', '--no-install'], projectDirectory);

checkAndroidProject();
checkIosProject();
console.log('native projects: permissions, backup, locales and fonts are as expected');
