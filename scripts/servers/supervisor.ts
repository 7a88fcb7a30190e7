import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { runScript } from '../support/runScript';

const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 250;

export type Supervisor = {
  /** Starts a long-running process. If it exits, the script fails with `exitMessage`. */
  startProcess(command: string, args: string[], options: SpawnOptions, exitMessage: string): void;
  addCleanup(cleanup: () => Promise<void>): void;
  waitUntil(condition: () => Promise<boolean>, timeoutMessage: string): Promise<void>;
  waitForInterrupt(): Promise<void>;
};

/** Runs `main`, then stops all that it started, whether it returns, fails or is interrupted. */
export function runSupervised(main: (supervisor: Supervisor) => Promise<void>): void {
  const cleanups: (() => Promise<void>)[] = [];
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');
  let failure: Error | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

  const supervisor: Supervisor = {
    startProcess(command, args, options, exitMessage) {
      shutdown.signal.throwIfAborted();
      // In its own process group it gets exactly one SIGINT. After a second one the Firebase CLI
      // quits without exporting its data.
      const child = spawn(command, args, { ...options, detached: true });
      cleanups.push(() => stopProcess(child));
      child.once('exit', () => {
        if (!shutdown.signal.aborted) failure = new Error(exitMessage);
        shutdown.abort();
      });
    },
    addCleanup: (cleanup) => void cleanups.push(cleanup),
    async waitUntil(condition, timeoutMessage) {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await condition())) {
        if (Date.now() > deadline) throw new Error(timeoutMessage);
        await sleep(POLL_INTERVAL_MS, undefined, { signal: shutdown.signal });
      }
    },
    waitForInterrupt: async () => void (await shutdownRequest),
  };

  runScript(async () => {
    try {
      await Promise.race([main(supervisor), shutdownRequest]);
    } finally {
      shutdown.abort();
      await Promise.all(cleanups.map((cleanup) => cleanup()));
    }
    if (failure) throw failure;
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined) return;
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await Promise.race([
      once(child, 'exit'),
      sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }
  try {
    process.kill(-child.pid, 'SIGKILL');
  } catch {
    // The process group is already empty.
  }
}
