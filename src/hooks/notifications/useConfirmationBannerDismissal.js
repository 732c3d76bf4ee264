import { useLayoutEffect } from 'react';

import { dismissBanner, useBannerStore } from '../../stores/bannerStore';

/**
 * Dismisses a confirmation banner before it is drawn over a screen that says the same.
 *
 * @param {string} [recordId] The id of the confirmed booking or order.
 */
export function useConfirmationBannerDismissal(recordId) {
  const banner = useBannerStore(({ queue }) =>
    queue.find(
      ({ type, bookingId, orderId }) =>
        type === 'confirmation' && recordId && [bookingId, orderId].includes(recordId),
    ),
  );

  useLayoutEffect(() => {
    if (banner) {
      dismissBanner(banner.id);
    }
  }, [banner]);
}
