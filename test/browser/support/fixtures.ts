import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { WEB_EXPORT_DIRECTORY } from '@/scripts/support/paths';
import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provide) => {
      const server = createServer(sirv(WEB_EXPORT_DIRECTORY, { etag: true })).listen(
        0,
        '127.0.0.1'
      );
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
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
