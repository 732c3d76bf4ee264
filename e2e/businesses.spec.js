import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { openTab, signIn } from './support/steps/app';
import { openBusinessPicker, searchBusinesses, selectBusiness } from './support/steps/businesses';

/** Links the user of `customer` to a second business, with a booking and a pack there. */
async function addClubWithBooking(backend, customer) {
  const club = await backend.createBusiness({ name: 'Riverside Padel' });
  const clubCustomer = await club.createCustomer({ email: customer.email });
  await clubCustomer.book(await club.createSession({ title: 'Doubles Night', category: 'court' }));
  await clubCustomer.issueEntitlement({ name: 'Court pack' });
  return club;
}

test('acceptance check 10: switching business shows only its bookings and wallet', async ({
  page,
  backend,
  business,
  customer,
}) => {
  await customer.book(await business.createSession({ title: 'Vinyasa Flow' }));
  await customer.issueEntitlement({ name: 'Yoga pack' });
  const club = await addClubWithBooking(backend, customer);
  await signIn(page, customer);
  await selectBusiness(page, business);
  await openTab(page, 'Wallet');
  await expect(page.getByText('Yoga pack')).toBeVisible();

  await openTab(page, 'Home');
  await openBusinessPicker(page);
  await selectBusiness(page, club);

  await expect(page.getByRole('heading', { name: 'Doubles Night' })).toBeVisible();
  await openTab(page, 'Bookings');
  await expect(page.getByRole('button', { name: 'Doubles Night' })).toBeVisible();
  await openTab(page, 'Wallet');
  await expect(page.getByText('Court pack')).toBeVisible();
  await expect(page.getByText(/Vinyasa Flow|Yoga pack/)).toHaveCount(0);
});

test('the picker opens a booking of any business', async ({
  page,
  backend,
  business,
  customer,
}) => {
  await customer.book(await business.createSession({ title: 'Vinyasa Flow' }));
  await addClubWithBooking(backend, customer);
  await signIn(page, customer);
  await expect(page.getByRole('button', { name: /^Vinyasa Flow/ })).toBeVisible();

  await page.getByRole('button', { name: /^Doubles Night/ }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Riverside Padel, switch place' })).toBeVisible();
});

test('a search without accents finds a business and adds it', async ({ page, backend }) => {
  const suffix = randomUUID().slice(0, 8);
  const spa = await backend.createBusiness({ name: `Sérénité ${suffix}` });
  await signIn(page, await backend.createUser());

  await searchBusinesses(page, ` SERENITE ${suffix}`);
  await selectBusiness(page, spa);

  await expect(page.getByRole('button', { name: `${spa.name}, switch place` })).toBeVisible();
});

test('removing the active business leaves an empty picker', async ({ page, customer }) => {
  await signIn(page, customer);
  await openBusinessPicker(page);

  await page.getByRole('button', { name: 'Remove a place' }).click();
  await page.getByRole('radio', { name: 'Northside Studio' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No places yet')).toBeVisible();
});
