import { Platform } from 'react-native';

// Each side imports modules that throw on the other, so only one may be evaluated.
if (Platform.OS === 'web') {
  require('./startInBrowser');
} else {
  require('./startOnPhone');
}
