import { startCleanUpJob } from './cleanUpJob';
import { createApp } from './createApp';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { createMailer } from './mailer';
import { openMediaStore } from './mediaStore';
import { addRoutes } from './routes/addRoutes';
import type { Services } from './services';
import type { Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  url: string;
  /** Stops listening and waits up to SHUTDOWN_TIMEOUT_MS for the requests in progress. */
  close(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const app = createApp(settings);
  await migrateDatabase(settings.DATABASE_URL, app.log);

  const services: Services = {
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: await openMediaStore(settings.MEDIA_DIRECTORY),
    database: openDatabase(settings.DATABASE_URL, error =>
      app.log.warn({ err: error }, 'PostgreSQL connection lost'),
    ),
  };
  await addRoutes(app, services);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const stopCleanUpJob = startCleanUpJob(services, app.log);

  return {
    url,
    async close() {
      app.log.info('shutdown started');
      const timer = setTimeout(
        () => app.server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await Promise.all([app.close(), stopCleanUpJob()]);
      clearTimeout(timer);
      await services.database.close();
    },
  };
}
