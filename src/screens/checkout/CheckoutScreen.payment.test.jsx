import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  CHALLENGE_URL,
  createChallengedOrder,
  createMoney,
  createOrder,
  createPayment,
  createPendingOrder,
  createQuote,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE, TIMEOUT } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderCheckout } from '../../../test/renderCheckout';

const PAY_ROUTE = 'POST /orders/:id/pay';
const ORDER_ROUTE = 'GET /orders/:id';

async function renderAndPay(options) {
  const app = await renderCheckout(options);
  await pressButton('Pay £15.00');
  return app;
}

describe('payment', () => {
  it('sends the quote’s hash with the preselected card', async () => {
    const { server } = await renderAndPay();

    expect(server.getRequests(PAY_ROUTE)[0].body).toEqual({
      quoteHash: 'quote-hash',
      savedCardId: 'card-1',
      applyCredit: false,
      preferPass: false,
    });
  });

  it('sends no card when nothing is left to pay', async () => {
    const { server } = await renderCheckout({ quote: { total: createMoney(0), payments: [] } });

    await pressButton('Confirm booking');

    expect(server.getRequests(PAY_ROUTE)[0].body).not.toHaveProperty('savedCardId');
  });

  it('ignores a second press', async () => {
    const { server } = await renderAndPay({ routes: { [PAY_ROUTE]: NO_RESPONSE } });

    await userEvent.press(screen.getByRole('button', { name: 'Pay £15.00' }));

    expect(server.getRequests(PAY_ROUTE)).toHaveLength(1);
  });

  it('is disabled while offline', async () => {
    const { phone } = await renderCheckout();
    await screen.findByRole('button', { name: 'Pay £15.00' });

    await phone.setIsConnected(false);

    expect(await screen.findByText('Paying needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay £15.00' })).toBeDisabled();
  });
});

describe('a declined card', () => {
  const routes = {
    [PAY_ROUTE]: createErrorResponse(402, 'card_declined', { reason: 'insufficient funds' }),
  };

  it('shows the provider’s reason', async () => {
    await renderAndPay({ routes });

    expect(await screen.findByText(/Card declined: insufficient funds/)).toBeOnTheScreen();
  });

  it('offers another card', async () => {
    await renderAndPay({ routes });

    expect(await screen.findByRole('button', { name: 'Try another card' })).toBeEnabled();
  });
});

describe('a changed price', () => {
  async function renderWithRaisedPrice() {
    const app = await renderCheckout({
      routes: { [PAY_ROUTE]: createErrorResponse(409, 'price_changed') },
    });
    await screen.findByRole('button', { name: 'Pay £15.00' });
    const payments = [createPayment({ amount: createMoney(1800) })];
    app.server.setRoute('POST /orders/:id/quote', createQuote({ payments }));
    return app;
  }

  it('is not fetched in the background', async () => {
    const { server } = await renderWithRaisedPrice();

    await server.sendLiveEvent({ type: 'wallet' });

    expect(server.getRequests('POST /orders/:id/quote')).toHaveLength(1);
  });

  it('is explained and shown for a new confirmation', async () => {
    await renderWithRaisedPrice();

    await pressButton('Pay £15.00');

    expect(await screen.findByRole('button', { name: 'Pay £18.00' })).toBeEnabled();
    expect(screen.getByText('The price has changed')).toBeOnTheScreen();
  });
});

describe('3-D Secure', () => {
  async function renderChallenge() {
    const app = await renderAndPay({ orderAfterPayment: createChallengedOrder() });
    return { ...app, webView: await screen.findByTestId('web-view') };
  }

  it('opens the bank’s page', async () => {
    const { webView } = await renderChallenge();

    expect(webView).toHaveProp('url', CHALLENGE_URL);
  });

  it('confirms the booking once the bank approves', async () => {
    const { server } = await renderChallenge();

    server.setRoute(ORDER_ROUTE, createOrder());

    expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  });

  it('shows the reason when the challenge fails', async () => {
    const { server } = await renderChallenge();
    const lastPaymentAttempt = { status: 'declined', declineReason: 'card verification failed' };

    server.setRoute(ORDER_ROUTE, createPendingOrder({ lastPaymentAttempt }));

    expect(await screen.findByText(/Card declined: card verification failed/)).toBeOnTheScreen();
  });

  it('allows another try after it is closed', async () => {
    await renderChallenge();

    await pressButton('Close verification');

    expect(await screen.findByText('Your bank hasn’t verified this payment')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay £15.00' })).toBeEnabled();
  });

  it('says when the bank’s page does not load', async () => {
    const { webView } = await renderChallenge();

    fireEvent(webView, 'error');

    expect(await screen.findByText('Your bank’s page didn’t load')).toBeOnTheScreen();
  });
});

describe('a gateway timeout', () => {
  async function renderProcessingPayment() {
    const app = await renderAndPay({
      orderAfterPayment: createPendingOrder({ lastPaymentAttempt: { status: 'processing' } }),
    });
    await screen.findByText('We’re checking your payment');
    return app;
  }

  it('blocks a second payment', async () => {
    await renderProcessingPayment();

    expect(screen.getByRole('button', { name: 'Checking payment' })).toBeDisabled();
  });

  it('reads the order until it is paid', async () => {
    const { server } = await renderProcessingPayment();

    server.setRoute(ORDER_ROUTE, createOrder());

    expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  });

  it('is still checked after a restart', async () => {
    const { restartApp } = await renderProcessingPayment();

    await restartApp();

    expect(await screen.findByText('We’re checking your payment')).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  it('confirms the booking if the order was paid', async () => {
    const { server } = await renderCheckout();
    server.setRoute(PAY_ROUTE, () => {
      server.setRoute(ORDER_ROUTE, createOrder());
      return TIMEOUT;
    });

    await pressButton('Pay £15.00');

    expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  });

  it('says that a retry is safe if the order is unchanged', async () => {
    await renderAndPay({ routes: { [PAY_ROUTE]: TIMEOUT } });

    expect(await screen.findByText(/It’s safe to try again/)).toBeOnTheScreen();
  });
});
