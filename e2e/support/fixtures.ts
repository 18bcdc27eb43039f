import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { createInstance, type Namespace, type TFunction } from 'i18next';

import { el } from '../../src/i18n/el';
import { en } from '../../src/i18n/en';
import type { Language } from '../../src/i18n/language';
import { Network } from './network';
import { startTestServer, type Account, type TestServer } from './server';

export { expect } from '@playwright/test';

export interface AppOptions {
  language: Language;
}

interface OpenAppOptions {
  role?: 'client' | 'provider';
  /** Runs before the app loads, to stall requests or grant a permission. */
  beforeLoad?: (app: App) => Promise<void>;
}

export interface App {
  page: Page;
  network: Network;
}

type AllNamespaces = Namespace & ['common', ...(keyof typeof en)[]];

interface TestFixtures {
  server: TestServer;
  /** Opens the app at `path` on a phone of its own. A null account is signed out. */
  openApp(account: Account | null, path: string, options?: OpenAppOptions): Promise<App>;
  /** Translates `namespace:key` into the project's language. */
  t: TFunction<AllNamespaces>;
}

function createStoredSession(account: Account | null, role?: string): Record<string, string> {
  if (!account) return {};
  return {
    'timio.token': account.token,
    'timio.user': JSON.stringify(account.user),
    ...(role && { [`timio.account.${account.id}.role`]: role }),
  };
}

export const test = baseTest.extend<AppOptions & TestFixtures, { workerServer: TestServer }>({
  language: ['en', { option: true }],

  workerServer: [
    async ({ browserName: _browserName }, provide) => {
      const { server, stop } = await startTestServer();
      await provide(server);
      await stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: async ({ workerServer, language }, provide) => {
    await workerServer.reset(language);
    await provide(workerServer);
  },

  t: async ({ language }, provide) => {
    const i18n = createInstance();
    await i18n.init({
      resources: { el, en },
      lng: language,
      interpolation: { escapeValue: false },
    });
    await provide(i18n.getFixedT<AllNamespaces>(null, ['common']));
  },

  openApp: async ({ browser, baseURL, server, language }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, path, { role, beforeLoad } = {}) => {
      const url = new URL(path, baseURL);
      url.searchParams.set('apiPort', String(server.port));
      const localStorage = Object.entries(createStoredSession(account, role)).map(
        ([name, value]) => ({ name, value }),
      );
      const context = await browser.newContext({
        locale: language,
        storageState: { cookies: [], origins: [{ origin: url.origin, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => console.error(`Uncaught in the app: ${error.message}`));
      const app = { page, network: new Network(page, server.url) };
      await app.network.interceptSockets();
      await beforeLoad?.(app);
      await page.goto(url.href);
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
