import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createAuthSession, createBusiness } from '../../../test/factories';
import { createErrorResponse, TIMEOUT } from '../../../test/fakeServer';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { recordServerTime } from '../../stores/clockStore';

async function openCodeScreen(routes) {
  const app = await renderApp({
    user: null,
    routes: { 'POST /auth/code': null, 'POST /auth/verify': createAuthSession(), ...routes },
  });
  await enterText('Email', 'maya@example.com');
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return app;
}

function pasteCode(code) {
  return fireEventAsync.changeText(screen.getByLabelText('6-digit code'), code);
}

it('submits a pasted code by itself', async () => {
  const { server } = await openCodeScreen();

  await pasteCode('481 902');

  await screen.findByText('No places yet');
  expect(server.getRequests('POST /auth/verify')).toMatchObject([
    { body: { email: 'maya@example.com', code: '481902' } },
  ]);
});

it('does not submit an incomplete code', async () => {
  const { server } = await openCodeScreen();

  await pasteCode('48190');

  expect(server.getRequests('POST /auth/verify')).toEqual([]);
});

it('opens Home for a user with one business', async () => {
  await openCodeScreen({ 'GET /businesses': { items: [createBusiness()] } });

  await pasteCode('481902');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('says that a wrong code did not work', async () => {
  await openCodeScreen({ 'POST /auth/verify': createErrorResponse(401, 'invalid_auth_code') });

  await pasteCode('000000');

  expect(await screen.findByText('Code didn’t work')).toBeOnTheScreen();
});

it('says how long a lockout lasts', async () => {
  const lockout = createErrorResponse(429, 'rate_limited', undefined, { 'retry-after': '900' });
  await openCodeScreen({ 'POST /auth/verify': lockout });

  await pasteCode('481902');

  expect(await screen.findByText('Try again in 15 minutes.')).toBeOnTheScreen();
});

it('submits the same code on Retry after a timeout', async () => {
  const { server } = await openCodeScreen({ 'POST /auth/verify': TIMEOUT });
  await pasteCode('481902');
  await screen.findByText('That took too long');
  server.setRoute('POST /auth/verify', createAuthSession());

  await pressButton('Retry');

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

it('counts down instead of offering a new code at first', async () => {
  await openCodeScreen();

  expect(screen.getByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('sends a new code once the countdown has ended', async () => {
  const { server } = await openCodeScreen();
  await act(async () => recordServerTime(Date.parse('2027-01-14T09:05:00Z')));

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

it('returns to the typed email on Change email', async () => {
  await openCodeScreen();

  await pressButton('Change email');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});
