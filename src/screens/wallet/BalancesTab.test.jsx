import { screen, waitFor } from '@testing-library/react-native';

import {
  createBusiness,
  createLedgerEntry,
  createMoney,
  createWallet,
} from '../../../test/factories';
import { openTab, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const ENTRIES_ROUTE = 'GET /wallet/ledger-entries';

async function renderLedger(result, options) {
  const app = await renderApp({ tab: 'Wallet', routes: { [ENTRIES_ROUTE]: result }, ...options });
  await openTab('Credit & points');
  return app;
}

it('shows an entry with the balance after it', async () => {
  await renderLedger({ items: [createLedgerEntry({ delta: -2000, balanceAfter: 2400 })] });

  expect(await screen.findByText('−£20.00')).toBeOnTheScreen();
  expect(screen.getByText('£24.00')).toBeOnTheScreen();
});

it('formats an entry in a zero-decimal currency', async () => {
  await renderLedger(
    { items: [createLedgerEntry({ delta: 1050 })] },
    { business: createBusiness({ currency: 'JPY', currencyDigits: 0 }) },
  );

  expect(await screen.findByText('+¥1,050')).toBeOnTheScreen();
});

it('switches to the entries for points', async () => {
  await renderLedger(({ query }) => ({
    items: [createLedgerEntry({ kind: query.kind, delta: 10 })],
  }));

  await selectOption('Points');

  expect(await screen.findByText('+10')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const firstPage = { items: [createLedgerEntry()], nextCursor: 'page-2' };
  const secondPage = {
    items: [createLedgerEntry({ id: 'ledger-entry-2', reason: 'Welcome credit' })],
  };

  await renderLedger(({ query }) => (query.cursor === 'page-2' ? secondPage : firstPage));

  expect(await screen.findByText('Welcome credit')).toBeOnTheScreen();
});

it('keeps 10,000 ledger entries virtualised', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    createLedgerEntry({ id: `ledger-entry-${index}` }),
  );

  await renderLedger({ items });

  expect((await screen.findAllByText('Top-up at the desk')).length).toBeLessThan(30);
});

it('shows the cached balances offline, where the entries never loaded', async () => {
  const { phone } = await renderApp({
    tab: 'Wallet',
    routes: {
      'GET /wallet': createWallet({ creditBalance: createMoney(2400), pointsBalance: 1340 }),
    },
  });
  await screen.findByText('No packs yet');
  await phone.setIsConnected(false);

  await openTab('Credit & points');

  expect(await screen.findByText('£24.00')).toBeOnTheScreen();
  expect(screen.getByText('1,340')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

it('shows viewed entries after an offline restart', async () => {
  const { phone, restartApp } = await renderLedger({
    items: [createLedgerEntry({ reason: 'Towel hire' })],
  });
  await waitFor(async () => expect(await phone.getStoredText()).toContain('Towel hire'));
  await phone.setIsConnected(false);

  await restartApp();
  await openTab('Wallet');
  await openTab('Credit & points');

  expect(await screen.findByText('Towel hire')).toBeOnTheScreen();
});
