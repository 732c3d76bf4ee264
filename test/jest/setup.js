import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { clearQueryTimers } from './queryTimers';

configure({ asyncUtilTimeout: 15_000 });

// Refetches and countdowns run on real timers and can render between any two steps of a test, so
// React must not demand `act` around every update. Tests wait for results with `findBy…`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(clearQueryTimers);

const consoleMessages = [];
console.warn = (...values) => consoleMessages.push(format(...values));
console.error = console.warn;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test logged warnings or errors:\n\n${messages.join('\n\n')}`);
  }
});
