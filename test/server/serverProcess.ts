import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export type Environment = Record<string, string | undefined>;

export interface ServerProcess {
  /** Everything written to stdout and stderr so far. */
  readLog(): string;
  /** Rejects with the exit code and the log if the process exits first. */
  waitForLog(pattern: RegExp): Promise<RegExpExecArray>;
  /** Returns the exit code, or null if `signal` (default SIGTERM) ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs server/main.ts with no wrapper process, so that a signal reaches the server itself. */
export function spawnServerProcess(
  environment: Environment,
  logPath: string,
): ServerProcess {
  const logDescriptor = openSync(logPath, 'a');
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  const exitEvent = once(child, 'exit');
  const readLog = () => readFileSync(logPath, 'utf8');

  return {
    readLog,
    waitForLog: pattern =>
      waitUntil(`the server logs ${pattern}`, () => {
        const match = pattern.exec(readLog());
        if (!match && child.exitCode !== null) {
          throw new Error(
            `The server exited with code ${child.exitCode}:\n${readLog()}`,
          );
        }
        return match;
      }),
    async stop(signal) {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    },
  };
}
