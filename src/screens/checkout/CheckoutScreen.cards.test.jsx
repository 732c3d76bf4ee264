import { screen, userEvent } from '@testing-library/react-native';

import { createSavedCard } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import {
  dismissSheet,
  enterText,
  pressButton,
  pressCheckbox,
  selectOption,
  submitNewCard,
  waitForSheetToClose,
} from '../../../test/interactions';
import { renderCheckout } from '../../../test/renderCheckout';

const PAY_ROUTE = 'POST /orders/:id/pay';
const CARD_NUMBER = '5555555555554444';

async function renderNewCardForm(routes) {
  const app = await renderCheckout({ routes: { 'GET /cards': { items: [] }, ...routes } });
  await pressButton('Add a card');
  return app;
}

describe('saved cards', () => {
  it('pays with the card that the user picks', async () => {
    const items = [createSavedCard(), createSavedCard({ id: 'card-2', last4: '1881' })];
    const { server } = await renderCheckout({ routes: { 'GET /cards': { items } } });

    await pressButton(/Change/);
    await selectOption(/1881/);
    await pressButton('Pay £15.00');

    expect(server.getRequests(PAY_ROUTE)[0].body.savedCardId).toBe('card-2');
  });

  it('does not preselect an expired card', async () => {
    await renderCheckout({
      routes: { 'GET /cards': { items: [createSavedCard({ isExpired: true })] } },
    });

    expect(await screen.findByRole('button', { name: 'Add a card' })).toBeOnTheScreen();
  });

  it('offers no card payment without a gateway', async () => {
    await renderCheckout({ routes: { 'GET /payment-config': {} } });

    expect(await screen.findByText('Card payments aren’t available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay £15.00' })).toBeDisabled();
    expect(screen.getByText('Only a pack, pass, voucher or credit can pay here')).toBeOnTheScreen();
  });
});

describe('new card', () => {
  it('groups the number as it is typed', async () => {
    await renderNewCardForm();

    await userEvent.type(await screen.findByLabelText('Card number'), '555555');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(/^5555 +55$/);
  });

  it('keeps the typed number when the sheet is dismissed', async () => {
    await renderNewCardForm();
    await enterText('Card number', '555555');

    await dismissSheet('New card');
    await pressButton('Add a card');

    expect(await screen.findByLabelText('Card number')).toHaveDisplayValue(/^5555 +55$/);
  });

  it('clears the form once the card is tokenised', async () => {
    await renderNewCardForm();
    await submitNewCard(CARD_NUMBER);
    await waitForSheetToClose('New card');

    await pressButton(/Change/);

    expect(await screen.findByLabelText('Card number')).toHaveDisplayValue('');
  });

  it('does not send a mistyped number', async () => {
    const { server } = await renderNewCardForm();

    await submitNewCard('5555555555554445');

    expect(await screen.findByText('Check the card number')).toBeOnTheScreen();
    expect(server.getRequests('POST /tokens')).toEqual([]);
  });

  it('shows the gateway’s refusal beside its field', async () => {
    await renderNewCardForm({
      'POST /tokens': createErrorResponse(400, 'invalid_request', { expYear: 'is in the past' }),
    });

    await submitNewCard(CARD_NUMBER);

    expect(await screen.findByText('This card has expired')).toBeOnTheScreen();
  });

  it('sends the card to the gateway without the user’s token', async () => {
    const { server } = await renderNewCardForm();

    await submitNewCard(CARD_NUMBER);
    await screen.findByText('Mastercard ···· 4444');

    const [{ body, headers }] = server.getRequests('POST /tokens');
    expect(body).toEqual({ number: CARD_NUMBER, expMonth: 8, expYear: 2045, cvc: '123' });
    expect(headers).not.toHaveProperty('Authorization');
  });

  it('pays with the token and the choice to save the card', async () => {
    const { server } = await renderNewCardForm();

    await pressCheckbox('Save this card');
    await submitNewCard(CARD_NUMBER);
    await pressButton('Pay £15.00');

    expect(server.getRequests(PAY_ROUTE)[0].body).toMatchObject({
      cardToken: 'card-token',
      saveCard: true,
    });
  });

  it('stores neither the number nor the token on the phone', async () => {
    const { phone } = await renderNewCardForm();

    await submitNewCard(CARD_NUMBER);
    await pressButton('Pay £15.00');
    await screen.findByText('You’re in');

    expect(await phone.getStoredText()).not.toMatch(/5555 *5555|card-token/);
  });
});
