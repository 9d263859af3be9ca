import * as Linking from 'expo-linking';

export interface LinkService {
  /**
   * Calls `listener` with the URL that launched the app and with each later one. Returns the
   * unsubscribe function.
   */
  subscribe: (listener: (url: string) => void) => () => void;
  /** Opens `url` in the browser or in the app that handles it. */
  openUrl: (url: string) => Promise<void>;
}

export const links: LinkService = {
  subscribe(listener) {
    function emitUrl(url: string) {
      // The native module keeps the last URL, which a remounted app would open again.
      Linking.clearInitialURL();
      listener(url);
    }

    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) emitUrl(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => emitUrl(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
