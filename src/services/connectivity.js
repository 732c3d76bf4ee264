import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability test calls a third-party host. The app checks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /**
   * Calls `handler` with whether the phone has a network, now and after each change.
   *
   * @param {(isConnected: boolean) => void} handler
   * @returns {() => void} Unsubscribes.
   */
  onChange(handler) {
    // A null `isConnected` means unknown, which must not disable the app.
    return NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
  },
};
