import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('mounts a failed tree again on Start again', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  Content.mockImplementation(() => <Text>Home</Text>);

  await pressButton('Start again');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
