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
