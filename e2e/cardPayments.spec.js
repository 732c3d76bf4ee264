import { TEST_CARDS } from '../dev/api/testCards';

import { expect, test } from './support/fixtures';
import { stallRequests } from './support/network';
import { openApp } from './support/steps/app';
import {
  getChallengeButton,
  payWithNewCard,
  pressPay,
  signInToCheckout,
  submitNewCard,
} from './support/steps/checkout';

/** Returns the amounts that the gateway took for the customer's only order. */
async function listChargedAmounts(backend, customer) {
  const { items: orders } = await customer.http.get('/orders');
  const intents = await backend.devApi.listGatewayIntents(orders[0].id);
  return intents.filter(({ status }) => status === 'succeeded').map(({ amount }) => amount);
}

test.beforeEach(async ({ page, business, customer }) => {
  await signInToCheckout(page, customer, await business.createSession());
});

test.describe('a declined card', () => {
  test('shows the provider’s reason', async ({ page }) => {
    await payWithNewCard(page, TEST_CARDS.declined);

    await expect(page.getByText('Card declined: insufficient funds')).toBeVisible();
  });

  test('keeps the hold for a second card, which is charged once', async ({
    page,
    backend,
    customer,
  }) => {
    await payWithNewCard(page, TEST_CARDS.declined);

    await page.getByRole('button', { name: 'Try another card' }).click();
    await submitNewCard(page, TEST_CARDS.approved);
    await pressPay(page);

    await expect(page.getByText('You’re in')).toBeVisible();
    expect(await listChargedAmounts(backend, customer)).toEqual([1500]);
  });
});

test.describe('3-D Secure', () => {
  test.beforeEach(({ page }) => payWithNewCard(page, TEST_CARDS.challenged));

  test('confirms the booking when the bank approves', async ({ page }) => {
    await getChallengeButton(page, 'Approve').click();

    await expect(page.getByText('You’re in')).toBeVisible();
  });

  test('shows the reason when it fails', async ({ page }) => {
    await getChallengeButton(page, 'Fail').click();

    await expect(page.getByText('Card declined: card verification failed')).toBeVisible();
  });

  test('charges once when it is closed and then passed', async ({ page, backend, customer }) => {
    await page.getByRole('button', { name: 'Close verification' }).click();

    await pressPay(page);
    await getChallengeButton(page, 'Approve').click();

    await expect(page.getByText('You’re in')).toBeVisible();
    expect(await listChargedAmounts(backend, customer)).toEqual([1500]);
  });
});

test.describe('a gateway timeout', () => {
  test('is checked until the booking is confirmed, with one charge', async ({
    page,
    backend,
    customer,
  }) => {
    const resumeOrderReads = await stallRequests(page, 'GET /orders/:id');
    await payWithNewCard(page, TEST_CARDS.timedOut);
    await page.getByText('We’re checking your payment').waitFor();

    await resumeOrderReads();

    await expect(page.getByText('You’re in')).toBeVisible();
    expect(await listChargedAmounts(backend, customer)).toEqual([1500]);
  });

  test('is followed to its result after a restart', async ({ page }) => {
    await stallRequests(page, 'GET /orders/:id');
    await payWithNewCard(page, TEST_CARDS.timedOut);
    await page.getByText('We’re checking your payment').waitFor();

    await page.goto('about:blank');
    await page.unrouteAll();
    await openApp(page);

    await expect(page.getByText('You’re in')).toBeVisible();
  });
});
