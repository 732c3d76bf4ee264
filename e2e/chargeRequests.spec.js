import { TEST_CARDS } from '../dev/api/testCards';

import { expect, test } from './support/fixtures';
import { openTab, signIn } from './support/steps/app';
import { getChallengeButton, submitNewCard } from './support/steps/checkout';

async function openNewChargeRequest(page, customer, overrides) {
  await customer.createChargeRequest(overrides);
  await signIn(page, customer);
  await page.getByRole('button', { name: 'Approve £20.00?' }).click();
}

async function pressApprove(page) {
  await page.getByRole('button', { name: 'Approve £20.00', exact: true }).click();
}

test.describe('acceptance check 8: a charge request against credit', () => {
  test.beforeEach(async ({ page, customer }) => {
    await customer.addCredit(4400);
    await openNewChargeRequest(page, customer);
  });

  test('writes no ledger entry when it is declined', async ({ page, customer }) => {
    await page.getByRole('button', { name: 'Decline' }).click();
    await page.getByText('You declined this request').waitFor();

    const { items: ledgerEntries } = await customer.http.get('/wallet/ledger-entries');
    expect(ledgerEntries).toMatchObject([{ delta: 4400 }]);
  });

  test('lowers the balance and lists a ledger entry when it is approved', async ({ page }) => {
    await pressApprove(page);
    await page.getByRole('button', { name: 'Done' }).click();

    await openTab(page, 'Wallet');
    await openTab(page, 'Credit & points');

    await expect(page.getByText('Credit£24.00')).toBeVisible();
    await expect(page.getByRole('button', { name: /Mat hire.*−£20\.00/ })).toBeVisible();
  });
});

test.describe('a charge request to a card', () => {
  test.beforeEach(async ({ page, customer }) => {
    await openNewChargeRequest(page, customer, { method: 'card' });
    await page.getByRole('button', { name: 'Add a card' }).click();
  });

  test('is approved through 3-D Secure', async ({ page }) => {
    await submitNewCard(page, TEST_CARDS.challenged);
    await pressApprove(page);

    await getChallengeButton(page, 'Approve').click();

    await expect(page.getByText('Charge approved')).toBeVisible();
  });

  test('stays pending when the card is declined', async ({ page, customer }) => {
    await submitNewCard(page, TEST_CARDS.declined);
    await pressApprove(page);
    await page.getByText('Card declined: insufficient funds').waitFor();

    const { items: chargeRequests } = await customer.http.get('/charge-requests');
    expect(chargeRequests).toMatchObject([{ status: 'pending' }]);
  });
});
