import { WebView as NativeWebView } from 'react-native-webview';

/** Shows a third party's page, such as a bank's, and keeps none of its cookies or cache. */
export function WebView({ url, onError }) {
  return (
    <NativeWebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      onError={onError}
      onHttpError={onError}
    />
  );
}
