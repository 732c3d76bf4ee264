import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** The last variant is the one in which tests run. */
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'dark', width: 390, height: 844, shouldRunAxe: true },
  { colorScheme: 'light', width: 390, height: 844, shouldRunAxe: true },
];

const MAX_CAPTURE_COUNT = 6;
const HIDE_FAST_REFRESH_CSS = '.__expo_fast_refresh { display: none !important; }';

/**
 * Saves the screen as `screenshots/<name>-<scheme>-<size>.png` in light and dark at both sizes. A
 * serious or critical axe finding fails the test, which still captures its other screens.
 */
export async function captureScreen(page, name) {
  for (const { colorScheme, width, height, shouldRunAxe } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.evaluate(waitForNextPaint);
    await saveStableScreenshot(page, `screenshots/${name}-${colorScheme}-${width}x${height}.png`);
    if (shouldRunAxe) {
      expect.soft(await findAxeViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
    }
  }
}

/** Runs in the page. Media and resize listeners fire in one frame, and React renders for the next. */
function waitForNextPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Captures until two screenshots in a row are equal, because a resize takes several layout passes. */
async function saveStableScreenshot(page, path) {
  let previousScreenshot;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const screenshot = await page.screenshot({
      path,
      animations: 'disabled',
      style: HIDE_FAST_REFRESH_CSS,
    });
    if (previousScreenshot?.equals(screenshot)) {
      return;
    }
    previousScreenshot = screenshot;
  }
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Captures the screen once `text` is visible on it, scrolling to the text if needed. */
export async function captureState(page, name, text) {
  const element = page.getByText(text).filter({ visible: true }).last();
  // A refetch can replace the element while it is being scrolled to.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass({ timeout: 40_000 });
  await captureScreen(page, name);
}

/** Captures the screen once it shows its skeletons. */
export async function captureLoadingState(page, name) {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(page, name);
}
