import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Goes from Welcome to the code screen, and returns the code from the development inbox. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  const response = await page.request.get(`${API_URL}/dev/sign-in/last-email`, {
    params: { to: email.trim() },
  });
  return (await response.json()).code;
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Gives the page a passkey provider that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
