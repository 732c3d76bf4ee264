import { screen } from '@testing-library/react-native';

import { createWaiver, createWaiverSignature, NOW } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderWaivers(items) {
  return renderApp({
    route: { name: 'Waivers' },
    routes: { 'GET /waivers': { items }, 'GET /waivers/:id/signature': createWaiverSignature() },
  });
}

it('says when there is no waiver', async () => {
  await renderWaivers([]);

  expect(await screen.findByText('Nothing to sign')).toBeOnTheScreen();
});

it('asks again for a waiver with a newer version', async () => {
  await renderWaivers([createWaiver({ version: 2, signedVersion: 1, signedAt: NOW })]);

  expect(await screen.findByText('Updated since you signed')).toBeOnTheScreen();
});

it('opens the answers of a signed waiver', async () => {
  await renderWaivers([createWaiver({ signedVersion: 1, signedAt: NOW })]);

  await pressButton(/Health declaration/);

  expect(await screen.findByText('Jo Park')).toBeOnTheScreen();
});
