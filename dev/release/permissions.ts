import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import expectedPermissions from './expectedPermissions.json';

const UNCOPIED_PATH_PATTERN = /^(\.git|android|ios|node_modules|output|server)$/;

function readAndroidPermissions(projectDirectory: string): string[] {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const elements = readFileSync(manifestPath, 'utf8').match(/<uses-permission [^>]*>/g) ?? [];
  return elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.replace(/.*android:name="([^"]+)".*/, '$1'))
    .sort();
}

function readIosPermissions(projectDirectory: string): string[] {
  const propertyList = readFileSync(path.join(projectDirectory, 'ios/Highbeam/Info.plist'), 'utf8');
  return (propertyList.match(/(?<=<key>)\w+UsageDescription/g) ?? []).sort();
}

/** Generates the native projects in a copy of the app, and compares the permissions they request. */
export function checkPermissions(projectDirectory: string): void {
  cpSync('.', projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !UNCOPIED_PATH_PATTERN.test(path.normalize(sourcePath)),
  });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], { cwd: projectDirectory, stdio: 'inherit' });

  assert.deepEqual(
    {
      android: readAndroidPermissions(projectDirectory),
      ios: readIosPermissions(projectDirectory),
    },
    expectedPermissions,
  );
}
