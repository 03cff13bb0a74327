import {render} from '@testing-library/react-native';
import type {WebViewProps} from 'react-native-webview';
import type {ShouldStartLoadRequest} from 'react-native-webview/lib/WebViewTypes';

import NativeHtmlView from '../NativeHtmlView';

const mockRenderWebView = jest.fn<null, [WebViewProps]>(() => null);
jest.mock('react-native-webview', () => ({
  WebView: (props: WebViewProps) => mockRenderWebView(props),
}));

it.each([
  ['about:blank', true],
  ['https://shop.test/', false],
  ['stillpost://auth', false],
])('answers a navigation to %s with %s', async (url, expectedAnswer) => {
  await render(
    <NativeHtmlView
      html="<p>Hi</p>"
      script="true;"
      height={40}
      onMessage={jest.fn()}
    />,
  );
  const webViewProps = mockRenderWebView.mock.lastCall?.[0];

  expect(
    webViewProps?.onShouldStartLoadWithRequest?.({
      url,
    } as ShouldStartLoadRequest),
  ).toBe(expectedAnswer);
});
