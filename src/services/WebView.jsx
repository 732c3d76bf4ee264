import { WebView as NativeWebView } from 'react-native-webview';

// iOS checks frames against this list too, and some banks build their page in a `srcdoc` frame.
const ALLOWED_ORIGINS = ['http://*', 'https://*', 'about:srcdoc'];

/** Shows a third party's page, such as a bank's, and keeps none of its cookies or cache. */
export function WebView({ url, onError }) {
  return (
    <NativeWebView
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      incognito
      startInLoadingState
      onError={onError}
      onHttpError={onError}
    />
  );
}
