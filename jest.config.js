const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.build/'];

const nodeProject = {
  testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
  transform: { '\\.tsx?$': '@swc/jest' },
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

// For React Native these packages resolve to ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

// Runs test/phone/ with the platform's module resolution and jest-expo's native module mocks.
const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  testEnvironment: nodeProject.testEnvironment,
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  transform: {
    // These need only their ES modules converted, which SWC does many times as fast as Babel.
    '/node_modules/(@?firebase|@react-navigation|@reduxjs|@shopify|immer|react-redux)/.+\\.m?js$':
      '@swc/jest',
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(rules|functions|phone|release)/'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpServerTest.ts'],
      testMatch: ['<rootDir>/test/(rules|functions)/**/*.test.ts'],
    },
    { ...nodeProject, displayName: 'release', testMatch: ['<rootDir>/test/release/**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
