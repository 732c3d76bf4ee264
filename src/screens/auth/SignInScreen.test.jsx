import { screen } from '@testing-library/react-native';

import { createErrorResponse, NETWORK_ERROR, NO_RESPONSE } from '../../../test/fakeServer';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function submitEmail(email, response = null) {
  const app = await renderApp({ user: null, routes: { 'POST /auth/code': response } });
  await enterText('Email', email);
  await pressButton('Send code');
  return app;
}

it('sends a code to the normalised email', async () => {
  const { server } = await submitEmail(' Maya@Example.com ');

  await screen.findByText('Check your email');
  expect(server.getRequests('POST /auth/code')).toMatchObject([
    { body: { email: 'maya@example.com' } },
  ]);
});

it('rejects a malformed email without a request', async () => {
  const { server } = await submitEmail('maya@');

  expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

it('disables Send code while the request is pending', async () => {
  await submitEmail('maya@example.com', NO_RESPONSE);

  expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeDisabled();
});

it('keeps the email when the server is unreachable', async () => {
  await submitEmail('maya@example.com', NETWORK_ERROR);

  expect(await screen.findByText('Can’t reach Passfold')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

it('sends the code on Retry', async () => {
  const { server } = await submitEmail('maya@example.com', NETWORK_ERROR);
  await screen.findByText('Can’t reach Passfold');
  server.setRoute('POST /auth/code', null);

  await pressButton('Retry');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('lets a rate-limited user enter an earlier code', async () => {
  await submitEmail('maya@example.com', createErrorResponse(429, 'rate_limited'));

  await pressButton('I already have a code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
