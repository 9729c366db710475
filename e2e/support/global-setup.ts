import { expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './addresses';

/** Waits for the API and builds the bundle, so that neither counts against the first test. */
export default async function prepareServers(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1] ?? '';
  const bundle = await fetch(new URL(bundlePath, PREVIEW_URL));
  const bundleText = await bundle.text();
  if (!bundle.ok) throw new Error(`The bundle failed: ${bundleText.slice(0, 2000)}`);
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 60_000 });
}
