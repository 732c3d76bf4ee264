import { act, waitFor } from '@testing-library/react-native';

import { createUser } from '../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../test/fakeServer';
import { renderAppHook } from '../../test/renderAppHook';
import { updateAccount } from '../api/account';

import { useAccount } from './account/useAccount';
import { useUserMutation } from './useApiMutation';

const RENAMED_USER = createUser({ name: 'Maya Reid' });

async function renderMutation(options) {
  const app = await renderAppHook(
    () => ({
      name: useAccount().data?.name,
      mutation: useUserMutation({ request: updateAccount, ...options }),
    }),
    { routes: { 'PATCH /account': RENAMED_USER } },
  );
  await waitFor(() => expect(app.result.current.name).toBe('Maya Okafor'));
  return app;
}

function submitNames(result, names) {
  return act(async () => names.forEach((name) => result.current.mutation.mutate({ name })));
}

function getSentNames(server) {
  return server.getRequests('PATCH /account').map(({ body }) => body.name);
}

it('ignores a call while another is pending', async () => {
  const { result, server } = await renderMutation();

  await submitNames(result, ['First', 'Second']);

  expect(getSentNames(server)).toEqual(['First']);
});

it('accepts a call after a failure', async () => {
  const { result, server } = await renderMutation();
  server.setRoute('PATCH /account', createErrorResponse(500, 'internal_error'));
  await submitNames(result, ['First']);

  await submitNames(result, ['Second']);

  expect(getSentNames(server)).toEqual(['First', 'Second']);
});

it('sends overlapping calls in order with isSerial', async () => {
  const { result, server } = await renderMutation({ isSerial: true });

  await submitNames(result, ['First', 'Second']);

  await waitFor(() => expect(getSentNames(server)).toEqual(['First', 'Second']));
});

it.each([
  ['success', RENAMED_USER],
  ['failure', createErrorResponse(409, 'invalid_state')],
])('refetches the queries in use after a %s', async (_, response) => {
  const { result, server } = await renderMutation();
  server.setRoute('PATCH /account', response);
  server.setRoute('GET /account', RENAMED_USER);

  await submitNames(result, ['Maya Reid']);

  await waitFor(() => expect(result.current.name).toBe('Maya Reid'));
});

it('shows the result before the refetch ends with getResultQueryKey', async () => {
  const { result, server } = await renderMutation({ getResultQueryKey: () => ['account'] });
  server.setRoute('GET /account', NO_RESPONSE);

  await submitNames(result, ['Maya Reid']);

  await waitFor(() => expect(result.current.name).toBe('Maya Reid'));
});

it('fails offline instead of queueing the request', async () => {
  const { result, phone } = await renderMutation();
  await phone.setIsConnected(false);

  await submitNames(result, ['Maya Reid']);

  await waitFor(() => expect(result.current.mutation.error?.code).toBe('network_error'));
});
