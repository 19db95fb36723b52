import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const ROOT = path.join(__dirname, '../../..');
const INTERNET = 'android.permission.INTERNET';

let project;

const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');

function expo(cwd, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** The permissions that a manifest asks for, and those that it strikes out of the merged one. */
async function permissionsIn(file) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const entries = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  const names = (removed) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']);
  return { asked: names(false), removed: names(true) };
}

const appPermissions = (sourceSet) =>
  permissionsIn(path.join(project, `android/app/src/${sourceSet}/AndroidManifest.xml`));

/** The folder of every package whose native code is linked into the Android app. */
function linkedLibraries() {
  const autolinking = require.resolve('expo/bin/autolinking');
  const list = (command) =>
    JSON.parse(expo(ROOT, autolinking, command, '--platform', 'android', '--json'));
  return [
    path.join(ROOT, 'node_modules/react-native/ReactAndroid'),
    ...list('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir)
    ),
    ...Object.values(list('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir
    ),
  ];
}

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'prime-cells-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo(project, require.resolve('expo/bin/cli'), 'prebuild', '--no-install');
});

afterAll(() => fs.rmSync(project, { recursive: true }));

test('no permission of the app or its native libraries reaches an Android release', async () => {
  const app = await appPermissions('main');
  const manifests = linkedLibraries()
    .flatMap((folder) =>
      ['main', 'release'].map((set) => `${folder}/src/${set}/AndroidManifest.xml`)
    )
    .filter(fs.existsSync);
  const libraries = await Promise.all(manifests.map(permissionsIn));
  const asked = [app, ...libraries].flatMap((manifest) => manifest.asked);

  // The libraries do ask for this, so finding it shows that their manifests were read.
  expect(asked).toContain(INTERNET);
  expect(asked.filter((name) => !app.removed.includes(name))).toEqual([]);
  expect(fs.readdirSync(path.join(project, 'android/app/src'))).not.toContain('release');
});

test.each(['debug', 'debugOptimized'])(
  'an Android %s build can still reach Metro',
  async (type) => {
    expect((await appPermissions(type)).asked).toContain(INTERNET);
  }
);

test('Android cloud backup is off', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('Android neither mirrors the app nor restarts it when a phone is folded', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:supportsRtl="false"');
  const handled = manifest.match(/android:configChanges="([^"]+)"/)[1].split('|');
  expect(handled).toEqual(
    expect.arrayContaining(['screenSize', 'screenLayout', 'smallestScreenSize'])
  );
});

test('both platforms keep the light theme on a phone set to dark', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /expo_system_ui_user_interface_style"[^>]*>light</
  );
  expect(read('ios/PrimeCells/Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light/);
});

test('iOS has no usage string, and declares no tracking and no collected data', () => {
  const info = read('ios/PrimeCells/Info.plist');
  expect(info).toContain('<string>Prime Cells</string>');
  expect(info).not.toMatch(/UsageDescription|UIBackgroundModes/);
  const privacy = read('ios/PrimeCells/PrivacyInfo.xcprivacy').replace(/\s/g, '');
  expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
});
