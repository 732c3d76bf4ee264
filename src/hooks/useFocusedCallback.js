import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that calls `callback` only while the screen has the focus. A response that
 * arrives after the user has left must not navigate from the screen that they are on by then.
 */
export function useFocusedCallback(callback) {
  const navigation = useNavigation();

  return function callIfFocused(value) {
    if (navigation.isFocused()) {
      callback(value);
    }
  };
}
