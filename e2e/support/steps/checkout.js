import { TEST_CARDS } from '../../../dev/api/testCards';

import { openTab, signIn } from './app';

/** Presses Book on one of today's sessions, or Resume if it is held, and waits for Checkout. */
export async function openCheckout(page, session) {
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: `${session.title} at` }).click();
  await page.getByText(/^(To pay by card|Left to pay)$/).waitFor();
}

export async function signInToCheckout(page, customer, session) {
  await signIn(page, customer);
  await openCheckout(page, session);
}

/** Fills in the open new-card form and submits it. */
export async function submitNewCard(page, card, { saveCard = false } = {}) {
  await page.getByLabel('Card number').fill(card.number);
  await page.getByLabel('Expiry date').fill('0845');
  await page.getByLabel('Security code').fill('123');
  if (saveCard) {
    await page.getByRole('checkbox', { name: 'Save this card' }).click();
  }
  await page.getByRole('button', { name: 'Use this card' }).click();
}

export async function pressPay(page) {
  await page.getByRole('button', { name: /^Pay \S+$/ }).click();
}

/** Pays in Checkout, for a user who has no saved card. */
export async function payWithNewCard(page, card = TEST_CARDS.approved, options = {}) {
  await page.getByRole('button', { name: 'Add a card' }).click();
  await submitNewCard(page, card, options);
  await pressPay(page);
}

/** Returns the "Approve" or "Fail" button of the bank's 3-D Secure page. */
export function getChallengeButton(page, name) {
  return page.frameLocator('iframe').getByRole('button', { name });
}
