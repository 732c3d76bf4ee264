import { screen, waitFor } from '@testing-library/react-native';

import {
  createHold,
  createMoney,
  createOrderLine,
  createPack,
  createParticipant,
  createPayment,
  createPendingOrder,
  createProduct,
  createQuote,
  createSessionSummary,
  createVoucher,
  createWallet,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { dismissSheet, enterText, pressButton, pressSwitch } from '../../../test/interactions';
import { renderCheckout } from '../../../test/renderCheckout';

const QUOTE_ROUTE = 'POST /orders/:id/quote';
const CREDIT_WALLET = createWallet({ creditBalance: createMoney(400) });
const SELF_PAYING_COMPANION = createParticipant({
  id: 'participant-2',
  name: 'Jo Park',
  isCaller: false,
  paysOwn: true,
});

/** Returns a route that takes £4.00 off by `method` when the request has `optionName`. */
function createDeductingRoute(optionName, method) {
  const payments = [
    createPayment({ method, amount: createMoney(400) }),
    createPayment({ amount: createMoney(1100) }),
  ];
  return ({ body }) => createQuote(body[optionName] ? { payments } : {});
}

describe('lines', () => {
  it('marks a line at the member rate', async () => {
    await renderCheckout({ quote: { lines: [createOrderLine({ isMemberRate: true })] } });

    expect(await screen.findByText('Member rate')).toBeOnTheScreen();
  });

  it('lists a companion who pays their own way', async () => {
    const hold = createHold({ participants: [createParticipant(), SELF_PAYING_COMPANION] });

    await renderCheckout({ routes: { 'GET /bookings/:id': hold } });

    expect(await screen.findByText('Pays their own')).toBeOnTheScreen();
  });

  it('says that the booker advances the shares of a private hire', async () => {
    const session = createSessionSummary({ pricingUnit: 'booking' });

    await renderCheckout({
      quote: { lines: [createOrderLine(), createOrderLine({ isOwnLine: false, isAdvance: true })] },
      routes: { 'GET /bookings/:id': createHold({ session }) },
    });

    expect(await screen.findByText(/get each companion’s share back/)).toBeOnTheScreen();
  });

  it('says why a pack did not apply', async () => {
    const skippedEntitlements = [{ entitlement: createPack(), reason: 'expired' }];

    await renderCheckout({ quote: { skippedEntitlements } });

    expect(await screen.findByText('10-class pack expires before this starts.')).toBeOnTheScreen();
  });
});

describe('pass choice', () => {
  it('quotes with the pass when the user prefers it', async () => {
    const { server } = await renderCheckout({ quote: { hasPassChoice: true } });

    await pressSwitch(/Use my pass instead/);

    expect(server.getRequests(QUOTE_ROUTE).at(-1).body.preferPass).toBe(true);
  });

  it('stores the choice for the business', async () => {
    const { phone } = await renderCheckout({ quote: { hasPassChoice: true } });

    await pressSwitch(/Use my pass instead/);

    expect(await phone.getStoredText()).toContain('{"business-1":true}');
  });
});

describe('credit', () => {
  it('lowers the card amount', async () => {
    await renderCheckout({
      routes: {
        'GET /wallet': CREDIT_WALLET,
        [QUOTE_ROUTE]: createDeductingRoute('applyCredit', 'credit'),
      },
    });

    await pressSwitch(/Use credit/);

    expect(await screen.findByRole('button', { name: 'Pay £11.00' })).toBeEnabled();
  });

  it('disables Pay until the new quote arrives', async () => {
    const quoteRoute = ({ body }) => (body.applyCredit ? NO_RESPONSE : createQuote());
    await renderCheckout({ routes: { 'GET /wallet': CREDIT_WALLET, [QUOTE_ROUTE]: quoteRoute } });

    await pressSwitch(/Use credit/);

    expect(screen.getByRole('button', { name: 'Pay £15.00' })).toBeDisabled();
  });
});

describe('voucher', () => {
  async function renderWithWalletVoucherApplied(routes) {
    const app = await renderCheckout({
      routes: {
        'GET /wallet': { ...CREDIT_WALLET, entitlements: [createVoucher()] },
        [QUOTE_ROUTE]: createDeductingRoute('voucherCode', 'voucher'),
        ...routes,
      },
    });
    await pressButton(/1 in your wallet/);
    await pressButton(/Gift voucher/);
    return app;
  }

  async function submitVoucherCode(code) {
    await pressButton(/Add code/);
    await enterText('Voucher code', code);
    await pressButton('Apply voucher');
  }

  it('applies a typed code', async () => {
    await renderCheckout({
      routes: { [QUOTE_ROUTE]: createDeductingRoute('voucherCode', 'voucher') },
    });

    await submitVoucherCode('gift-2027');

    expect(await screen.findByText('£4.00 applied')).toBeOnTheScreen();
  });

  it('keeps a typed code when the sheet is dismissed', async () => {
    await renderCheckout();
    await pressButton(/Add code/);
    await enterText('Voucher code', 'GIFT-20');

    await dismissSheet('Use a voucher');
    await pressButton(/Add code/);

    expect(await screen.findByLabelText('Voucher code')).toHaveDisplayValue('GIFT-20');
  });

  it('is not offered for the purchase of a voucher', async () => {
    await renderCheckout({
      route: { name: 'Checkout', params: { orderId: 'order-1' } },
      routes: {
        'GET /orders/:id': createPendingOrder({ bookingId: undefined, productId: 'product-1' }),
        'GET /products': { items: [createProduct({ type: 'voucher' })] },
      },
    });
    await screen.findByText('To pay by card');

    await waitFor(() => expect(screen.queryByText('Add code')).not.toBeOnTheScreen());
  });

  it('says why a code is refused', async () => {
    const refusal = createErrorResponse(422, 'invalid_voucher', { reason: 'expired' });
    await renderCheckout({
      routes: { [QUOTE_ROUTE]: ({ body }) => (body.voucherCode ? refusal : createQuote()) },
    });

    await submitVoucherCode('OLD');

    expect(await screen.findByText('That voucher has expired.')).toBeOnTheScreen();
  });

  it('pays with the code of a wallet voucher', async () => {
    const { server } = await renderWithWalletVoucherApplied();

    await pressButton('Pay £11.00');

    expect(server.getRequests('POST /orders/:id/pay')[0].body.voucherCode).toBe('GIFT2027ABCD');
  });

  it('restores the full price when it is removed', async () => {
    await renderWithWalletVoucherApplied();

    await pressButton(/Remove/);

    expect(
      await screen.findByRole('button', { name: 'Pay £15.00', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('is taken off when the payment refuses it', async () => {
    await renderWithWalletVoucherApplied({
      'POST /orders/:id/pay': createErrorResponse(422, 'invalid_voucher', { reason: 'spent' }),
    });

    await pressButton('Pay £11.00');

    expect(await screen.findByRole('button', { name: 'Pay £15.00' })).toBeOnTheScreen();
    expect(screen.getByText(/We’ve taken it off this order/)).toBeOnTheScreen();
  });

  it('can be dropped when a later quote refuses it', async () => {
    const { server } = await renderWithWalletVoucherApplied();
    await screen.findByText('£4.00 applied');
    server.setRoute(QUOTE_ROUTE, createErrorResponse(422, 'invalid_voucher', { reason: 'spent' }));

    await pressSwitch(/Use credit/);

    expect(await screen.findByRole('button', { name: 'Continue without it' })).toBeOnTheScreen();
  });
});
