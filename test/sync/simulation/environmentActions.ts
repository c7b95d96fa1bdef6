import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { FakeApiServer } from '../../fakeApiServer';
import { signIn, syncApps } from '../signedInDevice';
import { skipDays } from '../testClock';
import type { SimulatedDevice } from './simulatedDevice';
import { closeEditor, type WeightedActions } from './userActions';

const CLOCK_OFFSETS_MS = [
  0,
  -millisecondsInHour,
  millisecondsInDay,
  -365 * millisecondsInDay,
  365 * millisecondsInDay,
];

export function getAccountEmail({ app }: SimulatedDevice) {
  return app.settings.getState().accountEmail;
}

export const ENVIRONMENT_ACTIONS: WeightedActions = {
  // The user goes on editing while the sync runs.
  syncOrSignIn: [
    14,
    ({ device }) =>
      getAccountEmail(device) ? void syncApps(device.app) : signIn(device.app),
  ],
  advanceTimers: [
    10,
    ({ random }) =>
      jest.advanceTimersByTime(random.pickItem([500, 2000, 2000, 30_000])!),
  ],
  skipMonth: [1, () => skipDays(31)],
  setNetworkState: [
    6,
    ({ device, random }) => device.hardware.setOnline(random.pickBoolean(0.6)),
  ],
  setClock: [
    2,
    ({ device, random }) => {
      device.hardware.state.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS)!;
    },
  ],
  restartApp: [
    3,
    async ({ device }) => {
      await device.app.database.flushChanges();
      device.killApp();
      await device.startApp();
    },
  ],
  signOut: [1, ({ device }) => device.app.account.getState().signOut('keep')],
};

/** A run uses one of these, because a removal after either of the others deletes the only copy. */
export function listRunVariants(server: FakeApiServer): WeightedActions[] {
  let backup = server.createSnapshot();
  return [
    {},
    {
      backUpServer: [2, () => (backup = server.createSnapshot())],
      restoreServer: [2, () => server.restoreSnapshot(backup)],
    },
    {
      switchAccount: [3, ({ device }) => signIn(device.app, 'kim@example.com')],
    },
    {
      removeData: [
        3,
        ({ device }) => {
          closeEditor(device);
          return device.app.account
            .getState()
            .syncAndRemoveData(() => undefined);
        },
      ],
    },
  ];
}
