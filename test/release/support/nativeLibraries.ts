import { XML } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { packages } from '@/package-lock.json';
import { resolveFromRoot } from '@/scripts/support/paths';
import { runCommand } from './runCommand';

/** Returns the contents of `relativePath` in each production dependency that has that file. */
export function readLibraryFiles(relativePath) {
  return Object.entries(packages)
    .filter(([directory, { dev }]) => directory.startsWith('node_modules/') && !dev)
    .map(([directory]) => resolveFromRoot(directory, relativePath))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'));
}

/** Applies Gradle's merge to the npm packages' manifests. Maven dependencies are not visible. */
export async function listMergedPermissions(appManifest) {
  const libraryDocuments = await Promise.all(
    readLibraryFiles('android/src/main/AndroidManifest.xml').map(XML.parseXMLAsync)
  );
  const declarations = [appManifest, ...libraryDocuments.map(({ manifest }) => manifest)]
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));

  const names = new Set(declarations.map(({ name }) => name));
  for (const { name, isRemoved } of declarations) {
    if (isRemoved) names.delete(name);
  }
  return [...names].sort();
}

export async function listLinkedLibraries(platform, env) {
  const output = await runCommand(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--platform', platform, '--json'],
    { env }
  );
  return Object.keys(JSON.parse(output).dependencies);
}
