import type { GameLaunch } from '@/api/generated';
import { escapeHtml } from '@/utils/html';

/**
 * Returns the page that holds a game in a sandboxed frame, so that the browser engine confines it.
 * Loading the game directly would not: on Android, react-native-webview gives a top-level page the
 * app's camera and microphone permissions, and allows a navigation if the app is slow to refuse it.
 *
 * `fontScale` joins the parameters in the fragment of `launchUrl`, because only Android's WebView
 * can zoom text, and it has no limit that suits every game.
 */
export function buildHostPage(
  { launchUrl, origin }: GameLaunch,
  title: string,
  fontScale: number,
): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; frame-src ${escapeHtml(origin)}">
<iframe
  title="${escapeHtml(title)}"
  src="${escapeHtml(`${launchUrl}&fontScale=${fontScale.toFixed(2)}`)}"
  sandbox="allow-scripts allow-same-origin"
  allow="camera 'none'; microphone 'none'; geolocation 'none'; autoplay"
  referrerpolicy="no-referrer"
  style="position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0"
></iframe>
</html>`;
}
