import { AndroidConfig, XML } from 'expo/config-plugins';
import plist from '@expo/plist';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@/scripts/support/paths';
import { runCommand } from './runCommand';
import { copyInto, linkFromWorkspace } from './temporaryDirectory';

export const PREBUILD_TIMEOUT_MS = 300_000;

const PREBUILD_INPUTS = ['app.config.ts', 'assets/images', 'config', 'package.json'];

export function writeGoogleServicesFiles(directory) {
  writeFileSync(path.join(directory, 'google-services.json'), '{}');
  writeFileSync(path.join(directory, 'GoogleService-Info.plist'), plist.build({}));
}

/** Runs `expo prebuild` on a copy of the project in `directory`, and returns readers for it. */
export async function generateNativeProject(directory, env) {
  copyInto(directory, ROOT_DIRECTORY, PREBUILD_INPUTS);
  linkFromWorkspace(directory, 'node_modules');
  await runCommand('npx', ['expo', 'prebuild', '--no-install'], { cwd: directory, env });

  const readText = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
  const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
  const androidManifest = await readXml('android/app/src/main/AndroidManifest.xml');
  return {
    readText,
    readXml,
    readPlist: (filePath) => plist.parse(readText(filePath)),
    androidManifest: androidManifest.manifest,
    androidApplication: AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
  };
}
