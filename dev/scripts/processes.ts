import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { networkInterfaces } from 'node:os';

import { exitWithMessage } from './prerequisites';

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return address ?? exitWithMessage('--lan needs a network. Join the same Wi-Fi as the phone.');
}

/** An empty `apiUrl` runs the app on the in-memory fake server. */
export function createExpoCommand(options: {
  port: string;
  apiUrl: string;
  isLan: boolean;
}): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `expo start dev --dev-client --port ${options.port} ${options.isLan ? '--lan' : '--localhost'}`,
    // Expo then needs no account, and downloads nothing.
    env: {
      EXPO_PUBLIC_DEV_API_URL: options.apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  };
}

/** Runs `commands` until one of them exits or the user presses Ctrl-C, then stops them all. */
export function runProcesses(commands: ConcurrentlyCommandInput[]): void {
  concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    killTimeout: 5000,
    prefixColors: 'auto',
  }).result.then(
    // Exits at once: the timers of `killTimeout` would keep the process alive.
    () => process.exit(0),
    () => process.exit(1),
  );
}
