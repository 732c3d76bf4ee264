import { expect, test } from './support/fixtures';
import { openTab, setPhonePermissions, signIn } from './support/steps/app';

test.beforeEach(async ({ page, customer }) => {
  await signIn(page, customer);
  await openTab(page, 'Settings');
});

test('notification toggles are saved on the server', async ({ page, customer }) => {
  await page.getByRole('switch', { name: 'Changes' }).click();
  await page.getByRole('switch', { name: 'Waitlist' }).click();

  await expect
    .poll(() => customer.http.get('/notification-prefs'))
    .toMatchObject({ confirmations: true, changes: false, waitlist: false });
});

test('the reminder lead time is saved on the server', async ({ page, customer }) => {
  await page.getByRole('button', { name: 'Remind me' }).click();

  await page.getByRole('radio', { name: '24 h' }).click();
  await page.getByRole('button', { name: 'One hour more' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('25 hours before')).toBeVisible();
  expect(await customer.http.get('/notification-prefs')).toMatchObject({ reminderLeadHours: 25 });
});

test('the push notice goes once the phone allows notifications', async ({ page }) => {
  await setPhonePermissions(page, { push: 'denied' });
  await expect(page.getByText('Push notifications are off')).toBeVisible();

  await setPhonePermissions(page, { push: 'granted' });

  await expect(page.getByText('Push notifications are off')).toBeHidden();
});

test('a saved profile shows in Settings', async ({ page }) => {
  await page.getByRole('button', { name: 'Maya Okafor' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Reid');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Maya Reid' })).toBeVisible();
});

test('signing out revokes the token', async ({ page, customer }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect
    .poll(() => customer.http.get('/account').catch((error) => error.code))
    .toBe('unauthenticated');
});
