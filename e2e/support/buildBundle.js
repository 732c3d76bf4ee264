import { request } from '@playwright/test';

import { APP_URL } from './addresses';

/** Requests the bundle once, so that Metro's first build does not count towards a test's timeout. */
export default async function buildBundle() {
  const context = await request.newContext({
    baseURL: APP_URL,
    timeout: 900_000,
    failOnStatusCode: true,
  });
  const html = await (await context.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await context.get(bundlePath);
  await context.dispose();
}
