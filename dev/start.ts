/** Runs the dev API, Metro, the browser preview and the server of Depot Dash. Command-line flags go to the dev API. */
import { concurrently, type CloseEvent, type ConcurrentlyCommandInput } from 'concurrently';
import { networkInterfaces } from 'node:os';

import { findLanAddress } from './lanAddress';
import { waitUntilHealthy } from './waitUntilHealthy';

const apiArguments = process.argv.slice(2);
const isLan = apiArguments.includes('--lan');
const host = isLan ? findLanAddress(networkInterfaces()) : 'localhost';
const apiPort = process.env.PORT ?? '8080';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';
const gamePort = process.env.GAME_PORT ?? '8083';
const apiUrl = `http://${host}:${apiPort}`;

// EXPO_OFFLINE stops the Expo CLI from calling Expo's hosted services, which the app does not use.
const expoEnvironment = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', BROWSER: 'none' };

const processes: ConcurrentlyCommandInput[] = [
  {
    name: 'api',
    command: 'go -C server run ./dev {@}',
    env: {
      PORT: apiPort,
      PUBLIC_URL: process.env.PUBLIC_URL ?? apiUrl,
      GAME_ORIGIN: `http://${host}:${gamePort}`,
    },
    prefixColor: 'cyan',
  },
  {
    name: 'game',
    command: `tsx dev/games/serve.ts ${isLan ? '0.0.0.0' : '127.0.0.1'} ${gamePort}`,
    prefixColor: 'yellow',
  },
  {
    name: 'preview',
    command: `expo start dev/preview --web --localhost --port ${previewPort}`,
    env: expoEnvironment,
    prefixColor: 'magenta',
  },
  {
    name: 'metro',
    command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${metroPort}`,
    env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    raw: true, // Metro needs the terminal for its QR code and keyboard commands.
  },
];

function printAddresses(): void {
  console.log(`
Highbeam is running. The test logins are listed above. Press Ctrl-C to stop.
  Browser preview  http://localhost:${previewPort}
  Metro (phone)    http://${host}:${metroPort}
  API              ${apiUrl}
`);
}

async function runProcesses(): Promise<void> {
  const { result } = concurrently(processes, {
    additionalArguments: apiArguments,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    padPrefix: true,
  });
  const exitController = new AbortController();
  void waitUntilHealthy(apiUrl, exitController.signal).then((isHealthy) => {
    if (isHealthy) printAddresses();
  });

  try {
    await result;
  } catch (closeEvents) {
    const [{ command, exitCode }] = closeEvents as [CloseEvent];
    console.error(
      `\nStopped: the "${command.name}" process exited with ${exitCode}. Its output above names the cause.`,
    );
    process.exitCode = 1;
  } finally {
    exitController.abort();
  }
}

void runProcesses();
