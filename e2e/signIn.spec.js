import { expect, test } from './support/fixtures';
import { openApp } from './support/steps/app';
import { enterAuthCode, submitEmail } from './support/steps/auth';

test('acceptance check 1: a new email signs in by code and sees "No places yet"', async ({
  page,
  backend,
}) => {
  const email = backend.createEmail();

  await openApp(page);
  await submitEmail(page, email);
  await enterAuthCode(page, await backend.getAuthCode(email));

  await expect(page.getByText('No places yet')).toBeVisible();
});

test('a customer of one business goes straight to Home', async ({ page, backend, business }) => {
  const email = backend.createEmail();
  await business.staff.post('/staff/customers', { email, name: 'Maya Okafor' });

  await openApp(page);
  await submitEmail(page, ` ${email.toUpperCase()} `);
  await enterAuthCode(page, await backend.getAuthCode(email));

  await expect(page.getByRole('button', { name: 'Northside Studio, switch place' })).toBeVisible();
});

test('the right code can be typed straight after a wrong one', async ({ page, backend }) => {
  const email = backend.createEmail();
  await openApp(page);
  await submitEmail(page, email);
  const code = await backend.getAuthCode(email);
  await enterAuthCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code didn’t work')).toBeVisible();

  await page.keyboard.type(code);

  await expect(page.getByText('No places yet')).toBeVisible();
});
