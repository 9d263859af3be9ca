import type { ComponentType } from 'react';
import { Platform } from 'react-native';

export interface WebPageViewProps {
  /** A complete page. It decides what it may frame, through its Content-Security-Policy. */
  html: string;
  /** The page failed to load, or the system ended the browser's process. */
  onFailure: () => void;
}

export type WebPageViewComponent = ComponentType<WebPageViewProps>;

/** False before iOS 18.4, where an app cannot stop a page from opening the system's file picker. */
export function canIsolateWebPages(): boolean {
  if (Platform.OS !== 'ios') return true;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Loaded on first use, to keep the library out of the app's start-up. */
function loadWebViewModule(): typeof import('react-native-webview') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a lazy import
  return require('react-native-webview');
}

/**
 * Fills its parent with a page that starts without cookies and has no bridge into the app.
 * The library's patch in patches/ cancels the picker of a file input, if `canIsolateWebPages()`.
 */
export function WebPageView({ html, onFailure }: WebPageViewProps) {
  const { WebView } = loadWebViewModule();

  return (
    <WebView
      source={{ html }}
      // The library opens a URL that fails this list in another app, so the list admits all of them
      // and the callback refuses.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => /^(https?:\/\/|about:blank$)/.test(url)}
      incognito
      allowFileAccess={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
