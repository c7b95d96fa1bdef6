import { createSerialQueue, type EnqueueTask } from './createSerialQueue';

export interface SerialJob<Result> {
  /** Resolves with a run that starts after this call. Calls during a run share the next one. */
  requestRun: () => Promise<Result>;
  waitUntilIdle: () => Promise<void>;
}

export function createSerialJob<Result>(
  runJob: () => Promise<Result>,
  enqueueTask: EnqueueTask = createSerialQueue(),
): SerialJob<Result> {
  let queuedRun: Promise<Result> | null = null;
  return {
    requestRun: () =>
      (queuedRun ??= enqueueTask(() => {
        queuedRun = null;
        return runJob();
      })),
    waitUntilIdle: () => enqueueTask(() => Promise.resolve()),
  };
}
