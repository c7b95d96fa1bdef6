// Free of Jest, so that the benchmarks can use it too.
import axios, { type AxiosAdapter } from 'axios';
import type { AppStores } from '../../src/stores/appStores';
import type { FakeApiServer } from '../fakeApiServer';
import { createTestDevice, loadTestStores } from '../testDevice';

export const TEST_EMAIL = 'sam@example.com';

export type ConnectedDevice = Awaited<ReturnType<typeof createConnectedDevice>>;

export interface RunningApp extends AppStores {
  device: ConnectedDevice;
  shownToasts: string[];
  /** Ends automatic sync and its timers. */
  stopSync: () => void;
}

interface Network {
  adapter: AxiosAdapter;
}

const networksByBaseUrl = new Map<string, Network>();
let deviceCount = 0;

/** A device whose requests reach `server` in process. A test can replace `network.adapter`. */
export async function createConnectedDevice(server: FakeApiServer) {
  deviceCount += 1;
  const apiBaseUrl = `https://device-${deviceCount}.invalid`;
  const network: Network = { adapter: server.adapter };
  networksByBaseUrl.set(apiBaseUrl, network);
  axios.defaults.adapter = config =>
    networksByBaseUrl.get(config.baseURL!)!.adapter(config);

  const device = await createTestDevice({ apiBaseUrl });
  return {
    ...device,
    server,
    network,
    /** Frees the device's memory. */
    close: () => {
      networksByBaseUrl.delete(apiBaseUrl);
      device.sqlite.close();
    },
  };
}

/** Loads the stores on `device` and starts automatic sync. */
export async function launchApp(device: ConnectedDevice): Promise<RunningApp> {
  const stores = await loadTestStores(device);
  const shownToasts: string[] = [];
  stores.toasts.subscribe(({ toast }) => shownToasts.push(toast!.message));
  const stopSync = stores.account.getState().startSync();
  return { ...stores, device, shownToasts, stopSync };
}

/** Resolves after the first sync. */
export function signIn({ account, device }: RunningApp, email = TEST_EMAIL) {
  return account.getState().signIn(device.server.createSession(email), email);
}

export async function createSignedInApp(
  server: FakeApiServer,
  email = TEST_EMAIL,
) {
  const app = await launchApp(await createConnectedDevice(server));
  await signIn(app, email);
  return app;
}

/** Presses "Sync now" on each of `apps` in turn. */
export async function syncApps(...apps: RunningApp[]) {
  for (const app of apps) {
    await app.account.getState().syncNow();
  }
}
