import { expect, test } from './support/fixtures';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('the dev panel shows a sign-in code', async ({ page, backend }) => {
  const email = backend.createEmail();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');

  await pressButton(page, 'Dev tools');

  await expect(page.getByRole('dialog')).toContainText(await backend.getAuthCode(email));
});

test('a test login receives a charge request from the dev panel', async ({ page }) => {
  await pressButton(page, /^Alex/);
  await page
    .getByRole('button', { name: /Harbour Studio/ })
    .first()
    .click();

  await pressButton(page, 'Dev tools');
  await pressButton(page, 'Request a charge to credit');

  await expect(page.getByRole('button', { name: /Approve £20.00\?/ })).toBeVisible();
});
