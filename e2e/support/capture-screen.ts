import type { Page } from '@playwright/test';

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const ANIMATION_WAIT_MS = 500;

/** Saves the current screen to screenshots/ at each phone size, in light and dark. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    // An open sheet moves to its new position.
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: `screenshots/${name}-${width}-${colorScheme}.png` });
    }
  }
}
