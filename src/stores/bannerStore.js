import { create } from 'zustand';

/** `queue` starts with the banner that is showing. */
export const useBannerStore = create(() => ({ queue: [], seenIds: [] }));

/**
 * Queues a banner. A notification that arrives both by push and over the WebSocket shows once.
 *
 * @param {import('../services/push').PushMessage} notification
 */
export function showBanner(notification) {
  const { queue, seenIds } = useBannerStore.getState();
  const id = notification.id ?? `local-${seenIds.length}`;
  if (!seenIds.includes(id)) {
    useBannerStore.setState({
      queue: [...queue, { ...notification, id }],
      seenIds: [...seenIds, id],
    });
  }
}

export function dismissBanner(id) {
  useBannerStore.setState(({ queue }) => ({ queue: queue.filter((banner) => banner.id !== id) }));
}

export function clearBanners() {
  useBannerStore.setState(useBannerStore.getInitialState());
}
