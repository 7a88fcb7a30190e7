const { TestEnvironment } = require('jest-environment-node');

let sqliteLoading;

// SQLite also logs each error that it throws, and the fault tests cause hundreds.
globalThis.sqlite3ApiConfig = { warn: () => undefined };

/** Adds `loadSqlite`. The package is an ES module, which Jest's own module loader cannot load. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.loadSqlite = () =>
      (sqliteLoading ??= import('@evolu/sqlite-wasm').then((module) => module.default()));
  }
};
