import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

export const MODULE_DIRECTORY = 'modules/tunnel/android/src/main';
export const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/java/app/wayfork/tunnel`;

export function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the distinct values of the first group of `pattern`, sorted. */
export function findNames(text, pattern) {
  const names = Array.from(text.matchAll(pattern), match => match[1]);
  return [...new Set(names)].sort();
}

export async function readManifest(directory) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, 'AndroidManifest.xml'),
  );
  return manifest;
}

export function getAndroidName(element) {
  return element.$['android:name'];
}
