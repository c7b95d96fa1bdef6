import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

const BLOCK_BYTES = 4096;

/** A repeatable sequence of choices. */
export function createRandom(seed: number) {
  let block = Buffer.from(String(seed));
  let offset = block.length;

  function getFraction() {
    if (offset === block.length) {
      block = createHash('shake256', { outputLength: BLOCK_BYTES })
        .update(block)
        .digest();
      offset = 0;
    }
    offset += 4;
    return block.readUInt32BE(offset - 4) / 2 ** 32;
  }

  const pickIndex = (length: number) => Math.floor(getFraction() * length);
  return {
    getFraction,
    pickIndex,
    pickItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[pickIndex(items.length)],
    pickBoolean: (probability: number) => getFraction() < probability,
  };
}
