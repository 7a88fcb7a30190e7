// Jest cannot load ES modules. The package's CommonJS build is the same parser with English built in.
jest.mock('bible-passage-reference-parser/esm/bcv_parser.js', () =>
  jest.requireActual('bible-passage-reference-parser/cjs/en_bcv_parser.js')
);
jest.mock('bible-passage-reference-parser/esm/lang/en.js', () => ({}));
