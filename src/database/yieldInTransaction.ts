import type { RunQuery } from '../platform/services';

/**
 * Lets touches and rendering run during `runRead` or `runTransaction`. A timer would not do:
 * Android stops timers in the background, and typed text would stay queued behind the caller.
 */
export async function yieldInTransaction(runQuery: RunQuery): Promise<void> {
  await runQuery('SELECT 1');
}
