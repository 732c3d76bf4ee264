import { screen, waitFor } from '@testing-library/react-native';

import {
  createBooking,
  createBusiness,
  createChargeRequest,
  createNotification,
  createOrder,
  createSession,
  createWaitlistEntry,
} from '../test/factories';
import { pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { renderWaitlist } from '../test/renderWaitlist';

const NOTIFICATION = createNotification({ bookingId: 'booking-1' });
const BANNER_TITLE = 'Vinyasa Flow has moved';

const ROUTES = {
  'GET /notifications': { items: [NOTIFICATION], hasUnread: true },
  'GET /bookings/:id': createBooking(),
  'GET /charge-requests/:id': createChargeRequest(),
  'GET /orders/:id': createOrder(),
  'GET /waitlist/:id': createWaitlistEntry(),
  'GET /sessions/:id': createSession(),
};

describe('banners', () => {
  async function renderBanner() {
    const app = await renderApp({
      routes: ROUTES,
      services: { push: { getPermission: async () => 'denied' } },
    });
    await app.server.sendLiveEvent({ type: 'notification', notificationId: NOTIFICATION.id });
    return app;
  }

  it('shows a notification although push is denied', async () => {
    await renderBanner();

    expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['BookingConfirmed', { bookingId: 'booking-1' }, 'View booking'],
    ['PurchaseConfirmed', { orderId: 'order-1' }, 'View receipt'],
    ['ChargeRequest', { chargeRequestId: 'charge-request-1' }, 'View receipt'],
  ])('skips the confirmation that %s already shows', async (name, params, buttonName) => {
    const confirmation = {
      ...NOTIFICATION,
      id: 'booked',
      orderId: 'order-1',
      type: 'confirmation',
      title: 'Booked',
    };
    const { server } = await renderApp({
      route: { name, params },
      routes: {
        ...ROUTES,
        'GET /charge-requests/:id': createChargeRequest({ status: 'approved', orderId: 'order-1' }),
        'GET /notifications': { items: [NOTIFICATION, confirmation], hasUnread: true },
      },
    });
    await screen.findByRole('button', { name: buttonName });

    await server.sendLiveEvent({ type: 'notification', notificationId: confirmation.id });
    await server.sendLiveEvent({ type: 'notification', notificationId: NOTIFICATION.id });

    await screen.findByRole('button', { name: 'Dismiss notification' });
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it('opens the notification’s screen when pressed', async () => {
    await renderBanner();

    await pressButton(new RegExp(BANNER_TITLE));

    expect(await screen.findByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
  });

  it('does not show the same notification again when its push message arrives', async () => {
    const { phone } = await renderBanner();
    await pressButton('Dismiss notification');

    await phone.receivePushMessage(NOTIFICATION);

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('shows the next notification after one is dismissed', async () => {
    const { phone } = await renderBanner();
    await phone.receivePushMessage(
      createNotification({ id: 'notification-2', title: 'A place opened up' }),
    );

    await pressButton('Dismiss notification');

    expect(await screen.findByText('A place opened up')).toBeOnTheScreen();
  });
});

describe('opening a push message', () => {
  it.each([
    [{ bookingId: 'booking-1', orderId: 'order-1' }, 'GET /bookings/booking-1'],
    [{ waitlistEntryId: 'entry-1' }, 'GET /waitlist/entry-1'],
    [{ chargeRequestId: 'charge-request-1' }, 'GET /charge-requests/charge-request-1'],
    [{ orderId: 'order-1' }, 'GET /orders/order-1'],
  ])('with %j opens the screen that loads %s', async (targetIds, expectedRequest) => {
    const { phone, server } = await renderApp({ routes: ROUTES });

    await phone.openPushMessage(createNotification(targetIds));

    await waitFor(() => expect(server.getRequests(expectedRequest)).toHaveLength(1));
  });

  it.each([
    ['another business', createBusiness()],
    ['no business', null],
  ])('switches to its business while %s is active', async (_, business) => {
    const { phone, server } = await renderApp({ routes: ROUTES, business });
    server.setRoute('GET /businesses', { items: [createBusiness({ id: 'business-2' })] });

    await phone.openPushMessage({ ...NOTIFICATION, businessId: 'business-2' });

    expect(await screen.findByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
    expect(server.getRequests('GET /bookings/:id')).toMatchObject([
      { headers: { 'X-Business-Id': 'business-2' } },
    ]);
  });

  it('opens the inbox when its business is no longer linked', async () => {
    const { phone } = await renderApp({ routes: ROUTES });

    await phone.openPushMessage({ ...NOTIFICATION, businessId: 'business-2' });

    expect(await screen.findByText('It now starts at 18:30.')).toBeOnTheScreen();
  });
});

describe('the push permission', () => {
  it('is not requested before the user accepts the reason', async () => {
    const { services } = await renderWaitlist();

    expect(await screen.findByText('Don’t miss your place')).toBeOnTheScreen();
    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });

  it('registers the phone once it is granted', async () => {
    const { server } = await renderWaitlist();

    await pressButton('Notify me');

    await waitFor(() =>
      expect(server.getRequests('POST /devices')).toMatchObject([
        { body: { platform: 'ios', pushToken: 'push-token' } },
      ]),
    );
  });

  it('is not offered again after Not now', async () => {
    const { phone, restartApp } = await renderWaitlist();
    await pressButton('Not now');
    await restartApp();

    await phone.openPushMessage(createNotification({ waitlistEntryId: 'entry-1' }));

    expect(await screen.findByRole('button', { name: 'Leave waitlist' })).toBeOnTheScreen();
    expect(screen.queryByText('Don’t miss your place')).not.toBeOnTheScreen();
  });

  it('retries a failed registration after a reconnection', async () => {
    const { phone, server, services } = await renderWaitlist();
    services.push.register.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await pressButton('Notify me');
    await waitFor(() => expect(services.push.register).toHaveBeenCalled());

    await phone.setIsConnected(false);
    await phone.setIsConnected(true);

    await waitFor(() => expect(server.getRequests('POST /devices')).toHaveLength(1));
  });
});
