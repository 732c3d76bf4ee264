import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['notifySuccess', 'success'],
  ['notifyError', 'error'],
])('%s plays the system’s %s pattern', (name, expected) => {
  haptics[name]();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(expected);
});
