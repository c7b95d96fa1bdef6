import { parseSettings } from './settings';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(parseSettings(process.env));
  // The listeners stay registered, so that a repeated signal does not interrupt the shutdown.
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await server.close();
}

runServer().catch((error: Error) => {
  console.error(`Dotleaf server: ${error.message}`);
  if (error.cause instanceof Error) {
    console.error(error.cause.message);
  }
  process.exitCode = 1;
});
