import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

/** The most script, gzipped, that a first screen may wait for. */
export const SCRIPT_BUDGET_BYTES = 530_000;
export const MAP_ENGINE = /web-engine-|maplibre-gl-worker/;
export const SIGN_IN_FIELD = 'input[inputmode=email]';
export const ANY_PIN = '[data-testid=map] button';

export async function gzippedSize(page: Page, addresses: readonly string[]): Promise<number> {
  const scripts = addresses.filter((address) => /\.m?js$/.test(address));
  const sizes = scripts.map(async (address) => {
    const response = await page.request.get(address);
    return gzipSync(await response.body()).length;
  });
  return (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
}

/** Opens the app, and gives the gzipped size of the script that came before `selector` showed. */
export async function scriptBefore(page: Page, selector: string): Promise<number> {
  // Noted inside the page, at the very moment, since the app goes on to fetch other screens.
  await page.addInitScript((wanted) => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector(wanted)) return;
      observer.disconnect();
      performance.mark('shown');
    });
    observer.observe(document, { childList: true, subtree: true });
  }, selector);
  // Pins must do without MapLibre, so it is held back for good.
  await page.route(MAP_ENGINE, () => undefined);
  await page.goto('/app/');
  await page.locator(selector).first().waitFor();
  const fetched = await page.evaluate(() => {
    const shownAt = performance.getEntriesByName('shown')[0]?.startTime ?? Infinity;
    return performance
      .getEntriesByType('resource')
      .filter(({ startTime }) => startTime < shownAt)
      .map(({ name }) => name);
  });
  return gzippedSize(page, fetched);
}
