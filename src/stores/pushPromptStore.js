import { createUserStore } from './createUserStore';

export const usePushPromptStore = createUserStore('push-prompt', { isDismissed: false });

export function dismissPushPrompt() {
  usePushPromptStore.setState({ isDismissed: true });
}
