import { waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: jest.fn(async () => null),
}));

it('delivers the URL that launched the app', async () => {
  const handler = jest.fn();
  Linking.getInitialURL.mockResolvedValueOnce('passfold://pay/launch');

  links.onOpen(handler);

  await waitFor(() => expect(handler).toHaveBeenCalledWith('passfold://pay/launch'));
});

it('delivers a URL that opens the running app', () => {
  const handler = jest.fn();
  links.onOpen(handler);
  const [, nativeListener] = Linking.addEventListener.mock.lastCall;

  nativeListener({ url: 'passfold://pay/later' });

  expect(handler).toHaveBeenCalledWith('passfold://pay/later');
});
