import { render } from '@testing-library/react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

function renderAndGetNativeProps(onError) {
  render(<WebView url="https://bank.test/challenge" onError={onError} />);
  return NativeWebView.mock.lastCall[0];
}

it('loads the URL without keeping cookies', () => {
  expect(renderAndGetNativeProps()).toMatchObject({
    source: { uri: 'https://bank.test/challenge' },
    incognito: true,
  });
});

it.each(['onError', 'onHttpError'])('reports the native %s event', (eventName) => {
  const onError = jest.fn();

  renderAndGetNativeProps(onError)[eventName]();

  expect(onError).toHaveBeenCalledTimes(1);
});
