import { openApp, openTab, signIn } from './app';

/** Launches the app and submits `email` on Sign in. */
export async function submitEmail(page, email) {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function enterAuthCode(page, code) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export function openBusinessPicker(page) {
  return page.getByRole('button', { name: 'switch place' }).click();
}

/** Presses the card or search result of `business` on the picker. */
export function selectBusiness(page, business) {
  return page.getByRole('button', { name: `${business.name} ${business.town}` }).click();
}

export function searchBusinesses(page, searchText) {
  return page.getByRole('textbox', { name: 'Find a place' }).fill(searchText);
}

export async function openDeletionPreview(page, customer) {
  await signIn(page, customer);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
}
