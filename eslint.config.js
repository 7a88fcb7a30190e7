const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];
const VIEW_LAYERS = ['app', 'components'];
const STATE_LAYERS = ['hooks', 'context', 'redux'];
const REACT_LAYERS = [...VIEW_LAYERS, ...STATE_LAYERS];
const CLIENT_LAYERS = [...REACT_LAYERS, 'services', 'device', 'firebase'];
const TOOLING = ['dev', 'test', 'scripts'];
const PRODUCT = [
  ...CLIENT_LAYERS,
  'core',
  'assets',
  'functions',
  'config',
  'App.tsx',
  'index.ts',
  'app.config.ts',
];

const STORAGE_PACKAGES =
  '^(firebase|@firebase|drizzle-orm|expo-sqlite|@react-native-async-storage)';
const REACT_PACKAGES = '^(react|react-native|react-redux|@tanstack/react-query)$';

const toGlobs = (directories) => directories.map((directory) => `${directory}/**`);

function restrictPackages(directories, regex, message) {
  return {
    files: toGlobs(directories),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const layerZones = [
  { target: PRODUCT, from: TOOLING, message: 'Product source must build without the tooling.' },
  {
    target: 'core',
    from: [...CLIENT_LAYERS, 'functions', 'assets'],
    message: 'core/ imports no other layer.',
  },
  {
    target: [...REACT_LAYERS, 'services', 'firebase', 'App.tsx'],
    from: 'device',
    message: 'Only an entry point imports device/.',
  },
  { target: REACT_LAYERS, from: 'firebase', message: 'Reach Firebase through a service.' },
  {
    target: ['services', 'device', 'firebase'],
    from: REACT_LAYERS,
    message: 'Dependencies point from screen to hook to service.',
  },
  {
    target: 'functions',
    from: CLIENT_LAYERS,
    message: 'The server shares only core/ and assets/.',
  },
  { target: CLIENT_LAYERS, from: 'functions', message: 'The app shares only core/ and assets/.' },
];

module.exports = defineConfig([
  globalIgnores(['.build', '**/.expo', '**/lib', 'dev/public', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc performs these checks, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/zod$/]',
          message:
            'This adds every Zod 4 locale to the bundle. Use zod/v3 and standardSchemaResolver.',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  {
    // A logged value or error message can contain journal text.
    files: toGlobs([...CLIENT_LAYERS, 'core', 'functions']),
    rules: { 'no-console': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictPackages(REACT_LAYERS, STORAGE_PACKAGES, 'Reach storage through a service.'),
  restrictPackages(['services', 'core', 'firebase'], REACT_PACKAGES, 'This layer has no React.'),
]);
