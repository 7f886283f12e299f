import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { waitUntil } from '../wait-until';
import type { EntryOptions } from './server-entry';

const MAX_STDERR_LENGTH = 2000;
const MAX_CONSECUTIVE_START_FAILURES = 20;

/** The errors that injected faults cause. Any other logged error is a defect. */
const EXPECTED_ERROR =
  /The database is unavailable|sending mail failed|"job":"(send_pushes|read_push_receipts)"/;

type Options = {
  bundlePath: string;
  environment: Record<string, string>;
  getEntryOptions: () => EntryOptions;
  onError: (description: string) => void;
};

/** One server, restarted whenever it exits, as a process supervisor would. */
export class ServerProcess {
  private child: ChildProcess | undefined;
  /** What the current child last reported. It has a `url` once it listens. */
  private state: { url?: string; offsetMs?: number } = {};
  private stderr = '';
  private startFailureCount = 0;
  private isStopped = false;

  constructor(private readonly options: Options) {
    this.spawnChild();
  }

  get url(): string | undefined {
    return this.state.url;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  private spawnChild(): void {
    const { bundlePath, environment, getEntryOptions, onError } = this.options;
    const child = fork(bundlePath, [JSON.stringify(getEntryOptions())], {
      env: { ...environment, LOG_LEVEL: 'error' },
      execArgv: [],
      silent: true,
    });
    this.child = child;
    this.stderr = '';

    child.on('message', (update: ServerProcess['state']) => {
      if (!child.killed) this.state = { ...this.state, ...update };
    });
    child.stderr?.on('data', (chunk: Buffer) => {
      this.stderr = (this.stderr + chunk.toString()).slice(-MAX_STDERR_LENGTH);
    });
    createInterface(child.stdout!).on('line', (line) => {
      if (!EXPECTED_ERROR.test(line)) onError(`A server logged: ${line}`);
    });
    child.on('error', (error) => onError(`A server process failed: ${error.message}`));
    child.on('close', () => this.handleExit(child));
  }

  private handleExit(child: ChildProcess): void {
    if (this.url) this.options.onError(`A server crashed: ${this.stderr}`);
    // A start during a database outage is expected to fail.
    this.startFailureCount = this.url || child.killed ? 0 : this.startFailureCount + 1;
    this.isStopped ||= this.startFailureCount === MAX_CONSECUTIVE_START_FAILURES;
    this.child = undefined;
    this.state = {};
    if (!this.isStopped) this.spawnChild();
  }

  async waitUntilListening(): Promise<void> {
    await waitUntil('a server listens', () => {
      if (this.isStopped) throw new Error(`A server did not start: ${this.stderr}`);
      return this.url;
    });
  }

  async setClockOffset(offsetMs: number): Promise<void> {
    await this.waitUntilListening();
    this.child?.send(offsetMs);
    await waitUntil('a server has set its clock', () => this.state.offsetMs === offsetMs);
  }

  sendSigkill(): void {
    this.state = {};
    this.child?.kill('SIGKILL');
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.sendSigkill();
    if (this.child) await once(this.child, 'close');
  }
}
