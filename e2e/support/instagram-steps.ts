import { expect, type Page } from '@playwright/test';

/** From Channels, opens the simulator's consent popup. */
export async function openConsentPage(page: Page): Promise<Page> {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^(Connect|Reconnect)$/ }).click();
  const popup = await popupPromise;
  await expect(popup.getByRole('button', { name: 'Allow', exact: true })).toBeVisible();
  return popup;
}

/** Presses the button named `name`. The app closes the popup as soon as it has the answer. */
export async function answerConsent(popup: Page, name: string): Promise<void> {
  const closing = popup.waitForEvent('close');
  await popup.getByRole('button', { name, exact: true }).dispatchEvent('click');
  await closing;
}
