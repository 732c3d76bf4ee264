import { act, renderAsync, screen } from '@testing-library/react-native';

import { recordServerTime } from '../stores/clockStore';

import { CountdownTag } from './CountdownTag';

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T12:00:00Z') });
  recordServerTime(Date.parse('2027-01-14T09:00:00Z'));
  await renderAsync(<CountdownTag expiresAt="2027-01-14T09:00:05Z" />);
});

afterEach(() => jest.useRealTimers());

it('counts on the server’s clock when the phone’s is wrong', () => {
  expect(screen.getByText('0:05 left')).toBeOnTheScreen();
});

it('reads "Expired" at the deadline', async () => {
  await act(async () => jest.advanceTimersByTime(5000));

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});
