import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { storeEntry } from '../storeEntry';
import { createTestDevice, type TestDevice } from '../testDevice';
import {
  nativeState,
  resetNativeState,
  runPendingCommands,
} from './FakeTextInput';

const TEST_TIME = '2027-01-08T09:41:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(TEST_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  resetNativeState();
});

/** Lets queries and timers of up to `durationMs` finish, and delivers the native events that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  runPendingCommands();
  while (nativeState.pendingEvents.length > 0) {
    await act(async () => void nativeState.pendingEvents.shift()!());
    runPendingCommands();
  }
}

/** Launches the app on `device`, or on a new one. Time stands still until `advanceTime`. */
export async function renderApp(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createTestDevice());
  // Each launch has its own services object, which still follows changes to the device's.
  await render(<App services={Object.create(device.services)} />);
  await advanceTime();
  return device;
}

export async function restartApp(device: TestDevice) {
  await screen.unmount();
  await renderApp(device);
}

export async function sendEvent(...parameters: Parameters<typeof fireEvent>) {
  await fireEvent(...parameters);
  await advanceTime();
}

/** Presses the frontmost button named `name`. */
export function pressButton(name: string | RegExp) {
  return sendEvent(screen.getAllByRole('button', { name }).at(-1)!, 'press');
}

/** Launches the app with one entry, titled Notes, and opens it. */
export async function renderEditor(
  outlineText: string,
  existingDevice?: TestDevice,
) {
  const device = existingDevice ?? (await createTestDevice());
  const records = await storeEntry(device, 'Notes', outlineText);
  await renderApp(device);
  await sendEvent(screen.getByText('Notes'), 'press');
  return { device, ...records };
}
