import { screen } from '@testing-library/react-native';

import {
  CHALLENGE_URL,
  createChallengedOrder,
  createChargeRequest,
  createMoney,
  createOrder,
  createSavedCard,
  createWallet,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton, submitNewCard } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const REQUEST_ROUTE = 'GET /charge-requests/:id';
const APPROVE_ROUTE = 'POST /charge-requests/:id/approve';
const DECLINE_ROUTE = 'POST /charge-requests/:id/decline';

/** Opens a £20.00 request for a user with £44.00 of credit and one saved card. */
function renderChargeRequest({ overrides, approvalChanges = { status: 'approved' }, routes } = {}) {
  const chargeRequest = createChargeRequest(overrides);

  return renderApp({
    route: { name: 'ChargeRequest', params: { chargeRequestId: chargeRequest.id } },
    routes: {
      'GET /cards': { items: [createSavedCard()] },
      'GET /orders/:id': createOrder(),
      'GET /wallet': createWallet({ creditBalance: createMoney(4400) }),
      [REQUEST_ROUTE]: chargeRequest,
      [APPROVE_ROUTE]: () =>
        Object.assign(chargeRequest, { orderId: 'order-1', ...approvalChanges }),
      [DECLINE_ROUTE]: () => Object.assign(chargeRequest, { status: 'declined' }),
      ...routes,
    },
  });
}

describe('against credit', () => {
  it('shows the balance before and after', async () => {
    await renderChargeRequest();

    expect(await screen.findByText('£44.00 now, £24.00 after')).toBeOnTheScreen();
  });

  it('confirms an approval', async () => {
    await renderChargeRequest();

    await pressButton('Approve £20.00');

    expect(await screen.findByText('Charge approved')).toBeOnTheScreen();
  });

  it('confirms a decline', async () => {
    await renderChargeRequest();

    await pressButton('Decline');

    expect(await screen.findByText('You declined this request')).toBeOnTheScreen();
  });

  it('reports a decline that failed', async () => {
    await renderChargeRequest({
      routes: { [DECLINE_ROUTE]: createErrorResponse(500, 'internal_error') },
    });

    await pressButton('Decline');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('disables Approve when the credit is insufficient', async () => {
    await renderChargeRequest({ overrides: { amount: createMoney(4401) } });

    expect(await screen.findByText(/Not enough credit/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve £44.01' })).toBeDisabled();
  });

  it('disables both answers while offline', async () => {
    const { phone } = await renderChargeRequest();
    await screen.findByText('Mat hire');

    await phone.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Approve £20.00' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  it('treats a pending request as expired at its deadline', async () => {
    await renderChargeRequest({ overrides: { expiresAt: '2027-01-14T09:00:00+00:00' } });

    expect(await screen.findByText('This request has expired')).toBeOnTheScreen();
    expect(screen.queryByText('Approve £20.00')).not.toBeOnTheScreen();
  });

  it('plays no haptic for a request that was approved earlier', async () => {
    const { services } = await renderChargeRequest({
      overrides: { status: 'approved', orderId: 'order-1' },
    });
    await screen.findByRole('button', { name: 'View receipt' });

    expect(services.haptics.notifySuccess).not.toHaveBeenCalled();
  });
});

describe('to a card', () => {
  const overrides = { method: 'card' };

  it('approves with the card on screen', async () => {
    const { server } = await renderChargeRequest({ overrides });

    await pressButton('Approve £20.00');

    expect(server.getRequests(APPROVE_ROUTE)[0].body).toEqual({ savedCardId: 'card-1' });
  });

  it('approves with a new card when none is saved', async () => {
    const routes = { 'GET /cards': { items: [] }, 'POST /tokens': { token: 'card-token' } };
    const { server } = await renderChargeRequest({ overrides, routes });

    await pressButton('Add a card');
    await submitNewCard('4242424242424242');
    await pressButton('Approve £20.00');

    expect(server.getRequests(APPROVE_ROUTE)[0].body).toEqual({
      cardToken: 'card-token',
      saveCard: false,
    });
  });

  it('offers another card after a decline', async () => {
    const decline = createErrorResponse(402, 'card_declined', { reason: 'insufficient funds' });
    await renderChargeRequest({ overrides, routes: { [APPROVE_ROUTE]: decline } });

    await pressButton('Approve £20.00');

    expect(await screen.findByRole('button', { name: 'Try another card' })).toBeEnabled();
  });

  it('completes after 3-D Secure', async () => {
    const { server } = await renderChargeRequest({
      overrides,
      approvalChanges: { challengeUrl: CHALLENGE_URL },
      routes: { 'GET /orders/:id': createChallengedOrder() },
    });
    await pressButton('Approve £20.00');
    await screen.findByTestId('web-view');

    server.setRoute('GET /orders/:id', createOrder());
    server.setRoute(
      REQUEST_ROUTE,
      createChargeRequest({ ...overrides, status: 'approved', orderId: 'order-1' }),
    );

    expect(await screen.findByText('Charge approved')).toBeOnTheScreen();
  });
});
