const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.build/'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '@swc/jest' },
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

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
      testMatch: ['<rootDir>/test/(rules|functions)/**/*.test.ts'],
    },
  ],
};
