import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

it('closes on Android’s back button and stays on the screen below', async () => {
  await renderApp({ tab: 'Settings' });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
