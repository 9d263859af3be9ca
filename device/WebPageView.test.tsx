import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { canIsolateWebPages, WebPageView } from './WebPageView';

jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { WebView: (props) => <View testID="webview" {...props} /> };
});

function renderWebView(onFailure = jest.fn()) {
  render(<WebPageView html="<p>Page</p>" onFailure={onFailure} />);
  return screen.getByTestId('webview');
}

it('gives the page no file URLs, location, camera, cookies or bridge', () => {
  const { props } = renderWebView();

  expect(props).toMatchObject({
    source: { html: '<p>Page</p>' },
    allowFileAccess: false,
    geolocationEnabled: false,
    mediaCapturePermissionGrantType: 'deny',
    incognito: true,
  });
  expect(props.onMessage).toBeUndefined();
});

it.each([
  ['about:blank', true],
  ['https://game.test/', true],
  ['tel:+447700900123', false],
  ['highbeam://settings', false],
])('decides a navigation to %s as %s', (url, isAllowed) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])('reports %s', (event) => {
  const onFailure = jest.fn();

  fireEvent(renderWebView(onFailure), event);

  expect(onFailure).toHaveBeenCalled();
});

it.each([
  ['17.7.2', false],
  ['18.3.2', false],
  ['18.4', true],
  ['18.10', true],
  ['26.0', true],
])('isolates pages on every Android version, and on iOS %s: %s', (version, expectedOnIos) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(canIsolateWebPages()).toBe(Platform.select({ ios: expectedOnIos, android: true }));
});
