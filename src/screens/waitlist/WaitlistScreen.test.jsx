import { act, screen } from '@testing-library/react-native';

import {
  createBooking,
  createCompanion,
  createHold,
  createOffer,
  createSessionSummary,
  createWaitlistEntry,
} from '../../../test/factories';
import { createDeferredResponse, createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderWaitlist } from '../../../test/renderWaitlist';

describe('while waiting', () => {
  it('shows the position', async () => {
    await renderWaitlist({ entry: createWaitlistEntry({ position: 2 }) });

    expect(await screen.findByText('2nd')).toBeOnTheScreen();
  });

  it('offers push notifications', async () => {
    await renderWaitlist();

    expect(await screen.findByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
  });

  it('shows an offer that arrives as a live event', async () => {
    const { server } = await renderWaitlist();
    await screen.findByText('1st');
    server.setRoute('GET /waitlist/:id', createOffer());

    await server.sendLiveEvent({ type: 'waitlist' });

    expect(await screen.findByText('A place opened up')).toBeOnTheScreen();
  });

  it('leaves the waitlist after a confirmation', async () => {
    const { server } = await renderWaitlist({ routes: { 'DELETE /waitlist/:id': null } });
    await pressButton('Leave waitlist');
    server.setRoute('GET /waitlist/:id', createWaitlistEntry({ status: 'left' }));

    await pressButton('Leave');
    await screen.findByText('You’ve left the waitlist');

    expect(server.getRequests('DELETE /waitlist/entry-1')).toHaveLength(1);
  });
});

describe('with an offer', () => {
  it('counts down on the server’s clock', async () => {
    await renderWaitlist({ entry: createOffer(), now: '2027-01-14T09:05:01Z' });

    expect(await screen.findByRole('timer')).toHaveTextContent(/^9:\d\dyours until 09:15/);
  });

  it('opens Checkout from Claim', async () => {
    await renderWaitlist({ entry: createOffer() });

    await pressButton('Claim');

    expect(await screen.findByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
  });

  it('claims with the companions that the user adds', async () => {
    const { server } = await renderWaitlist({
      entry: createOffer({ partySize: 2 }),
      routes: { 'GET /companions': { items: [createCompanion()] } },
    });
    await pressButton('Add people');
    await pressButton('Add Jo Park');
    await pressButton('Done');

    await pressButton('Claim');
    await screen.findByRole('heading', { name: 'Checkout' });

    expect(server.getRequests('POST /waitlist/:id/claim')[0].body).toEqual({
      companions: [createCompanion()],
    });
  });

  it('says when Claim would take only part of the offer', async () => {
    await renderWaitlist({ entry: createOffer({ partySize: 3 }) });

    expect(await screen.findByRole('button', { name: 'Claim 1 of 3 places' })).toBeOnTheScreen();
  });

  it('stays on Home when a claim succeeds after the user has gone back', async () => {
    const claim = createDeferredResponse();
    await renderWaitlist({
      entry: createOffer(),
      routes: { 'POST /waitlist/:id/claim': claim.promise },
    });
    await pressButton('Claim');
    await pressButton('Back');

    await act(async () => claim.resolve(createHold()));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('disables Claim while offline', async () => {
    const { phone } = await renderWaitlist({ entry: createOffer() });
    await screen.findByRole('timer');

    await phone.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
  });

  it('shows the offer as expired when the claim comes too late', async () => {
    const { server } = await renderWaitlist({
      entry: createOffer(),
      routes: { 'POST /waitlist/:id/claim': createErrorResponse(409, 'offer_expired') },
    });
    await screen.findByRole('timer');
    server.setRoute('GET /waitlist/:id', createOffer({ status: 'expired' }));

    await pressButton('Claim');

    expect(await screen.findByText('This offer has expired')).toBeOnTheScreen();
  });
});

describe('once ended', () => {
  it('leads from an expired offer back to the session', async () => {
    await renderWaitlist({ entry: createOffer({ status: 'expired' }) });

    await pressButton('Check availability');

    expect(await screen.findByRole('heading', { name: 'Vinyasa Flow' })).toBeOnTheScreen();
  });

  it('leads from a cancelled session to the Schedule', async () => {
    const session = createSessionSummary({ status: 'cancelled' });
    await renderWaitlist({ entry: createWaitlistEntry({ status: 'expired', session }) });

    await pressButton('Find another time');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it.each([
    ['pending_payment', 'Continue to checkout'],
    ['confirmed', 'View booking'],
    ['cancelled', 'Check availability'],
  ])('offers a claimed entry whose booking is %s "%s"', async (status, expected) => {
    await renderWaitlist({
      entry: createOffer({ status: 'claimed', bookingId: 'booking-1' }),
      routes: { 'GET /bookings/:id': createBooking({ status }) },
    });

    expect(await screen.findByRole('button', { name: expected })).toBeOnTheScreen();
  });
});
