import { connectivity } from '../../src/services/connectivity';
import { fakeCalendar } from '../fakes/fakeCalendar';
import { recordPhoneCall } from '../fakes/fakePhoneStore';

const CREDENTIALS_KEY = 'passfold-dev.credentials';

function createRecorder(name) {
  return async (argument) => recordPhoneCall(name, argument);
}

function downloadFile({ fileName, content, mimeType }) {
  const link = document.createElement('a');
  link.href = `data:${mimeType},${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}

/** Stands in for the phone in the browser preview. The dev tools list the recorded calls. */
export const browserServices = {
  brightness: {
    raise: createRecorder('brightness.raise'),
    restore: createRecorder('brightness.restore'),
  },
  calendar: fakeCalendar,
  connectivity,
  haptics: {
    notifySuccess: createRecorder('haptics.notifySuccess'),
    notifyError: createRecorder('haptics.notifyError'),
  },
  links: {
    // The page's path stands in for a link that launches the app: /pay/<token>.
    onOpen(handler) {
      handler(`passfold:/${window.location.pathname}`);
      window.history.replaceState(null, '', `/${window.location.search}`);
      return () => {};
    },
    openSettings: createRecorder('links.openSettings'),
  },
  screenReader: { isEnabled: async () => false },
  sharing: {
    shareText: createRecorder('sharing.shareText'),
    async shareFile(file) {
      recordPhoneCall('sharing.shareFile', file);
      downloadFile(file);
    },
    deleteFiles: createRecorder('sharing.deleteFiles'),
  },
  tokenStorage: {
    load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
    save: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
  },
  WebView: ({ url, onError }) => (
    <iframe
      title="Web view"
      src={url}
      // A frame reports `load` for its error page too, so a request checks that `url` answers.
      onLoad={() => fetch(url, { mode: 'no-cors' }).catch(onError)}
      style={{ flex: 1, border: 0 }}
    />
  ),
};
