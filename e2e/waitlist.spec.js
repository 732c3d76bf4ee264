import { createFullSession } from './support/data/fullSession';
import { expect, test } from './support/fixtures';
import { signIn } from './support/steps/app';
import { openSessionDetail } from './support/steps/schedule';

test('acceptance check 5: a cancellation offers its capacity to the first entry', async ({
  page,
  business,
  customer,
}) => {
  const { session, freeCapacity } = await createFullSession(business);
  await openSessionDetail(page, customer, session);
  await page.getByRole('button', { name: 'Join waitlist', exact: true }).click();
  await expect(page.getByText('1st', { exact: true })).toBeVisible();

  await freeCapacity();

  await expect(page.getByRole('timer')).toContainText(/1[45]:\d\dyours until/);
  await page.getByRole('button', { name: 'Claim' }).click();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('acceptance check 6: an expired offer goes to the next entry', async ({
  page,
  openPage,
  backend,
  business,
  customer,
}) => {
  const { session, freeCapacity } = await createFullSession(business);
  const nextCustomer = await business.createCustomer({ name: 'Jo Park' });
  const entry = await customer.joinWaitlist(session);
  await nextCustomer.joinWaitlist(session);
  await freeCapacity();
  const nextPage = await openPage();
  await signIn(page, customer);
  await signIn(nextPage, nextCustomer);
  await page.getByRole('button', { name: 'A place opened up' }).click();
  await nextPage.getByRole('button', { name: '2nd in line' }).click();

  await backend.advanceClock({ minutes: 15 });

  await expect(page.getByRole('heading', { name: 'This offer has expired' })).toBeVisible();
  await expect(nextPage.getByRole('button', { name: 'Claim' })).toBeVisible();
  expect(await customer.http.get(`/waitlist/${entry.id}`)).toMatchObject({ status: 'expired' });
});
