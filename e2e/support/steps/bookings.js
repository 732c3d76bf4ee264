import { openTab, signIn } from './app';

/** Signs `customer` in and opens their upcoming booking of `session`. */
export async function openBookingDetail(page, customer, session) {
  await signIn(page, customer);
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: session.title }).click();
  await page.getByRole('button', { name: 'Add to calendar' }).waitFor();
}
