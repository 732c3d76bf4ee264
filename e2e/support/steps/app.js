/** Launches the app. A `path` of `/pay/<token>` launches it from that payment link. */
export async function openApp(page, path = '/') {
  await page.goto(`${path}?hideDevTools`);
}

/** Launches the app and signs `user` in without the email code. */
export async function signIn(page, user) {
  await openApp(page);
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.waitFor();
  await page.evaluate((authSession) => window.passfoldDev.signIn(authSession), user.authSession);
  await emailField.waitFor({ state: 'hidden' });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Returns `{name, argument}` for each call to a fake service, such as `sharing.shareText`. */
export function getPhoneCalls(page) {
  return page.evaluate(() => window.passfoldDev.getPhoneCalls());
}

/** Changes permissions as the phone's settings would, and returns to the running app. */
export function setPhonePermissions(page, permissions) {
  return page.evaluate((values) => window.passfoldDev.setPermissions(values), permissions);
}

/** Resolves when the next WebSocket to the API has received its `ready` event. */
export function waitForLiveConnection(page) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => {
      if (socket.url().endsWith('/ws')) {
        socket.once('framereceived', resolve);
      }
    });
  });
}
