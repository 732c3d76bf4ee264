import * as Brightness from 'expo-brightness';

import { brightness } from './brightness';

jest.mock('expo-brightness', () => {
  let level;
  return {
    getBrightnessAsync: async () => level,
    async setBrightnessAsync(newLevel) {
      level = newLevel;
    },
  };
});

beforeEach(() => Brightness.setBrightnessAsync(0.4));
afterEach(() => brightness.restore());

it('raises the screen to full brightness', async () => {
  await brightness.raise();

  expect(await Brightness.getBrightnessAsync()).toBe(1);
});

it.each([[['raise', 'restore']], [['raise', 'raise', 'restore']], [['restore']]])(
  'returns to the original level after the overlapping calls %j',
  async (names) => {
    await Promise.all(names.map((name) => brightness[name]()));

    expect(await Brightness.getBrightnessAsync()).toBe(0.4);
  },
);

it('remembers the original level when one code replaces another', async () => {
  await brightness.raise();
  await Promise.all([brightness.restore(), brightness.raise()]);

  await brightness.restore();

  expect(await Brightness.getBrightnessAsync()).toBe(0.4);
});
