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
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
