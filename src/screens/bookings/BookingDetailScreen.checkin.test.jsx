import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createWaiver,
  createWaiverSignature,
  createWaiverStatus,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderBookingDetail } from '../../../test/renderBookingDetail';
import { drawSignature } from '../../../test/signature';

const INSIDE_WINDOW = '2027-01-14T17:45:00+00:00';
const CHECKED_IN = { status: 'checked_in', checkedInAt: INSIDE_WINDOW };

describe('Check in', () => {
  it('is disabled before the window, beside the time that it opens', async () => {
    await renderBookingDetail();

    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
    expect(screen.getByText('Check-in opens today, 17:30')).toBeOnTheScreen();
  });

  it('confirms with a haptic inside the window', async () => {
    const { services, updateBookingOn } = await renderBookingDetail({ now: INSIDE_WINDOW });
    updateBookingOn('POST /checkin', CHECKED_IN);

    await pressButton('Check in');

    expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
    expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it('shows the points that it earned', async () => {
    await renderBookingDetail({ now: INSIDE_WINDOW, booking: createBooking(CHECKED_IN) });

    expect(screen.getByText('10 points earned')).toBeOnTheScreen();
  });

  it('shows the refusal of the server', async () => {
    await renderBookingDetail({
      now: INSIDE_WINDOW,
      routes: { 'POST /checkin': createErrorResponse(409, 'checkin_window_closed') },
    });

    await pressButton('Check in');

    expect(await screen.findByText('Check-in isn’t open')).toBeOnTheScreen();
  });
});

describe('Check in with an unsigned waiver', () => {
  async function openWaiverFromCheckin() {
    const app = await renderBookingDetail({
      now: INSIDE_WINDOW,
      booking: createBooking({ waivers: [createWaiverStatus()] }),
      routes: {
        'POST /checkin': createErrorResponse(409, 'waiver_unsigned', { waiverIds: ['waiver-1'] }),
        'GET /waivers': { items: [createWaiver({ fields: [] })] },
        'POST /waivers/:id/sign': createWaiverSignature(),
      },
    });
    await pressButton('Check in');
    await pressButton('Sign form');
    await screen.findByText('Your signature');
    return app;
  }

  it('finishes by itself after the waiver is signed', async () => {
    const { updateBookingOn } = await openWaiverFromCheckin();
    updateBookingOn('POST /checkin', CHECKED_IN);

    await drawSignature();
    await pressButton('Submit');

    expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
  });

  it('is not repeated when the user leaves without signing', async () => {
    const { server } = await openWaiverFromCheckin();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeEnabled();
    expect(server.getRequests('POST /checkin')).toHaveLength(1);
  });
});
