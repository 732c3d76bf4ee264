import { captureLoadingState, captureState } from '../support/captureScreen';
import { createActiveCustomer, LONG_NAMES, TYPICAL_NAMES } from '../support/data/activeCustomer';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openTab, setPhonePermissions, signIn } from '../support/steps/app';

test('the Settings tab', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, TYPICAL_NAMES);
  await signIn(page, customer);
  await setPhonePermissions(page, { push: 'granted' });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Charge requests' }).click();
  await captureState(page, 'settings', 'Alex Reid');

  await page.getByRole('button', { name: 'Remind me' }).click();
  await captureState(page, 'settings-lead-time', 'From 1 to 48 hours');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureState(page, 'settings-end', 'Delete account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureState(page, 'settings-sign-out', 'Sign out?');
});

test('Settings without a business', async ({ page, backend }) => {
  await signIn(page, await backend.createUser({ name: LONG_NAMES.customerName }));
  const stopFailing = await failRequests(page, 'GET /notification-prefs');
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureState(page, 'settings-error', 'Something went wrong');

  await stopFailing();
  const resumeRequests = await stallRequests(page, 'GET /notification-prefs');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureLoadingState(page, 'settings-loading');

  await resumeRequests();
  await setPhonePermissions(page, { push: 'denied' });
  await captureState(page, 'settings-push-denied', 'Confirmations');

  await goOffline(page);
  await captureState(page, 'settings-offline', 'Last updated');
});

test('the profile', async ({ page, customer }) => {
  await signIn(page, customer);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: customer.name }).click();
  await captureState(page, 'profile', 'With Passfold since');

  await page.getByRole('textbox', { name: 'Phone' }).fill('call me');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureState(page, 'profile-invalid', 'Enter a number like');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureState(page, 'profile-discard', 'Leave without saving?');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('07700 900123');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureState(page, 'profile-saved', 'Profile saved');
});
