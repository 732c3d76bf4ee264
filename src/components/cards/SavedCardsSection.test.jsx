import { screen } from '@testing-library/react-native';

import { createSavedCard } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const DELETE_ROUTE = 'DELETE /cards/:id';

async function renderDeleteSheet() {
  const app = await renderApp({
    tab: 'Settings',
    routes: { 'GET /cards': { items: [createSavedCard()] }, [DELETE_ROUTE]: null },
  });
  await pressButton('Delete Visa ···· 4242');
  return app;
}

it('deletes a card after confirmation', async () => {
  const { server } = await renderDeleteSheet();
  server.setRoute('GET /cards', { items: [] });

  await pressButton('Delete card');

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen();
  expect(server.getRequests(DELETE_ROUTE)).toMatchObject([{ path: '/cards/card-1' }]);
});

it('keeps a card when the user cancels', async () => {
  const { server } = await renderDeleteSheet();

  await pressButton('Keep it');

  expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
});

it('reports a deletion that failed', async () => {
  const { server } = await renderDeleteSheet();
  server.setRoute(DELETE_ROUTE, createErrorResponse(500, 'internal_error'));

  await pressButton('Delete card');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
