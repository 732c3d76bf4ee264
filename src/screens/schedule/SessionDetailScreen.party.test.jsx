import { screen } from '@testing-library/react-native';

import { createCompanion, createSession } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { enterText, pressButton, selectOption } from '../../../test/interactions';
import { renderSessionDetail } from '../../../test/renderSessionDetail';

async function openPartyEditor(options) {
  const app = await renderSessionDetail(options);
  await pressButton('Add people');
  return app;
}

async function addCompanion(name, email = '') {
  await enterText('Their name', name);
  await enterText(/^Their email/, email);
  await pressButton('Add to booking');
}

async function selectTheyPay() {
  await screen.findByRole('button', { name: 'Done' });
  await selectOption('They pay');
}

async function bookParty(server) {
  await pressButton('Done');
  await pressButton('Book');
  await screen.findByRole('heading', { name: 'Checkout' });
  return server.getRequests('POST /bookings')[0].body.companions;
}

it('books a guest without an email', async () => {
  const { server } = await openPartyEditor();

  await addCompanion('Sam');

  expect(await bookParty(server)).toEqual([{ name: 'Sam', paysOwn: false }]);
});

it('books a companion who pays their own way', async () => {
  const { server } = await openPartyEditor();

  await addCompanion('Sam', 'Sam@Example.com');
  await selectTheyPay();

  expect(await bookParty(server)).toEqual([
    { name: 'Sam', email: 'sam@example.com', paysOwn: true },
  ]);
});

it('adds an earlier companion with one tap', async () => {
  const { server } = await openPartyEditor({
    routes: { 'GET /companions': { items: [createCompanion()] } },
  });

  await pressButton('Add Jo Park');

  expect(await bookParty(server)).toEqual([
    { name: 'Jo Park', email: 'jo@example.com', paysOwn: false },
  ]);
});

it('leaves a removed companion out of the booking', async () => {
  const { server } = await openPartyEditor();
  await addCompanion('Sam');

  await pressButton('Remove Sam');

  expect(await bookParty(server)).toEqual([]);
});

it('saves an edit to a companion who keeps their email', async () => {
  const { server } = await openPartyEditor();
  await addCompanion('Sma', 'sam@example.com');

  await pressButton('Edit Sma');
  await enterText('Their name', 'Sam');
  await pressButton('Save');

  expect(await bookParty(server)).toEqual([
    { name: 'Sam', email: 'sam@example.com', paysOwn: false },
  ]);
});

it('asks for an email before a guest can pay their own way', async () => {
  await openPartyEditor();
  await addCompanion('Sam');

  await selectTheyPay();

  expect(
    await screen.findByText('Add their email, so that we can send the payment link'),
  ).toBeOnTheScreen();
});

it('keeps what was typed beside a specific error', async () => {
  await openPartyEditor();

  await addCompanion('Sam', 'maya@example.com');
  await screen.findByText('That’s your own email, so enter theirs');

  expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Sam');
});

it('keeps what was typed when the session fills', async () => {
  const { server } = await openPartyEditor();
  await enterText('Their name', 'Sam');
  server.setRoute('GET /sessions/:id', createSession({ remainingCapacity: 0 }));

  await server.sendLiveEvent({ type: 'schedule' });

  await screen.findByText('Join waitlist', { includeHiddenElements: true });
  expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Sam');
});

it('offers no further companion once the party is at its limit', async () => {
  await openPartyEditor({ session: createSession({ maxPartySize: 2 }) });

  await addCompanion('Sam');
  await screen.findByText('2 of 2');

  expect(screen.queryByRole('button', { name: 'Add someone else' })).not.toBeOnTheScreen();
});

it('disables They pay less than 80 minutes before the start', async () => {
  await openPartyEditor({ now: '2027-01-14T17:00:00Z' });

  expect(await screen.findByRole('radio', { name: 'They pay' })).toBeDisabled();
});

it('says that the booker advances a companion’s share of a private hire', async () => {
  await openPartyEditor({ session: createSession({ pricingUnit: 'booking' }) });

  await addCompanion('Sam', 'sam@example.com');
  await selectTheyPay();

  expect(await screen.findByText(/You pay their share now, and get it back/)).toBeOnTheScreen();
});

it('offers the waitlist to a party that does not fit', async () => {
  await openPartyEditor({ session: createSession({ remainingCapacity: 1 }) });

  await addCompanion('Sam');
  await pressButton('Done');

  expect(
    await screen.findByText('Remove someone to book now, or wait for 2 places together.'),
  ).toBeOnTheScreen();
});

it('names the companion whom the server refuses', async () => {
  const details = { reason: 'email_invalid', companionIndex: 0 };
  await openPartyEditor({
    routes: { 'POST /bookings': createErrorResponse(422, 'invalid_party', details) },
  });
  await addCompanion('Sam', 'sam@example.com');
  await pressButton('Done');

  await pressButton('Book');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Check Sam’s detailsTheir email doesn’t look right',
  );
});
