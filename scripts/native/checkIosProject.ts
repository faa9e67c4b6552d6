import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/settings/settings';

export function checkIosProject(sourceDirectory: string): void {
  const readSource = (name: string): string =>
    readFileSync(path.join(sourceDirectory, name), 'utf8');
  const infoPlist = readSource('Info.plist');

  assert.match(readSource('AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  // This key would expose the document directory to the Files app and to a connected computer.
  assert.doesNotMatch(infoPlist, /UIFileSharingEnabled/);
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ['NSFaceIDUsageDescription']);
  for (const language of LANGUAGES) {
    assert.match(
      readSource(`Supporting/${language}.lproj/InfoPlist.strings`),
      /NSFaceIDUsageDescription/,
    );
  }
}
