import { captureLoadingState, captureState } from '../support/captureScreen';
import { createActiveCustomer, LONG_NAMES, TYPICAL_NAMES } from '../support/data/activeCustomer';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { signIn } from '../support/steps/app';
import { openBusinessPicker, searchBusinesses } from '../support/steps/businesses';

test('linked businesses', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, TYPICAL_NAMES);
  const spa = await backend.createBusiness({ name: 'Linden Spa', town: 'Bath' });
  await spa.createCustomer({ name: customer.name, email: customer.email });
  await signIn(page, customer);
  await captureState(page, 'picker', 'Next 7 days');

  await page.getByRole('button', { name: 'Remove a place' }).click();
  await page.getByRole('radio', { name: 'Linden Spa' }).click();
  await captureState(page, 'picker-remove', 'Your wallet there is kept');

  await page.getByRole('radio', { name: 'Harbour Studio' }).click();
  await captureState(page, 'picker-remove-blocked', 'You still have plans here');

  await page.getByRole('button', { name: 'Not now' }).click();
  await goOffline(page);
  await captureState(page, 'picker-offline', 'Last updated');
});

test('an active business with long names', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, LONG_NAMES);
  await signIn(page, customer);
  await openBusinessPicker(page);
  await captureState(page, 'picker-long-names', 'Next 7 days');
});

test('search', async ({ page, backend }) => {
  await signIn(page, await backend.createUser());
  await captureState(page, 'picker-empty', 'No places yet');

  for (const name of ['Minster Yoga', 'Ouse Rowing Club', 'The Shambles Bathhouse and Day Spa']) {
    await backend.createBusiness({ name, town: 'York' });
  }
  const resumeRequests = await stallRequests(page, 'GET /businesses');
  await searchBusinesses(page, 'York');
  await captureLoadingState(page, 'picker-loading');

  await resumeRequests();
  await page.getByText('Minster Yoga').first().waitFor();
  await captureState(page, 'picker-search', 'Your places');

  await searchBusinesses(page, 'Atlantis');
  await captureState(page, 'picker-search-empty', 'No places found');

  await failRequests(page, 'GET /businesses');
  await searchBusinesses(page, 'Bath');
  await captureState(page, 'picker-error', 'Something went wrong');
});
