import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';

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
