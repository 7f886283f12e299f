import { execa } from 'execa';
import { DEV_APP_DIRECTORY } from '../../scripts/prepare-public-directory';
import type { Addresses } from './addresses';

const STOP_TIMEOUT_MS = 2000;

/** Starts the Expo dev server for dev/app. Only its errors and warnings reach the terminal. */
export function startExpoServer({ apiPort, appPort, lanHosts }: Addresses) {
  const hostType = lanHosts.length > 0 ? 'lan' : 'localhost';
  const subprocess = execa('expo', ['start', '--port', String(appPort), '--host', hostType], {
    cwd: DEV_APP_DIRECTORY,
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      // Even offline, Expo would otherwise try to download the desktop debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
      BROWSER: 'none',
      // With CI set, Metro does not watch files.
      CI: undefined,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    forceKillAfterDelay: STOP_TIMEOUT_MS,
    reject: false,
  });
  let isStopping = false;

  async function stop(): Promise<void> {
    isStopping = true;
    subprocess.kill();
    await subprocess;
  }

  function onUnexpectedExit(listener: () => void): void {
    void subprocess.then(() => isStopping || listener());
  }

  return { url: `http://localhost:${appPort}`, stop, onUnexpectedExit };
}
