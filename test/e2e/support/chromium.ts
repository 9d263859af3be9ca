import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell has no browser UI, so a page costs far less CPU. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Bytecode outlives a page load and optimised code does not, so only very hot code repays it. */
const V8_FLAGS = [
  '--no-flush-bytecode',
  '--invocation-count-for-maglev=5000',
  '--invocation-count-for-turbofan=30000',
  '--min-semi-space-size=32',
];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Launches Chromium with a fake camera and microphone, and with all traffic on loopback. */
export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    // The default of 10 ms wakes several threads for each audio stream 100 times a second.
    '--audio-buffer-size=2048',
    '--allow-loopback-in-peer-connection',
    '--webrtc-ip-handling-policy=default_public_interface_only',
    '--disable-gpu',
    // The pages of one context share a renderer, and with it the compiled bundle.
    '--process-per-site',
    `--js-flags=${V8_FLAGS.join(' ')}`,
    // The address bar's pop-ups cost about a second of CPU for each browser context.
    '--disable-features=WebRtcHideLocalIpsWithMdns,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,WebUIReloadButton,PreloadTopChromeWebUI',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
