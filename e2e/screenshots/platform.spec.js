import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { openTab, setPhonePermissions, signIn } from '../support/steps/app';

const QUEUED_BANNER_COUNT = 30;

test.use({ shouldDismissBanners: false });

test('banner', async ({ page, backend, business, customer }) => {
  await customer.book(await business.createSession());
  await signIn(page, customer);
  const [registration] = await Promise.all([
    page.waitForRequest('**/devices'),
    setPhonePermissions(page, { push: 'granted' }),
  ]);

  // One banner leaves before a capture ends, so equal ones follow it.
  for (let count = 0; count < QUEUED_BANNER_COUNT; count += 1) {
    await backend.devApi.sendPushMessage({
      pushToken: registration.postDataJSON().pushToken,
      title: 'A place opened up',
      body: 'Hot Yoga, today at 19:15. Claim it within 15 minutes.',
      data: { type: 'waitlist', businessId: business.id },
    });
  }

  await expect(page.getByText('A place opened up')).toBeVisible();
  await captureScreen(page, 'banner');
});

test('offline with nothing stored', async ({ page, customer }) => {
  await signIn(page, customer);
  await goOffline(page);
  await openTab(page, 'Schedule');

  await captureScreen(page, 'offline-nothing-stored');
});

test('error boundary', async ({ page, customer }) => {
  // React logs the error that this test provokes.
  await page.removeAllListeners('console');
  const malformedBooking = { status: 'confirmed', session: { endsAt: '2999-01-01T00:00:00Z' } };
  const home = { upcomingBookings: [malformedBooking], waitlistEntries: [], chargeRequests: [] };
  await page.route('**/home', (route) => route.fulfill({ json: home }));
  await signIn(page, customer);

  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
