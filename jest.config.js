const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.build/'];

const nodeProject = {
  testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
  transform: { '\\.tsx?$': '@swc/jest' },
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

// Runs test/phone/ with the platform's module resolution and jest-expo's native module mocks.
const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  transform: {
    '\\.[jt]sx?$': [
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
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
