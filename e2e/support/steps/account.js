import { openTab, signIn } from './app';

export async function openDeletionPreview(page, customer) {
  await signIn(page, customer);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
}
