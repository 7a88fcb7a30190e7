import { readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { lightTheme } from '@/context/theme/tokens';
import { resolveFromRoot } from '@/scripts/support/paths';
import { RELEASE_ENVIRONMENT } from './support/releaseEnvironment';
import { runCommand } from './support/runCommand';
import { createTemporaryDirectory } from './support/temporaryDirectory';

const BUILD_TIMEOUT_MS = 900_000;
const TOOLING_PATH = /^\/(dev|test|scripts|functions|config)\/|\.test\.tsx?$/;
const LANGUAGE_PATH = /\/(locales?|langs?|i18n)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const HERMESC_DIRECTORY = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
}[`${process.platform}-${process.arch}`];

const exportDirectory = createTemporaryDirectory();
const readExportedText = (filePath) => readFileSync(path.join(exportDirectory, filePath), 'utf8');
const readExportedJson = (filePath) => JSON.parse(readExportedText(filePath));

beforeAll(async () => {
  const args = [
    ...['--platform=ios', '--platform=android', `--output-dir=${exportDirectory}`],
    // A bytecode build is not minified either. Its compilation is a separate test.
    ...['--no-bytecode', '--no-minify', '--source-maps', '--dump-assetmap'],
    `--max-workers=${availableParallelism()}`,
  ];
  await runCommand('npx', ['expo', 'export', ...args], { env: RELEASE_ENVIRONMENT });
}, BUILD_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath;
  let modulePaths;
  const findModules = (pattern) => modulePaths.filter((modulePath) => pattern.test(modulePath));

  beforeAll(() => {
    bundlePath = readExportedJson('metadata.json').fileMetadata[platform].bundle;
    modulePaths = readExportedJson(`${bundlePath}.map`).sources;
  });

  test('holds the production entry and the device adapters', () => {
    expect(modulePaths).toEqual(expect.arrayContaining(['/index.ts', '/device/databaseDriver.ts']));
  });

  test('holds no development, test, build or server module', () => {
    expect(findModules(TOOLING_PATH)).toEqual([]);
  });

  test('holds no browser or server package', () => {
    const packagePath = /\/(react-dom|react-native-web|@evolu|firebase-admin|firebase-functions)\//;
    expect(findModules(packagePath)).toEqual([]);
  });

  // With two copies, Auth registers with one and the app looks for it in the other.
  test('holds one copy of the Firebase app registry', () => {
    expect(findModules(/\/@firebase\/app\//)).toHaveLength(1);
  });

  test('holds the React Native build of Firebase Auth', () => {
    expect(modulePaths).toContain('/node_modules/@firebase/auth/dist/rn/index.js');
  });

  test('holds only English language files', () => {
    const unusedFiles = findModules(LANGUAGE_PATH).filter(
      (modulePath) => path.parse(modulePath).name !== 'en'
    );
    expect(unusedFiles).toEqual([]);
  });

  const testWithHermesc = HERMESC_DIRECTORY ? test : test.skip;
  testWithHermesc(
    'compiles to Hermes bytecode',
    async () => {
      const hermesc = resolveFromRoot(
        'node_modules/hermes-compiler/hermesc',
        HERMESC_DIRECTORY,
        'hermesc'
      );
      const bytecodePath = path.join(exportDirectory, `${platform}.hbc`);
      await runCommand(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
        cwd: exportDirectory,
      });
      expect(statSync(bytecodePath).size).toBeGreaterThan(0);
    },
    BUILD_TIMEOUT_MS
  );
});

describe('the assets', () => {
  const listAssets = () => Object.values(readExportedJson('assetmap.json'));

  test('include only the theme’s fonts and one icon font', () => {
    const themeFonts = Object.values(lightTheme.typography).map(({ fontFamily }) => fontFamily);
    const fonts = listAssets().filter(({ type }) => ['ttf', 'otf'].includes(type));
    expect(new Set(fonts.map(({ name }) => name))).toEqual(new Set([...themeFonts, 'Ionicons']));
  });

  test('come only from assets/ and libraries', () => {
    const rootDirectories = listAssets().map(
      ({ fileSystemLocation }) =>
        path.relative(resolveFromRoot(), fileSystemLocation).split(path.sep)[0]
    );
    expect(new Set(rootDirectories)).toEqual(new Set(['assets', 'node_modules']));
  });
});
