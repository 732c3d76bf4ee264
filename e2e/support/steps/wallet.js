import { openTab, signIn } from './app';

/** Signs `customer` in and opens one of the Wallet's tabs. */
export async function openWallet(page, customer, tabName = 'Packs') {
  await signIn(page, customer);
  await openTab(page, 'Wallet');
  await openTab(page, tabName);
}
