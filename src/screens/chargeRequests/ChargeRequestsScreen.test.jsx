import { screen } from '@testing-library/react-native';

import { createChargeRequest } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderChargeRequests(items) {
  return renderApp({
    route: { name: 'ChargeRequests' },
    routes: { 'GET /charge-requests': { items }, 'GET /charge-requests/:id': items[0] },
  });
}

it('explains an empty list', async () => {
  await renderChargeRequests([]);

  expect(await screen.findByText('No charge requests')).toBeOnTheScreen();
});

it('lists a pending request above a newer past one', async () => {
  await renderChargeRequests([
    createChargeRequest({ id: 'charge-request-2', reason: 'Towel', status: 'declined' }),
    createChargeRequest(),
  ]);

  const [firstRow] = await screen.findAllByRole('button', { name: /£20.00/ });

  expect(firstRow).toHaveTextContent(/Mat hire/);
});

it('opens a past request', async () => {
  await renderChargeRequests([createChargeRequest({ status: 'declined' })]);

  await pressButton(/Mat hire/);

  expect(await screen.findByText('You declined this request')).toBeOnTheScreen();
});
