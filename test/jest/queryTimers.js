import { timeoutManager } from '@tanstack/react-query';

const timers = [];

function trackTimer(timer) {
  timers.push(timer);
  return timer;
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

/** Stops the retries, cache expiry and delayed storage writes of an app that has unmounted. */
export function clearQueryTimers() {
  timers.splice(0).forEach((timer) => clearTimeout(timer));
}
