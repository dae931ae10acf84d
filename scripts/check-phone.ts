/** Bundles the app for both phones and generates their native projects, in a scratch folder, and checks them. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { EXPO_ENV, ROOT } from './builds';
import { runScript } from './foreground';

const MOBILE = join(ROOT, 'mobile');
const MODULES = join(ROOT, 'node_modules');
const API_URL = 'https://tracker.example.com';
const SCHEME = 'commissiontracker';
const HERMES_MAGIC = 'c61fbc03c103191f';
// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';

const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];
// Notifee's core comes compiled. These are from android/src/main/AndroidManifest.xml in invertase/notifee.
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

function report(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Throws with Expo's output if it fails. */
function expo(cwd: string, args: string[], apiUrl: string = API_URL): void {
  const cli = require.resolve('expo/bin/cli', { paths: [MOBILE] });
  const env = { ...process.env, ...EXPO_ENV, CI: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl };
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...args], {
    cwd,
    env,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}

function checkBundles(folder: string): void {
  const args = ['export', '-p', 'ios', '-p', 'android', '--output-dir', folder];
  if (!HAS_HERMES) args.push('--no-bytecode');
  assert.throws(() => expo(MOBILE, args, ''), /needs its server's https:/, 'A release built with no server');

  expo(MOBILE, args);
  const { fileMetadata } = JSON.parse(read(folder, 'metadata.json')) as ExportMetadata;
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const code = readFileSync(join(folder, bundle));
    assert.equal(code.toString('hex', 0, 8) === HERMES_MAGIC, HAS_HERMES, `${platform}: not Hermes bytecode`);
    assert.ok(code.includes(API_URL), `${platform}: the server's address is missing`);
    assert.ok(!code.includes('keyval-store'), `${platform}: the web's storage is in the bundle`);
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1, `${platform}: expected one icon font`);
    report(
      `${platform} bundle: ${(code.length / 1e6).toFixed(1)} MB of ${HAS_HERMES ? 'bytecode' : 'script'}`,
    );
  }
}

function libraryManifests(): string[] {
  return [MOBILE, join(MODULES, 'expo')].flatMap((owner) => {
    const { dependencies } = JSON.parse(read(owner, 'package.json')) as { dependencies: object };
    return Object.keys(dependencies)
      .flatMap((name) => [join(owner, 'node_modules', name), join(MODULES, name)])
      .map((library) => join(library, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => read(path));
  });
}

/** What Gradle's merge of the app's manifest with its libraries' would leave. */
function mergedPermissions(appManifest: string): string[] {
  const asked = new Set(NOTIFEE_PERMISSIONS);
  const removed = new Set<string>();
  for (const tag of [appManifest, ...libraryManifests()].join().match(/<uses-permission[^>]*>/g) ?? []) {
    const name = /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag;
    (tag.includes('tools:node="remove"') ? removed : asked).add(name);
  }
  return [...asked].filter((name) => !removed.has(name)).sort();
}

function checkAndroid(project: string): void {
  const properties = read(project, 'gradle.properties');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=256$/m);
  const [repository] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(properties)?.[1] ?? '[]') as {
    url: string;
  }[];
  assert.ok(repository && existsSync(join(repository.url, 'app/notifee/core')), 'No repository for Notifee');

  const manifest = read(project, 'app/src/main/AndroidManifest.xml');
  assert.ok(manifest.includes(`android:scheme="${SCHEME}"`), 'Android: no link scheme');
  assert.ok(manifest.includes('android:allowBackup="false"'), 'Android: backups are on');
  // With predictive back, Back would close the app without asking about unsaved changes.
  assert.ok(manifest.includes('android:enableOnBackInvokedCallback="false"'), 'Android: predictive back');
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(read(project, 'app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  assert.match(read(project, 'app/src/main/res/drawable/ic_notification.xml'), /<vector/);
  assert.deepEqual(mergedPermissions(manifest), PERMISSIONS);
  const manual = read(ROOT, 'docs/phone-builds.md');
  for (const name of PERMISSIONS) assert.ok(manual.includes(`\`${name}\``), `The docs don't explain ${name}`);
  report(`android project: ${PERMISSIONS.join(', ')}`);
}

/** Gradle compiles this file from node_modules, so its patch must be there. */
function checkStoragePatch(): void {
  const supplier = read(
    MODULES,
    '@react-native-async-storage/async-storage/android/src/main/java',
    'com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  );
  const [opening = ''] = /boolean ensureDatabase\(\).*?\n {2}}/s.exec(supplier) ?? [];
  assert.match(opening, /getWritableDatabase/);
  assert.doesNotMatch(opening, /deleteDatabase|throw \w+;/, "AsyncStorage isn't patched: run npm install");
}

function checkIos(project: string): void {
  const info = read(project, 'CommissionTracker/Info.plist');
  assert.match(info, new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${SCHEME}<`));
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(info, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.deepEqual(info.match(/\w+UsageDescription|UIBackgroundModes/g) ?? [], []);
  assert.doesNotMatch(read(project, 'CommissionTracker/CommissionTracker.entitlements'), /<key>/);
  assert.match(info, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(read(project, 'CommissionTracker/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  report('ios project: scenes, and no usage strings, background modes or entitlements');
}

/** Prebuild writes beside the app's settings, so it gets a copy of them. */
function checkNativeProjects(folder: string): void {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(MOBILE, name), join(folder, name), { recursive: true });
  symlinkSync(MODULES, join(folder, 'node_modules'), 'junction');
  expo(folder, ['prebuild', '--no-install']);
  // Gradle and CocoaPods both read it from beside their projects.
  assert.match(read(folder, 'package.json'), /"FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS": false/);
  checkAndroid(join(folder, 'android'));
  checkIos(join(folder, 'ios'));
}

runScript(async () => {
  const scratch = mkdtempSync(join(tmpdir(), 'commission-tracker-phone-'));
  try {
    checkStoragePatch();
    checkNativeProjects(join(scratch, 'projects'));
    checkBundles(join(scratch, 'bundles'));
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
});
