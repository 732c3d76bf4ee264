import { screen, waitFor } from '@testing-library/react-native';

import {
  createBooking,
  createBookingSummary,
  createBusiness,
  createHome,
  createPack,
  createScheduleDay,
  createSession,
  createWallet,
} from '../test/factories';
import { openTab, pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';

const ROUTES = {
  'GET /home': createHome({ upcomingBookings: [createBooking()] }),
  'GET /wallet': createWallet({ entitlements: [createPack()] }),
  'GET /schedule-days': { items: [createScheduleDay()] },
  'GET /sessions': { items: [createSession({ id: 'session-2', title: 'Hot Yoga' })] },
};

/** Views Home and Schedule online, waits for the cache to reach storage, and starts again offline. */
async function startOffline(routes) {
  const app = await renderApp({ tab: 'Schedule', routes: { ...ROUTES, ...routes } });
  await waitFor(async () => expect(await app.phone.getStoredText()).toContain('Hot Yoga'));
  await app.phone.setIsConnected(false);
  await app.restartApp();
  return app;
}

it('shows Home with the time of its last update', async () => {
  await startOffline();

  expect(screen.getByText('Vinyasa Flow')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it('shows the code of a booking that was never opened, in one tap', async () => {
  await startOffline();

  await pressButton('Show code');

  expect(await screen.findByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
  expect(screen.getByText('K7M2 Q9XA')).toBeOnTheScreen();
});

it('shows a wallet that was never opened', async () => {
  await startOffline();

  await openTab('Wallet');

  expect(await screen.findByText('10-class pack')).toBeOnTheScreen();
});

it('lists the businesses', async () => {
  await startOffline();

  await pressButton(/switch place/);

  expect(await screen.findByText('Your places')).toBeOnTheScreen();
  expect(screen.getByText('Northside Studio')).toBeOnTheScreen();
});

it('has the codes of a business that was never opened', async () => {
  const spa = createBusiness({
    id: 'business-2',
    name: 'Linden Spa',
    nextBooking: createBookingSummary(),
  });
  await startOffline({ 'GET /businesses': { items: [createBusiness(), spa] } });
  await pressButton(/switch place/);

  await pressButton(/^Linden Spa/);

  expect(await screen.findByRole('button', { name: 'Linden Spa, switch place' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show code' })).toBeOnTheScreen();
});

it('shows a viewed schedule day with Book disabled', async () => {
  await startOffline();

  await openTab('Schedule');

  expect(await screen.findByRole('button', { name: 'Book Hot Yoga at 18:00' })).toBeDisabled();
});

it('enables Book again when the network returns', async () => {
  const { phone } = await startOffline();
  await openTab('Schedule');

  await phone.setIsConnected(true);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Book Hot Yoga at 18:00' })).toBeEnabled(),
  );
});
