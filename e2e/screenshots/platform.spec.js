import { signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.describe(() => {
  test.use({ shouldDismissBanners: false });

  test('banner', async ({ page, business, customer }) => {
    await customer.book(await business.createSession());
    await signIn(page, customer);
    await expect(page.getByRole('button', { name: 'Show code' })).toBeVisible();
    await customer.createChargeRequest();
    await expect(page.getByRole('button', { name: 'Dismiss notification' })).toBeVisible();
    await captureScreen(page, 'banner');
  });
});
