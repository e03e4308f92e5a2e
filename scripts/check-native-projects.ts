// Generates the iOS and Android projects in a temporary directory, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from '../package.json';

const PROJECT_PATHS = ['package.json', 'app.config.ts', 'assets', 'plugins'];
const IOS_TARGET_PATH = 'ios/VerticalVideoCamera';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
const EXPECTED_API_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  // Saving to the photo library needs it on Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

function generateProjects(projectDirectory: string): void {
  for (const projectPath of PROJECT_PATHS) {
    cpSync(projectPath, path.join(projectDirectory, projectPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', projectDirectory, '--no-install'], { stdio: 'inherit' });
}

function checkIosProject(projectDirectory: string): void {
  const readPlist = (fileName: string) =>
    plist.parse(
      readFileSync(path.join(projectDirectory, IOS_TARGET_PATH, fileName), 'utf8'),
    ) as Record<string, unknown>;

  const infoPlist = readPlist('Info.plist');
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  assert.equal(infoPlist.UIBackgroundModes, undefined);

  const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
  const apiTypes = privacyManifest.NSPrivacyAccessedAPITypes as Record<string, unknown>[];
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.deepEqual(
    apiTypes.map((apiType) => apiType.NSPrivacyAccessedAPIType),
    EXPECTED_API_CATEGORIES.map((category) => `NSPrivacyAccessedAPICategory${category}`),
  );
}

/** Merges the app's manifests with those of its npm packages. Maven libraries are not covered. */
async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const manifestPaths = [
    path.join(projectDirectory, 'android/app/src/main'),
    path.join(projectDirectory, 'android/app/src/release'),
    'modules/capture-engine/android/src/main',
    ...Object.keys(dependencies).map((name) => `node_modules/${name}/android/src/main`),
  ]
    .map((directory) => path.join(directory, 'AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

async function checkNativeProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  try {
    generateProjects(projectDirectory);
    checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
    console.log('The generated projects declare the expected permissions and privacy manifest');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeProjects();
