/** Messages that do not come from the app's own code. */
const IGNORED_MESSAGES = [
  // Chromium logs each error response and failed connection, including those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Chromium's software WebGL, on which Skia draws.
  /GL Driver Message|Automatic fallback to software WebGL/,
  // Screenshots are taken with reduced motion, which Reanimated points out in development.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // The web build of @gorhom/bottom-sheet logs this for each text input in a sheet.
  /^could not find scrollable ref!$/,
];

/** Appends the page's uncaught errors, console errors and console warnings to `problems`. */
export function collectConsoleProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
}
