import type { Collection } from '../../protocol/records';
import {
  createFakeApiServer,
  type FakeApiServer,
  type Route,
} from '../fakeApiServer';
import { storeEntry } from '../storeEntry';
import {
  createConnectedDevice,
  createSignedInApp,
  launchApp,
  signIn,
  type RunningApp,
} from './signedInDevice';
import { installFakeClock, waitForPendingWork } from './testClock';

beforeEach(installFakeClock);

/** Two devices of one account, both synced, with an entry titled Notes. */
export async function createSyncedApps(outlineText = '- x\n- y') {
  const server = createFakeApiServer();
  const device = await createConnectedDevice(server);
  const { entry } = await storeEntry(device, 'Notes', outlineText);
  const appA = await launchApp(device);
  await signIn(appA);
  const appB = await createSignedInApp(server);
  await waitForPendingWork();
  server.requestLog.length = 0;
  const { userId } = device.state.tokens!;
  return { server, userId, appA, appB, entryId: entry.id };
}

export function countRequests({ requestLog }: FakeApiServer, route: Route) {
  return requestLog.filter(request => request.route === route).length;
}

/** Runs `action` once, before the app's next push of `collection` reaches the server. */
export function runBeforeNextPush(
  { device: { network, server } }: RunningApp,
  collection: Collection,
  action: () => Promise<unknown>,
) {
  network.adapter = async config => {
    if (
      config.url === '/sync/push' &&
      JSON.parse(config.data).collection === collection
    ) {
      network.adapter = server.adapter;
      await action();
    }
    return server.adapter(config);
  };
}

export async function selectColumn({ database }: RunningApp, sql: string) {
  const rows = await database.runRead(runQuery => runQuery<object>(sql));
  return rows.map(row => Object.values(row)[0]);
}

export async function relaunchApp(app: RunningApp, device = app.device) {
  app.stopSync();
  await waitForPendingWork();
  const newApp = await launchApp(device);
  await waitForPendingWork();
  return newApp;
}
