import { useLayoutEffect } from 'react';

import { dismissBanner, useBannerStore } from '../../stores/bannerStore';

/** Dismisses a booking's confirmation banner before it is drawn over a screen that says the same. */
export function useConfirmationBannerDismissal(bookingId) {
  const banner = useBannerStore(({ queue }) =>
    queue.find((queued) => queued.type === 'confirmation' && queued.bookingId === bookingId),
  );

  useLayoutEffect(() => {
    if (banner) {
      dismissBanner(banner.id);
    }
  }, [banner]);
}
