// Generates the release's native projects in the given directory, and fails unless they request
// exactly the permissions that docs/phones.md lists.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import expoPlist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const [outputDirectory] = process.argv.slice(2);

function runPackageBinary(cwd, args) {
  return execFileSync('npx', ['--no', '--', ...args], { cwd, encoding: 'utf8' });
}

/** Works on a copy, because prebuild writes into its project and edits package.json. */
function generateNativeProjects() {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runPackageBinary(outputDirectory, ['expo', 'prebuild', '--no-install']);
}

function readIosFile(relativePath) {
  return readFileSync(path.join(outputDirectory, 'ios', relativePath), 'utf8');
}

function runAutolinking(command) {
  const args = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(runPackageBinary(APP_DIRECTORY, args));
}

/** Reads the manifests that Gradle merges in from npm packages. Maven's are not available here. */
function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects = [] }) => projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  const manifestPaths = [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

function listMergedPermissions(manifests) {
  const declarations = manifests
    .flatMap(({ manifest }) => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
    .flatMap((elements = []) => elements.map((element) => element.$));
  const names = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names].sort();
}

generateNativeProjects();
const infoPlist = expoPlist.default.parse(readIosFile('ReadingHabit/Info.plist'));
const appManifest = await readAndroidManifestAsync(
  path.join(outputDirectory, 'android/app', MANIFEST_PATH),
);

test('iOS has exactly the expected usage descriptions', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    // Prebuild applies expo-dev-client's plugin to every workspace, linked or not.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('an iOS release build strips the local network permission', () => {
  const xcodeProject = readIosFile('ReadingHabit.xcodeproj/project.pbxproj');

  assert.ok(xcodeProject.includes('Strip Local Network Keys for Release'));
});

test('push is the only iOS entitlement', () => {
  const entitlements = expoPlist.default.parse(
    readIosFile('ReadingHabit/ReadingHabit.entitlements'),
  );

  assert.deepEqual(Object.keys(entitlements), ['aps-environment']);
});

test('iOS has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('iOS allows no cleartext', () => {
  assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: false });
});

test('Android has exactly the expected permissions', async () => {
  const permissions = listMergedPermissions([appManifest, ...(await readLibraryManifests())]);

  assert.deepEqual(permissions, [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('Android allows no cleartext', () => {
  const [{ $: attributes }] = appManifest.manifest.application;

  assert.equal(attributes['android:usesCleartextTraffic'], undefined);
  assert.equal(attributes['android:networkSecurityConfig'], undefined);
});
