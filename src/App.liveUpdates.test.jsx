import { screen, waitFor } from '@testing-library/react-native';

import { createChargeRequest, createHome, createSession } from '../test/factories';
import { renderApp } from '../test/renderApp';
import { renderSchedule } from '../test/renderSchedule';

const AVAILABILITY_EVENT = {
  type: 'availability',
  sessionId: 'session-1',
  revision: 2,
  remainingCapacity: 3,
  bookedCount: 9,
};

it('shows new availability without a request', async () => {
  const { server } = await renderSchedule();
  await screen.findByText('8 left');

  await server.sendLiveEvent(AVAILABILITY_EVENT);

  expect(await screen.findByText('3 left')).toBeOnTheScreen();
  expect(server.getRequests('GET /sessions')).toHaveLength(1);
});

it('reloads the schedule when a session changes', async () => {
  const { server } = await renderSchedule();
  await screen.findByText('8 left');
  server.setRoute('GET /sessions', { items: [createSession({ title: 'Slow Flow' })] });

  await server.sendLiveEvent({ type: 'schedule' });

  expect(await screen.findByText('Slow Flow')).toBeOnTheScreen();
});

it.each(['charge_request', 'ready'])('reloads Home after a %s event', async (type) => {
  const { server } = await renderApp();
  server.setRoute('GET /home', createHome({ chargeRequests: [createChargeRequest()] }));

  await server.sendLiveEvent({ type });

  expect(await screen.findByText('Approve £20.00?')).toBeOnTheScreen();
});

it('reloads once for a burst of events', async () => {
  const { server } = await renderApp();
  server.setRoute('GET /home', createHome({ chargeRequests: [createChargeRequest()] }));

  await server.sendLiveEvent({ type: 'wallet' }, { type: 'charge_request' });

  await screen.findByText('Approve £20.00?');
  expect(server.getRequests('GET /home')).toHaveLength(2);
});

it('disconnects in the background', async () => {
  const { server, phone } = await renderApp();

  await phone.setIsForeground(false);

  expect(server.getOpenSockets()).toHaveLength(0);
});

it('reconnects in the foreground', async () => {
  const { server, phone } = await renderApp();
  await phone.setIsForeground(false);

  await phone.setIsForeground(true);

  await waitFor(() => expect(server.getOpenSockets()).toHaveLength(1));
});

it('goes offline when the connection drops and the server does not answer', async () => {
  const { server } = await renderApp();
  server.setIsReachable(false);

  await server.closeSockets();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});
