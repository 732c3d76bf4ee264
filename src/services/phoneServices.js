import { brightness } from './brightness';
import { calendar } from './calendar';
import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { links } from './links';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { WebView } from './WebView';

/** The services that need only the phone. An entry point adds `server` and `push`. */
export const phoneServices = {
  brightness,
  calendar,
  connectivity,
  haptics,
  links,
  screenReader,
  sharing,
  tokenStorage,
  WebView,
};
