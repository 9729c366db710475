import { test as baseTest, expect, type APIRequestContext, type Page } from '@playwright/test';

import type { Session } from '@/api/generated/types.gen';
import { SESSION_KEY } from '@/features/session/session-storage';

import { API_URL } from './addresses';

export { expect };

export interface AccountOptions {
  onboarded?: boolean;
  subscribed?: boolean;
  /** Adds a channel, a streak, saved prompts, guidelines and a take in every post status. */
  history?: boolean;
  topics?: string[];
  timezone?: string;
}

export interface TestAccount extends Session {
  /** Calls the server as this account. */
  api: APIRequestContext;
}

interface Fixtures {
  /** Creates an account, by default an onboarded subscriber, and signs the page in to it. */
  signIn(options?: AccountOptions): Promise<TestAccount>;
  /** Fails the test if the app logs a warning or an error. */
  consoleProblems: string[];
}

/** Chromium's own reports of a refused or offline request, which tests cause on purpose. */
const NETWORK_REPORT = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !NETWORK_REPORT.test(message.text())) problems.push(message.text());
      });
      // Metro's sockets would reload the page when a file changes during the run.
      await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  async signIn({ page, playwright, request }, use) {
    await use(async (options = {}) => {
      const response = await request.post(`${API_URL}/dev/seeding/accounts`, {
        data: options,
        failOnStatusCode: true,
      });
      const session: Session = await response.json();
      await writeLocalStorage(page, SESSION_KEY, JSON.stringify(session));
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${session.token}` },
      });
      return { ...session, api };
    });
  },
});

/** Opens a blank page of the preview's origin. Call `page.goto` afterwards. */
async function writeLocalStorage(page: Page, key: string, value: string): Promise<void> {
  await page.goto('/blank.html');
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
}

/** Changes dev settings by name in the open app. They survive a reload. */
export async function setDevSettings(page: Page, values: Record<string, unknown>): Promise<void> {
  await page.waitForFunction('globalThis.setDevSettings');
  await page.evaluate(`globalThis.setDevSettings(${JSON.stringify(values)})`);
}
