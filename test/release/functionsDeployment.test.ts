import { build } from 'esbuild';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import firebaseConfig from '@/firebase.json';
import functionsPackage from '@/functions/package.json';
import rootLockfile from '@/package-lock.json';
import { prepareFunctionsBuild } from '@/scripts/build/functionsBuild';
import { writeFunctionsLockfile } from '@/scripts/build/functionsLockfile';
import { resolveFromRoot } from '@/scripts/support/paths';
import { runCommand } from './support/runCommand';
import {
  copyInto,
  createTemporaryDirectory,
  linkFromWorkspace,
} from './support/temporaryDirectory';

const DEFAULT_MEMORY_MB = 256;

const sourceDirectory = resolveFromRoot(firebaseConfig.functions.source);
const deployedDirectory = createTemporaryDirectory();
let buildOutputs;

// Mirrors a deployment: the files that the CLI uploads, and only the declared dependencies.
beforeAll(async () => {
  const { metafile } = await build({ ...prepareFunctionsBuild('production'), metafile: true });
  buildOutputs = metafile.outputs;
  writeFunctionsLockfile();
  const uploadedNames = readdirSync(sourceDirectory).filter(
    (name) => !firebaseConfig.functions.ignore.includes(name)
  );
  copyInto(deployedDirectory, sourceDirectory, uploadedNames);
  for (const name of Object.keys(functionsPackage.dependencies)) {
    linkFromWorkspace(deployedDirectory, `node_modules/${name}`);
  }
});

function readDeployedJson(fileName) {
  return JSON.parse(readFileSync(path.join(deployedDirectory, fileName), 'utf8'));
}

function importInDeployment(specifiers) {
  const script = specifiers.map((specifier) => `import '${specifier}';`).join('\n');
  return runCommand('node', ['--input-type=module', '--eval', script], { cwd: deployedDirectory });
}

test('every built file loads', async () => {
  const specifiers = Object.keys(buildOutputs).map(
    (filePath) => `./${path.relative(sourceDirectory, filePath)}`
  );
  expect(specifiers).toContain(`./${functionsPackage.main}`);
  await expect(importInDeployment(specifiers)).resolves.toBe('');
});

test('every lazily imported package loads', async () => {
  const specifiers = Object.values(buildOutputs)
    .flatMap((output) => output.imports)
    .filter(({ external, kind }) => external && kind === 'dynamic-import')
    .map((dynamicImport) => dynamicImport.path);
  expect(specifiers).not.toEqual([]);
  await expect(importInDeployment(specifiers)).resolves.toBe('');
});

test('a workspace package that the functions do not declare is unavailable', async () => {
  await expect(importInDeployment(['react'])).rejects.toThrow('ERR_MODULE_NOT_FOUND');
});

test('the package has no script for Cloud Build to run', () => {
  expect(functionsPackage).not.toHaveProperty('scripts');
});

test('the deployed lockfile holds the versions that the workspace tests', () => {
  const listVersions = ({ packages }) =>
    Object.entries(packages)
      .filter(([directory]) => directory.startsWith('node_modules/'))
      .map(([directory, { version }]) => `${directory.split('node_modules/').at(-1)}@${version}`);
  const deployedVersions = listVersions(readDeployedJson('package-lock.json'));
  expect(deployedVersions).toContainEqual(expect.stringMatching(/^firebase-admin@/));
  expect(listVersions(rootLockfile)).toEqual(expect.arrayContaining(deployedVersions));
});

test.each(['rules', 'indexes'])('firebase.json deploys the Firestore %s', (key) => {
  expect(existsSync(resolveFromRoot(firebaseConfig.firestore[key]))).toBe(true);
});

describe('the manifest that the Firebase CLI reads', () => {
  let endpoints;

  beforeAll(async () => {
    await runCommand(resolveFromRoot('node_modules/.bin/firebase-functions'), [], {
      cwd: deployedDirectory,
      env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: 'manifest.json' },
    });
    endpoints = Object.values(readDeployedJson('manifest.json').endpoints);
  });

  test('lists the callables and the scheduled function', () => {
    expect(endpoints.map(({ entryPoint }) => entryPoint)).toEqual(
      expect.arrayContaining(['requestGuidance', 'submitPost', 'sweepExpiredData'])
    );
  });

  test('caps the instance count of every function', () => {
    expect(endpoints.filter(({ maxInstances }) => !maxInstances)).toEqual([]);
  });

  test('gives no function more than 1 GiB of memory', () => {
    const sizesMb = endpoints.map((endpoint) => endpoint.availableMemoryMb ?? DEFAULT_MEMORY_MB);
    expect(Math.max(...sizesMb)).toBeLessThanOrEqual(1024);
  });
});
