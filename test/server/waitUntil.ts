import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout of ${TIMEOUT_MS} ms waiting until ${description}`);
}
