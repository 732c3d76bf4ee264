import { screen } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function editProfileField(label, text, routes) {
  const app = await renderApp({ route: { name: 'EditProfile' }, routes });
  await screen.findByDisplayValue('Maya Okafor');
  await enterText(label, text);
  return app;
}

it('saves the trimmed name', async () => {
  const { server } = await editProfileField('Name', ' Maya Reid ', {
    'PATCH /account': createUser({ name: 'Maya Reid' }),
  });

  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /account')[0].body).toEqual({ name: 'Maya Reid', phone: '' });
});

it.each([
  ['Name', '  ', 'Enter a name'],
  ['Phone (optional)', 'call me', 'Enter a number like 07700 900123'],
])('shows the error of %s beside it', async (label, text, expected) => {
  await editProfileField(label, text);

  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  await editProfileField('Name', 'Maya Reid', {
    'PATCH /account': createErrorResponse(500, 'internal_error'),
  });

  await pressButton('Save');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Reid');
});

it('disables Save with the reason while offline', async () => {
  const { phone } = await editProfileField('Name', 'Maya Reid');

  await phone.setIsConnected(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Saving needs a connection')).toBeOnTheScreen();
});

it('keeps an edit when the user decides not to leave', async () => {
  await editProfileField('Name', 'Maya Reid');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Maya Reid');
});

it('leaves once the user agrees to discard an edit', async () => {
  await editProfileField('Name', 'Maya Reid');
  await pressButton('Back');

  await pressButton('Leave');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
