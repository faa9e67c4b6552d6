import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'assets', 'plugins'];

/** Prebuilds a copy of the project, so that the working tree's android/ and ios/ are untouched. */
function prebuildProjectCopy(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo(outputDirectory, ['prebuild', '--no-install']);
}

async function checkNative(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'arcada-native-'));
  try {
    prebuildProjectCopy(outputDirectory);
    await checkAndroidProject(path.join(outputDirectory, 'android/app/src'));
    checkIosProject(path.join(outputDirectory, 'ios/Arcada'));
    console.log('The Android and iOS projects passed.');
    checkBundles(path.join(outputDirectory, 'bundles'));
    console.log('The Android and iOS bundles passed.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNative();
