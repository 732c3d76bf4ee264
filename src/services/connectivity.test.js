import NetInfo from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports an isConnected of %s as %s', (isConnected, expected) => {
  const handler = jest.fn();
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected }));

  connectivity.onChange(handler);

  expect(handler).toHaveBeenCalledWith(expected);
});
