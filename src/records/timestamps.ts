/** The `updatedAt` of a record that has never been saved. */
export const UNSAVED_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The later of `currentTimeMs` and `previousTimestamp` + 1 ms, so a wrong clock never moves a record back. */
export function getNextTimestamp(
  previousTimestamp: string,
  currentTimeMs = 0,
): string {
  return formatTimestamp(
    Math.max(currentTimeMs, Date.parse(previousTimestamp) + 1),
  );
}
