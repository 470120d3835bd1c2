import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Phone } from '../support/Phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const DOM_IDLE_MS = 150;
/** Bounds the wait on a screen with a looping animation. */
const DOM_IDLE_TIMEOUT_MS = 1_200;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: REGULAR_VIEWPORT, runsAxe: true },
  { name: 'dark', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, runsAxe: true },
  { name: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT, runsAxe: false },
] as const;

/**
 * Writes `screenshots/<variant>/<stateName>.png` for each variant, and leaves the page in the
 * first variant. A serious or critical axe violation fails the test without stopping it.
 */
export async function captureState({ page }: Phone, stateName: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: getScreenshotPath(variant.name, stateName) });
    if (!variant.runsAxe) continue;
    expect.soft(await findViolations(page), `axe: ${variant.name}/${stateName}`).toEqual([]);
  }
  await applyVariant(page, VARIANTS[0]);
}

/** Waits until `expectedText` is visible, then captures the state. */
export async function captureStateWithText(
  phone: Phone,
  stateName: string,
  expectedText: string,
): Promise<void> {
  await expect(phone.page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureState(phone, stateName);
}

export function getScreenshotPath(variantName: string, stateName: string): string {
  return path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`);
}

export async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await waitUntilDomIdle(page);
}

async function waitUntilDomIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      await new Promise(requestAnimationFrame);
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      do {
        await new Promise(requestAnimationFrame);
        // A CSS animation changes no attribute.
        const isAnimating = document
          .getAnimations()
          .some(({ playState }) => playState === 'running');
        if (isAnimating) lastChangeTime = performance.now();
      } while (performance.now() < Math.min(lastChangeTime + idleMs, deadline));
      observer.disconnect();
    },
    { idleMs: DOM_IDLE_MS, timeoutMs: DOM_IDLE_TIMEOUT_MS },
  );
}

/** Returns one description for each element with a serious or critical violation. */
async function findViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page, which a context made by `browser.newPage` rejects.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
