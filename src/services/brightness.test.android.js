import * as Brightness from 'expo-brightness';

import { brightness } from './brightness';

jest.mock('expo-brightness', () => ({
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

it('gives control back to the system instead of setting a fixed level', async () => {
  await brightness.raise();
  await brightness.restore();

  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1]]);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});
