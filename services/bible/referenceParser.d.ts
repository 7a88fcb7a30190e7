// The package documents this English-only CommonJS build but types only its ES modules.
declare module 'bible-passage-reference-parser/cjs/en_bcv_parser.js' {
  import type { bcv_parser as Parser } from 'bible-passage-reference-parser';

  export const bcv_parser: new () => Parser;
}
