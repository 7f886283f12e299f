import { createInterface } from 'node:readline';
import { execaNode } from 'execa';
import { SERVER_BUNDLE } from '../../scripts/build-server';
import { redirectPushes } from '../stand-ins/push-server';

type Environment = Record<string, string | undefined>;

/** Runs the built server as its own process, with no settings other than `environment`. */
export async function spawnProductionServer(environment: Environment) {
  const subprocess = execaNode(SERVER_BUNDLE, {
    env: { ...environment, EXPO_BASE_URL: (await redirectPushes()).url },
    extendEnv: false,
    nodeOptions: [],
    ipc: false,
    reject: false,
    forceKillAfterDelay: false,
  });

  /** Null if the process exits without listening. */
  const url = await new Promise<string | null>((resolve) => {
    createInterface(subprocess.stdout)
      .on('line', (line) => {
        const entry = JSON.parse(line) as { msg: string; url: string };
        if (entry.msg === 'listening') resolve(entry.url);
      })
      .on('close', () => resolve(null));
  });

  /** Sends SIGTERM if the server is listening, and waits for the process to exit. */
  async function stop() {
    if (url && !subprocess.killed) subprocess.kill();
    const { exitCode, stdout, stderr } = await subprocess;
    return { exitCode, stdout, stderr };
  }

  return { url, stop };
}
