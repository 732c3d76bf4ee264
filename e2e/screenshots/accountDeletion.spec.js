import { captureLoadingState, captureState } from '../support/captureScreen';
import { createActiveCustomer, LONG_NAMES, TYPICAL_NAMES } from '../support/data/activeCustomer';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openDeletionPreview } from '../support/steps/account';

test('the preview and its confirmation', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, TYPICAL_NAMES);
  await openDeletionPreview(page, customer);
  await captureState(page, 'delete-account', 'This can’t be undone');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureState(page, 'delete-account-confirm', 'Delete your account?');

  await failRequests(page, 'DELETE /account');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await captureState(page, 'delete-account-failed', 'Something went wrong');
});

test('long names while offline', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, LONG_NAMES);
  await openDeletionPreview(page, customer);
  await page.getByText('This can’t be undone').waitFor();
  await goOffline(page);
  await captureState(page, 'delete-account-offline', 'Last updated');
});

test('an account with nothing to lose', async ({ page, customer }) => {
  const resumeRequests = await stallRequests(page, 'GET /account/deletion-preview');
  await openDeletionPreview(page, customer);
  await captureLoadingState(page, 'delete-account-loading');

  await resumeRequests();
  await captureState(page, 'delete-account-empty', 'This can’t be undone');
});
