import expectedRanges from 'expo/bundledNativeModules.json';
import semver from 'semver';
import { packages } from '@/package-lock.json';
import { runCommand } from './support/runCommand';

const lockedPackages = Object.entries(packages).map(([directory, { version }]) => ({
  name: directory.split('node_modules/').at(-1),
  version,
}));

test('every package that the Expo SDK pins is in its range, transitive ones included', () => {
  const mismatches = lockedPackages.filter(
    ({ name, version }) =>
      name in expectedRanges && !semver.satisfies(version, expectedRanges[name])
  );
  expect(mismatches).toEqual([]);
});

test('every expo-* package has the major version of the SDK', () => {
  const sdkVersion = semver.major(packages['node_modules/expo'].version);
  const mismatches = lockedPackages.filter(
    ({ name, version }) => name.startsWith('expo-') && semver.major(version) !== sdkVersion
  );
  expect(mismatches).toEqual([]);
});

test('`npm ls` reports no problem', async () => {
  const { problems } = JSON.parse(
    await runCommand('npm', ['ls', '--all', '--include=dev', '--json'])
  );
  expect(problems).toBeUndefined();
});
