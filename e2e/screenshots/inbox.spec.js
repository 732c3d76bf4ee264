import { captureLoadingState, captureState } from '../support/captureScreen';
import { createActiveCustomer, LONG_NAMES, TYPICAL_NAMES } from '../support/data/activeCustomer';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { signIn } from '../support/steps/app';

async function openInbox(page, customer) {
  await signIn(page, customer);
  await page.getByRole('button', { name: 'Inbox' }).click();
}

test('a full inbox', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, TYPICAL_NAMES);
  await customer.http.post('/notifications/read');
  await customer.createChargeRequest({ reason: 'Mat hire' });
  await openInbox(page, customer);
  await captureState(page, 'inbox', 'Mat hire');
});

test('long names while offline', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, LONG_NAMES);
  await openInbox(page, customer);
  await page.getByText('New', { exact: true }).first().waitFor();
  await goOffline(page);
  await captureState(page, 'inbox-offline', 'Last updated');
});

test('an inbox without content', async ({ page, customer }) => {
  const stopFailing = await failRequests(page, 'GET /notifications');
  await openInbox(page, customer);
  await captureState(page, 'inbox-error', 'Something went wrong');

  await stopFailing();
  const resumeRequests = await stallRequests(page, 'GET /notifications');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureLoadingState(page, 'inbox-loading');

  await resumeRequests();
  await captureState(page, 'inbox-empty', 'No messages yet');
});
