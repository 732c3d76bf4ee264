import * as Linking from 'expo-linking';

export const links = {
  /**
   * Calls `handler` with the URL that launched the app, if any, and with each later one.
   *
   * @param {(url: string) => void} handler
   * @returns {() => void} Unsubscribes.
   */
  onOpen(handler) {
    Linking.getInitialURL().then((url) => url && handler(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
    return () => subscription.remove();
  },

  /** Opens the app's page in the phone's settings, where permissions are changed. */
  openSettings: () => Linking.openSettings(),
};
