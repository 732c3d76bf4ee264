import { screen } from '@testing-library/react-native';

import {
  createAccountDeletionPreview,
  createBusiness,
  createCancellationPreview,
  createMoney,
  createSessionSummary,
  createWallet,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderDeletion({ preview = createAccountDeletionPreview(), response = null } = {}) {
  return renderApp({
    business: null,
    route: { name: 'DeleteAccount' },
    routes: { 'GET /account/deletion-preview': preview, 'DELETE /account': response },
  });
}

function createPreviewOfBusiness(overrides) {
  return createAccountDeletionPreview({
    businesses: [
      { business: createBusiness(), bookings: [], wallet: createWallet(), ...overrides },
    ],
  });
}

it('lists each cancelled booking with its refund', async () => {
  const booking = {
    bookingId: 'booking-1',
    session: createSessionSummary(),
    cancellation: createCancellationPreview(),
  };
  await renderDeletion({ preview: createPreviewOfBusiness({ bookings: [booking] }) });

  expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
  expect(screen.getByText('£15.00 refunded to Visa ···· 4242')).toBeOnTheScreen();
});

it('shows a lost balance in the currency of its business', async () => {
  const business = createBusiness({ currency: 'JPY', currencyDigits: 0 });
  const wallet = createWallet({ creditBalance: createMoney(1050, 'JPY') });
  await renderDeletion({ preview: createPreviewOfBusiness({ business, wallet }) });

  expect(await screen.findByText('¥1,050 account credit')).toBeOnTheScreen();
});

it('disables deletion until the preview has loaded', async () => {
  await renderDeletion({ preview: NO_RESPONSE });

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('disables deletion while offline', async () => {
  const { phone } = await renderDeletion();
  await screen.findByText('This can’t be undone');

  await phone.setIsConnected(false);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('deletes nothing when the user keeps the account', async () => {
  const { server } = await renderDeletion();
  await pressButton('Delete my account');

  await pressButton('Keep my account');

  expect(server.getRequests('DELETE /account')).toEqual([]);
});

it('returns to Sign in once the account is deleted', async () => {
  await renderDeletion();
  await pressButton('Delete my account');

  await pressButton('Delete for good');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('shows a failed deletion in the sheet', async () => {
  await renderDeletion({ response: createErrorResponse(503, 'service_unavailable') });
  await pressButton('Delete my account');

  await pressButton('Delete for good');

  expect(await screen.findByText('Passfold is unavailable right now')).toBeOnTheScreen();
});
