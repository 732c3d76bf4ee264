import { openTab, signIn } from './app';

/** Signs `customer` in and opens their upcoming booking of `session`. */
export async function openBookingDetail(page, customer, session) {
  await signIn(page, customer);
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: session.title }).click();
  await page.getByRole('button', { name: 'Add to calendar' }).waitFor();
}

/** Signs `customer` in and opens one of the Wallet's tabs. */
export async function openWallet(page, customer, tabName = 'Packs') {
  await signIn(page, customer);
  await openTab(page, 'Wallet');
  await openTab(page, tabName);
}

/** Moves the server's clock to ten minutes before the start of `session`. */
export async function advanceToCheckinWindow(backend, session) {
  const { now } = await backend.devApi.getClock();
  const minutesUntilStart = Math.round((Date.parse(session.startsAt) - Date.parse(now)) / 60_000);
  await backend.advanceClock({ minutes: minutesUntilStart - 10 });
}

/** Draws a row of loops on the signature pad. */
export async function drawSignature(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 105 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let angle = 0; angle < 26; angle += 0.6) {
    await page.mouse.move(
      x + 40 + 7 * angle + 16 * Math.sin(angle),
      y + 70 + (35 - angle) * Math.cos(angle),
    );
  }
  await page.mouse.up();
}
