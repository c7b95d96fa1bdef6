/** How many records are handled between two yields to the event loop. */
export const BATCH_RECORD_COUNT = 2000;

/** A batch ends with the item that brings it to `BATCH_RECORD_COUNT` records. */
export function splitIntoBatches<Item>(
  items: Item[],
  getRecordCount: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let recordCount = Infinity;
  for (const item of items) {
    if (recordCount >= BATCH_RECORD_COUNT) {
      batches.push([]);
      recordCount = 0;
    }
    batches.at(-1)?.push(item);
    recordCount += getRecordCount(item);
  }
  return batches;
}
