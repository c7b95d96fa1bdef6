import type { Editor } from '../../../src/stores/editor/openEditors';
import type { FakeApiServer } from '../../fakeApiServer';
import {
  interceptDevice,
  waitForever,
  type OperationType,
} from '../interceptDevice';
import {
  createConnectedDevice,
  launchApp,
  type ConnectedDevice,
  type RunningApp,
} from '../signedInDevice';

export interface SimulatedDevice {
  hardware: ConnectedDevice;
  app: RunningApp;
  editor: Editor | null;
  /** True while an action of the user has not finished. */
  isBusy: boolean;
  /** Ends the app at once: none of its unfinished operations completes. */
  killApp: () => void;
  startApp: () => Promise<void>;
}

export interface DeviceEnvironment {
  server: FakeApiServer;
  interceptOperation: (
    type: OperationType,
    hardware: ConnectedDevice,
  ) => Promise<void>;
  /** Called at each launch. */
  configureDevice?: (hardware: ConnectedDevice) => void;
}

export async function createSimulatedDevice({
  server,
  interceptOperation,
  configureDevice,
}: DeviceEnvironment): Promise<SimulatedDevice> {
  const hardware = await createConnectedDevice(server);

  async function launchInterceptedApp() {
    let isKilled = false;
    const intercepted = interceptDevice(hardware, type =>
      interceptOperation(type, hardware).finally(
        () => isKilled && waitForever(),
      ),
    );
    configureDevice?.(hardware);
    const app = await launchApp(intercepted);
    const stopCleanUp = app.photos.getState().startCleanUp();
    const killApp = () => {
      isKilled = true;
      app.stopSync();
      stopCleanUp();
    };
    return { app, killApp, editor: null };
  }

  const device: SimulatedDevice = {
    ...(await launchInterceptedApp()),
    hardware,
    isBusy: false,
    startApp: async () =>
      void Object.assign(device, await launchInterceptedApp()),
  };
  return device;
}
