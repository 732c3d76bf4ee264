import { TEST_CARDS } from '../../dev/api/testCards';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openTab, signIn } from '../support/steps/app';
import { submitNewCard } from '../support/steps/checkout';

async function openChargeRequests(page, customer) {
  await signIn(page, customer);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Charge requests' }).click();
}

test('a request against credit', async ({ page, customer }) => {
  await customer.addCredit(4400);
  await customer.createChargeRequest({ reason: 'Grip socks and towel' });
  await signIn(page, customer);
  await page.getByRole('button', { name: 'Grip socks and towel' }).click();
  await page.getByText('£24.00 after').waitFor();
  await captureScreen(page, 'charge-request-credit');

  await page.getByRole('button', { name: 'Approve £20.00' }).click();
  await page.getByText('You have £24.00').waitFor();
  await captureScreen(page, 'charge-request-approved');
});

test('a request to a card', async ({ page, customer }) => {
  await customer.createChargeRequest({ method: 'card' });
  await signIn(page, customer);
  await page.getByRole('button', { name: 'Mat hire' }).click();
  await page.getByRole('button', { name: 'Add a card' }).click();
  await submitNewCard(page, TEST_CARDS.declined);
  await page.getByRole('button', { name: 'Approve £20.00' }).click();
  await page.getByText('Card declined').waitFor();
  await captureScreen(page, 'charge-request-card-declined');

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByText('You declined this request').waitFor();
  await captureScreen(page, 'charge-request-declined');
});

test('the list and past requests', async ({ page, business, customer }) => {
  await customer.addCredit(4400);
  const approved = await customer.createChargeRequest({ reason: 'Grip socks and towel' });
  await customer.http.post(`/charge-requests/${approved.id}/approve`, {});
  const declined = await customer.createChargeRequest({
    reason: 'Late cancellation fee for Reformer Pilates on Tuesday evening',
    method: 'card',
  });
  await customer.http.post(`/charge-requests/${declined.id}/decline`);
  const expired = await customer.createChargeRequest({
    reason: 'Smoothie',
    amount: business.createMoney(450),
  });
  await business.staff.post(`/staff/charge-requests/${expired.id}/expire`);
  await customer.createChargeRequest();
  await openChargeRequests(page, customer);
  await page.getByText('Past requests').waitFor();
  await captureScreen(page, 'charge-requests');

  const resumeReads = await stallRequests(page, 'GET /charge-requests/:id');
  await page.getByRole('button', { name: 'Smoothie' }).click();
  await captureScreen(page, 'charge-request-loading');

  await resumeReads();
  await page.getByText('This request has expired').waitFor();
  await captureScreen(page, 'charge-request-expired');
});

test('a list that fails to load, then is empty', async ({ page, customer }) => {
  const stopFailing = await failRequests(page, 'GET /charge-requests');
  await openChargeRequests(page, customer);
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'charge-requests-error');

  await stopFailing();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No charge requests').waitFor();
  await captureScreen(page, 'charge-requests-empty');
});

test('too little credit, with long names in a zero-decimal currency', async ({ page, backend }) => {
  const business = await backend.createBusiness({
    name: 'Shimokitazawa Racquet and Wellbeing Club',
    timezone: 'Asia/Tokyo',
    currency: 'JPY',
  });
  const customer = await business.createCustomer();
  await customer.addCredit(1050);
  await customer.createChargeRequest({
    amount: business.createMoney(1280000),
    reason: 'Annual locker rental, racquet restringing and tournament entry',
  });
  await signIn(page, customer);
  await page.getByRole('button', { name: 'Annual locker rental' }).click();
  await page.getByText('Not enough credit').waitFor();
  await captureScreen(page, 'charge-request-short-credit');

  await goOffline(page);
  await page.getByText('Answering needs a connection').waitFor();
  await captureScreen(page, 'charge-request-offline');
});
