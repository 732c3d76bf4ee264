import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import {
  createAuthSession,
  createBooking,
  createCompanion,
  createHome,
  createPaymentLink,
  createUser,
} from '../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../test/fakeServer';
import { enterText, pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';

import { usePartyDraftStore } from './stores/partyDraftStore';

async function renderWithStoredBooking(options) {
  const app = await renderApp({
    routes: { 'GET /home': createHome({ upcomingBookings: [createBooking()] }) },
    ...options,
  });
  await waitFor(async () => expect(await app.phone.getStoredText()).toContain('K7M2Q9XA'));
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  const sheet = within(await screen.findByLabelText('Sign out?'));
  await userEvent.press(sheet.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Email');
}

async function signIn(server, user) {
  server.setRoute('POST /auth/code', null);
  server.setRoute('POST /auth/verify', createAuthSession({ user }));
  await enterText('Email', user.email);
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

it('shows the stored Home after a restart without a request', async () => {
  const { server, restartApp } = await renderWithStoredBooking();

  await restartApp();

  expect(screen.getByText('Vinyasa Flow')).toBeOnTheScreen();
  expect(server.getRequests('GET /home')).toHaveLength(1);
});

it('opens a payment link after sign-in', async () => {
  const { phone, server } = await renderApp({
    user: null,
    routes: { 'GET /payment-links/a-B_1': createPaymentLink() },
  });
  await phone.openUrl('passfold://pay/a-B_1');

  await signIn(server, createUser());

  expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
});

it('returns to the picker when the active business is unlinked', async () => {
  const { server } = await renderApp();
  server.setRoute('GET /businesses', { items: [] });

  await server.closeSockets(4403);

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

it('signs out when the token is revoked', async () => {
  const { server, services } = await renderApp();
  server.setRoute('GET /businesses', createErrorResponse(401, 'unauthenticated'));

  await server.closeSockets(4401);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(await services.tokenStorage.load()).toBeNull();
});

it('explains a sign-out that the server caused', async () => {
  await renderApp({ routes: { 'GET /home': createErrorResponse(401, 'unauthenticated') } });

  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
});

it('stays signed in after a server error', async () => {
  const { services } = await renderApp({
    routes: { 'GET /home': createErrorResponse(500, 'internal_error') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await services.tokenStorage.load()).not.toBeNull();
});

it('discards at sign-in the stores of a user whose token was lost', async () => {
  const { phone, restartApp, server, services } = await renderApp();
  usePartyDraftStore.setState({ companions: [createCompanion({ name: 'Sam Vale' })] });
  await services.tokenStorage.clear();
  await restartApp();

  await signIn(server, createUser({ id: 'user-2', email: 'jo@example.com' }));

  await screen.findByRole('tab', { name: 'Home' });
  expect(await phone.getStoredText()).not.toContain('Sam Vale');
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { server } = await renderApp({ tab: 'Settings' });

    await signOut();

    expect(server.getRequests('POST /auth/sign-out')).toMatchObject([
      { headers: { Authorization: 'Bearer auth-token' } },
    ]);
  });

  it('unregisters push', async () => {
    const { services } = await renderApp({ tab: 'Settings' });

    await signOut();

    expect(services.push.unregister).toHaveBeenCalled();
  });

  it.each([true, false])(
    'leaves nothing on the phone when isConnected is %s',
    async (isConnected) => {
      const { phone, services } = await renderWithStoredBooking({ tab: 'Settings' });
      await phone.setIsConnected(isConnected);

      await signOut();

      await waitFor(() => expect(services.sharing.deleteFiles).toHaveBeenCalled());
      expect(await services.tokenStorage.load()).toBeNull();
      expect(await phone.getStoredText()).not.toMatch(/user-1|business-1/);
    },
  );

  it('shows the next user nothing of the previous one', async () => {
    const { server } = await renderWithStoredBooking({ tab: 'Settings' });
    await signOut();
    server.setRoute('GET /home', NO_RESPONSE);

    await signIn(server, createUser({ id: 'user-2', email: 'jo@example.com' }));

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    expect(screen.queryByText('Vinyasa Flow')).not.toBeOnTheScreen();
  });
});
