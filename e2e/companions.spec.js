import { expect, test } from './support/fixtures';
import { payWithNewCard } from './support/steps/checkout';
import { openSessionDetail, submitCompanion } from './support/steps/schedule';

test('acceptance check 7: a companion who has not paid after 24 hours is released', async ({
  page,
  backend,
  business,
  customer,
}) => {
  const session = await business.createSession({ startsAt: business.getTime('18:00', 3) });
  const getSession = () => customer.http.get(`/sessions/${session.id}`);
  await openSessionDetail(page, customer, session);
  await page.getByRole('button', { name: 'Add people' }).click();
  await submitCompanion(page, { name: 'Sam Okafor' });
  await page.getByRole('button', { name: 'Add someone else' }).click();
  await submitCompanion(page, { name: 'Jo Park', email: backend.createEmail(), paysOwn: true });
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await payWithNewCard(page);
  await page.getByRole('button', { name: 'View booking' }).click();
  expect(await getSession()).toMatchObject({ bookedCount: 3, remainingCapacity: 9 });

  await backend.advanceClock({ hours: 24 });

  await expect(page.getByText('Jo didn’t pay in time')).toBeVisible();
  expect(await getSession()).toMatchObject({ bookedCount: 2, remainingCapacity: 10 });
});
