import { captureScreen } from './captureScreen';

/** Captures the screen once `text` is visible on it, scrolling to the text if needed. */
export async function captureState(page, name, text) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Captures the screen once it shows its skeletons. */
export async function captureLoadingState(page, name) {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(page, name);
}
