import { millisecondsInDay } from 'date-fns/constants';

/** Time stands still, so no automatic sync starts, until `advanceClock`. */
export function installFakeClock() {
  jest.useFakeTimers({
    now: new Date('2027-01-08T09:41:00.000Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Lets everything finish that waits for no timer. */
export function waitForPendingWork() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function advanceClock(durationMs: number) {
  await waitForPendingWork();
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitForPendingWork();
}

/** Moves the date forward and fires no timer. */
export function skipDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
}
