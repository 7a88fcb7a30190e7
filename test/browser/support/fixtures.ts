import { test as base, expect } from '@playwright/test';
import { serveWebExport } from '@/scripts/support/serveWebExport';
import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provide) => {
      const server = await serveWebExport();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Returns a fresh installation that has not been launched. Each one is a separate user. */
  installApp: async ({ browser, appUrl }, provide) => {
    const apps = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      const app = new AppDriver(await context.newPage(), appUrl);
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.page.context().close()));
    expect(apps.flatMap((app) => app.uncaughtErrors)).toEqual([]);
  },

  /** An installation that has accepted the disclaimers and shows the Confess tab. */
  app: async ({ installApp }, provide) => {
    const app = await installApp();
    await app.launchAndAccept();
    await provide(app);
  },
});
