import { TEST_CARDS } from '../../dev/api/testCards';
import { captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { stallRequests } from '../support/network';
import { openTab, signIn } from '../support/steps/app';
import {
  getChallengeButton,
  payWithNewCard,
  pressPay,
  signInToCheckout,
  submitNewCard,
} from '../support/steps/checkout';

test('the card picker, a new card and a decline', async ({ page, business, customer }) => {
  await customer.book(await business.createSession({ title: 'Hot Yoga' }), { saveCard: true });
  await signInToCheckout(
    page,
    customer,
    await business.createSession({ startsAt: business.getTime('20:00') }),
  );
  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreen(page, 'card-picker');

  await page.getByRole('button', { name: 'Add a new card' }).click();
  await captureScreen(page, 'card-new');

  await page.getByLabel('Card number').fill('5555555555554445');
  await page.getByLabel('Expiry date').fill('0121');
  await page.getByRole('button', { name: 'Use this card' }).click();
  await page.getByText('Check the code').waitFor();
  await captureScreen(page, 'card-new-invalid');

  await submitNewCard(page, TEST_CARDS.declined);
  await pressPay(page);
  await page.getByText('Card declined').waitFor();
  await captureScreen(page, 'card-declined');
});

test('3-D Secure', async ({ page, business, customer }) => {
  await signInToCheckout(page, customer, await business.createSession());
  await payWithNewCard(page, TEST_CARDS.challenged);
  await getChallengeButton(page, 'Approve').waitFor();
  await captureScreen(page, 'card-challenge');

  await page.getByRole('button', { name: 'Close verification' }).click();
  await captureScreen(page, 'card-challenge-closed');
});

test('a challenge page that fails to load', async ({ page, business, customer }) => {
  await page.route('**/challenges/*', (route) => route.abort('connectionrefused'));
  await signInToCheckout(page, customer, await business.createSession());
  await payWithNewCard(page, TEST_CARDS.challenged);
  await captureState(page, 'card-challenge-error', 'Your bank’s page didn’t load');
});

test('a gateway timeout', async ({ page, business, customer }) => {
  await signInToCheckout(page, customer, await business.createSession());
  await stallRequests(page, 'GET /orders/:id');
  await payWithNewCard(page, TEST_CARDS.timedOut);
  await page.getByText('We’re checking your payment').waitFor();
  await captureScreen(page, 'card-checking');
});

test('deleting a saved card', async ({ page, business, customer }) => {
  await customer.book(await business.createSession(), { saveCard: true });
  await signIn(page, customer);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete Visa' }).click();
  await captureScreen(page, 'card-delete');
});
