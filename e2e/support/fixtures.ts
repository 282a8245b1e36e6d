import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/settings';
import { signIn } from './gestures';
import { type ServerHost, startServerHost } from './serverHost';
import { startTestServer, type TestServer } from './testServer';

/** A Monday morning in the tests' time zone. */
const START_TIME = '2027-01-11T09:00:00.000Z';

interface DeviceOptions {
  /** Signs in through the form. Without it the device stays on Sign-in. */
  user?: { email: string; password: string };
  settings?: Partial<DevSettings>;
  viewport?: { width: number; height: number };
}

interface Fixtures {
  server: TestServer;
  /** Each call is a separate phone, with its own storage and a clock that agrees with the server's. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures, { serverTimeZone: string; serverHost: ServerHost }>({
  // The seed dates its tasks in the server's zone, which must be the devices' zone.
  serverTimeZone: ['Europe/London', { scope: 'worker' }],

  serverHost: [
    async ({ serverTimeZone }, provide) => {
      const host = await startServerHost(serverTimeZone);
      await provide(host);
      host.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ serverHost }, provide) => {
    const server = await startTestServer(serverHost, START_TIME);
    await provide(server);
    await server.stop();
  },

  openDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async ({ user, settings, viewport } = {}) => {
      const devSettings = JSON.stringify({ apiUrl: server.url, isDevMenuVisible: false, ...settings });
      const context = await browser.newContext({
        ...(viewport && { viewport }),
        baseURL: server.previewUrl,
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: {
          cookies: [],
          origins: [
            { origin: server.previewUrl, localStorage: [{ name: 'daymark-dev-settings', value: devSettings }] },
          ],
        },
      });
      contexts.push(context);
      await context.clock.install({ time: server.getNow() });
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await page.goto('/');
      if (user) await signIn(page, user);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
