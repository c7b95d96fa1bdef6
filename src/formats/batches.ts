import { yieldToEventLoop } from '../utils/yieldToEventLoop';

/** How many records are handled between two yields to the event loop. */
const BATCH_RECORD_COUNT = 2000;

/** A batch ends with the item that brings it to `batchRecordCount` records. */
export function splitIntoBatches<Item>(
  items: Item[],
  getRecordCount: (item: Item) => number = () => 1,
  batchRecordCount = BATCH_RECORD_COUNT,
): Item[][] {
  const batches: Item[][] = [];
  let recordCount = Infinity;
  for (const item of items) {
    if (recordCount >= batchRecordCount) {
      batches.push([]);
      recordCount = 0;
    }
    batches.at(-1)?.push(item);
    recordCount += getRecordCount(item);
  }
  return batches;
}

/** Concatenates the results of `convert` for each batch, and yields to the event loop between them. */
export async function flatMapBatches<Item, Result>(
  items: Item[],
  convert: (batch: Item[], startIndex: number) => Result[] | Promise<Result[]>,
  getRecordCount?: (item: Item) => number,
): Promise<Result[]> {
  const results: Result[] = [];
  let startIndex = 0;
  for (const batch of splitIntoBatches(items, getRecordCount)) {
    if (startIndex > 0) {
      await yieldToEventLoop();
    }
    results.push(...(await convert(batch, startIndex)));
    startIndex += batch.length;
  }
  return results;
}
