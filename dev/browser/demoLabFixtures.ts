import type { Page } from '@playwright/test';
import type { TestLab } from '@tankside/domain/testing';

import { createDemoLab } from '../demoLab';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../serverTesting';
import { test as appTest } from './fixtures';
import { fillField, pressButton } from './userActions';

type UserName = 'admin' | 'manager' | 'member' | 'otherMember';

interface DemoLabFixtures {
  /** The demo lab. Commands that run on it before `openLab` are in the server's data. */
  demoLab: TestLab;
  /** Starts a real server that stops when the test ends. */
  startServer: typeof startTestServer;
  /** Starts a real server with `lab` (the demo lab by default), and signs in to it. */
  openLab: (userName?: UserName, lab?: TestLab) => Promise<TestServer>;
}

export async function submitSignIn(page: Page, serverUrl: string, email: string): Promise<void> {
  await fillField(page, 'Server address', serverUrl);
  await fillField(page, 'Email', email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Connect');
}

/** Signs in from the mode choice, and waits for the first sync. */
export async function signIn(page: Page, serverUrl: string, email: string): Promise<void> {
  await page.getByRole('radio', { name: 'Connect to lab server' }).click();
  await submitSignIn(page, serverUrl, email);
  await page.getByRole('tab', { name: 'Facility' }).waitFor({ timeout: 60_000 });
}

export const test = appTest.extend<DemoLabFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  demoLab: async ({}, provide) => {
    await provide(createDemoLab());
  },

  startServer: async ({ page }, provide) => {
    const servers: TestServer[] = [];
    await provide(async (lab, options) => {
      const server = await startTestServer(lab, options);
      servers.push(server);
      return server;
    });
    // Leaving the page first keeps its sync loop from reporting the stopped server.
    await page.goto('about:blank');
    await Promise.all(servers.map((server) => server.stop()));
  },

  openLab: async ({ page, openApp, startServer, demoLab }, provide) => {
    await provide(async (userName = 'manager', lab = demoLab) => {
      const [server] = await Promise.all([startServer(lab), openApp()]);
      await signIn(page, server.url, lab[userName].email);
      return server;
    });
  },
});

export { expect } from './fixtures';
