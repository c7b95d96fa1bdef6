import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpListener } from '../../dev/smtpListener';
import {
  spawnServerProcess,
  type Environment,
  type ServerProcess,
} from './serverProcess';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface ServerInstance extends ServerProcess {
  url: string;
}

/** The inherited members are those of the first instance. */
export interface TestServer extends ServerInstance {
  /** The `instanceCount` instances that were started together. */
  instances: ServerInstance[];
  database: TestDatabase;
  mediaDirectory: string;
  smtpUrl: string;
  /** The code is available once `POST /auth/code` has answered. */
  getLastCode(email: string): string | undefined;
  /** Starts another instance on the same database, media directory and SMTP listener. */
  startInstance(environment?: Environment): Promise<ServerInstance>;
  /** Kills every instance, and deletes the database and the media directory. */
  close(): Promise<void>;
}

interface TestServerOptions {
  instanceCount?: number;
  /** Overrides server settings, for example `{ PORT: '3000' }`. */
  environment?: Environment;
}

/** Starts the real server as a child process, on its own database, media directory and SMTP listener. */
export async function startTestServer({
  instanceCount = 1,
  environment,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'dotleaf-server-'));
  const mediaDirectory = path.join(rootDirectory, 'media');
  const lastCodes = new Map<string, string>();
  const smtpListener = await startSmtpListener({
    port: 0,
    onSignInCode: ({ recipient, code }) => lastCodes.set(recipient, code),
  });
  const processes: ServerProcess[] = [];

  async function startInstance(instanceEnvironment?: Environment) {
    const serverProcess = spawnServerProcess(
      {
        DATABASE_URL: database.url,
        SMTP_URL: smtpListener.url,
        MAIL_FROM: 'Dotleaf <sign-in@example.com>',
        MEDIA_DIRECTORY: mediaDirectory,
        PORT: '0',
        HOST: undefined,
        TRUSTED_PROXIES: undefined,
        LOG_LEVEL: undefined,
        ...environment,
        ...instanceEnvironment,
      },
      path.join(rootDirectory, `instance-${processes.length}.log`),
    );
    processes.push(serverProcess);
    const [, url] = await serverProcess.waitForLog(/listening at (http[^"]+)"/);
    return { ...serverProcess, url: url! };
  }

  async function close() {
    await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
    await Promise.all([
      smtpListener.close(),
      database.drop(),
      rm(rootDirectory, { recursive: true }),
    ]);
  }

  try {
    const instances = await Promise.all(
      Array.from({ length: instanceCount }, () => startInstance()),
    );
    return {
      ...instances[0]!,
      instances,
      database,
      mediaDirectory,
      smtpUrl: smtpListener.url,
      getLastCode: email => lastCodes.get(email),
      startInstance,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
