import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Both are used by the app lock. */
const RELEASE_PERMISSIONS = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const KEYBOARD_CONFIG_CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

function listLibraryManifestPaths(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Prebuild merges no manifests, so this applies Gradle's order: libraries, main, `buildType`. */
async function mergePermissions(sourceDirectory: string, buildType: string): Promise<string[]> {
  const appManifestPaths = ['main', buildType].map((sourceSet) =>
    path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'),
  );
  const permissions = new Set<string>();
  for (const manifestPath of [...listLibraryManifestPaths(), ...appManifestPaths]) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function checkBackupExclusion(mainDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readFileSync(path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'), 'utf8');
  for (const section of ['cloud-backup', 'device-transfer']) {
    for (const domain of BACKUP_DOMAINS) {
      const exclusion = `<exclude domain="${domain}" path="\\." />`;
      assert.match(rules, new RegExp(`<${section}>.*${exclusion}.*</${section}>`, 's'));
    }
  }
}

async function checkConfigChanges(mainDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges']?.split('|');
  for (const name of KEYBOARD_CONFIG_CHANGES) {
    assert.ok(configChanges?.includes(name), `android:configChanges lacks ${name}`);
  }
}

export async function checkAndroidProject(sourceDirectory: string): Promise<void> {
  await checkBackupExclusion(path.join(sourceDirectory, 'main'));
  await checkConfigChanges(path.join(sourceDirectory, 'main'));
  assert.deepEqual(await mergePermissions(sourceDirectory, 'release'), RELEASE_PERMISSIONS);
  assert.ok(
    (await mergePermissions(sourceDirectory, 'debug')).includes('android.permission.INTERNET'),
    'buildType debug lacks the INTERNET permission, so it cannot reach Metro',
  );
  const activityPath = path.join(sourceDirectory, 'main/java/app/arcada/mobile/MainActivity.kt');
  assert.match(readFileSync(activityPath, 'utf8'), /setRecentsScreenshotEnabled\(false\)/);
}
