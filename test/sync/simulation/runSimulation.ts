import { AxiosError } from 'axios';
import uuid from 'react-native-uuid';
import { createFakeApiServer } from '../../fakeApiServer';
import { storeEntry } from '../../storeEntry';
import { signIn, syncApps, TEST_EMAIL } from '../signedInDevice';
import { installFakeClock, skipDays, waitForPendingWork } from '../testClock';
import {
  ENVIRONMENT_ACTIONS,
  getAccountEmail,
  listRunVariants,
} from './environmentActions';
import { findViolations } from './findViolations';
import { createRandom, type Random } from './random';
import {
  createSimulatedDevice,
  type DeviceEnvironment,
  type SimulatedDevice,
} from './simulatedDevice';
import {
  USER_ACTIONS,
  type ActionContext,
  type RunAction,
} from './userActions';
import { createWordLedger } from './wordLedger';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const DROP_PROBABILITY = 0.04;
const DELAY_PROBABILITIES = {
  read: 0.03,
  write: 0.25,
  request: 0.2,
  response: 0.2,
};

/** Drops requests and responses, and delays operations so that other actions overtake them. */
function createFaultInjector(random: Random) {
  let delayedOperations: (() => void)[] = [];
  const state = { isEnabled: false };

  const interceptOperation: DeviceEnvironment['interceptOperation'] = async (
    type,
    hardware,
  ) => {
    if (state.isEnabled && random.pickBoolean(DELAY_PROBABILITIES[type])) {
      await new Promise<void>(resolve => delayedOperations.push(resolve));
    }
    const usesNetwork = type === 'request' || type === 'response';
    const isDropped = state.isEnabled && random.pickBoolean(DROP_PROBABILITY);
    if (usesNetwork && (isDropped || !hardware.state.isOnline)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  };

  function resumeOperations(probability: number) {
    const resumed = delayedOperations.filter(() =>
      random.pickBoolean(probability),
    );
    delayedOperations = delayedOperations.filter(
      resume => !resumed.includes(resume),
    );
    resumed.forEach(resume => resume());
    return waitForPendingWork();
  }

  return { state, interceptOperation, resumeOperations };
}

async function runAction(action: RunAction, context: ActionContext) {
  const { device, ledger } = context;
  // A picked photo gets its id, and so its word, only once it is stored.
  const unsubscribe = device.app.database.subscribeToRecords(({ photos }) =>
    photos.forEach(({ id }) => ledger.recordAddition(id)),
  );
  device.isBusy = true;
  await action(context);
  device.isBusy = false;
  unsubscribe();
}

/** Syncs every device in turn until a whole round pushes nothing. */
async function syncUntilIdle(devices: SimulatedDevice[]) {
  const { requestLog } = devices[0]!.hardware.server;
  for (let round = 0; round < 10; round += 1) {
    requestLog.length = 0;
    for (const device of devices) {
      device.hardware.setOnline(true);
      if (getAccountEmail(device) !== TEST_EMAIL) {
        await signIn(device.app);
      }
      await syncApps(device.app);
      await waitForPendingWork();
    }
    if (
      !requestLog.some(
        ({ route }) => route === 'POST /sync/push' || route === 'PUT /media',
      )
    ) {
      return;
    }
  }
  throw new Error('devices still push after 10 rounds without edits');
}

async function simulateDevices(
  random: Random,
  configureDevice: DeviceEnvironment['configureDevice'],
) {
  const server = createFakeApiServer();
  const ledger = createWordLedger();
  const { state, interceptOperation, resumeOperations } =
    createFaultInjector(random);
  const devices: SimulatedDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(
      await createSimulatedDevice({
        server,
        interceptOperation,
        configureDevice,
      }),
    );
  }
  await storeEntry(devices[0]!.hardware, '', '- first\n- second');
  await syncUntilIdle(devices);

  const variant = random.pickItem(listRunVariants(server));
  const choices = Object.values({
    ...USER_ACTIONS,
    ...ENVIRONMENT_ACTIONS,
    ...variant,
  }).flatMap(([weight, action]) => Array(weight).fill(action));
  const actions: Promise<void>[] = [];

  state.isEnabled = true;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pickItem(devices.filter(({ isBusy }) => !isBusy));
    if (device) {
      actions.push(
        runAction(random.pickItem(choices), { device, random, ledger }),
      );
    }
    await resumeOperations(0.7);
  }
  state.isEnabled = false;
  await resumeOperations(1);
  await Promise.all(actions);

  // The later checks follow the purge of deleted entries and the removal of their tombstones.
  const violations: string[] = [];
  for (const dayCount of [0, 31, 31]) {
    skipDays(dayCount);
    await syncUntilIdle(devices);
    for (const device of devices) {
      violations.push(...(await findViolations(device, ledger)));
    }
  }
  devices.forEach(device => device.killApp());
  await waitForPendingWork();
  devices.forEach(({ hardware }) => hardware.close());
  return [...new Set(violations)];
}

/** Runs three devices of one account under random edits and faults, and returns the violations. */
export function runSimulation(
  seed: number,
  configureDevice?: DeviceEnvironment['configureDevice'],
) {
  const random = createRandom(seed);
  const createUuid = uuid.v4;
  installFakeClock();
  const uuidSpy = jest.spyOn(uuid, 'v4').mockImplementation(() =>
    createUuid({
      random: Array.from({ length: 16 }, () => random.pickIndex(256)),
    }),
  );
  return simulateDevices(random, configureDevice).finally(() =>
    uuidSpy.mockRestore(),
  );
}
