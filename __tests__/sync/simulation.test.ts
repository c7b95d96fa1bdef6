import { disableMerge } from '../../test/sync/simulation/disableMerge';
import { runSimulation } from '../../test/sync/simulation/runSimulation';

function parseSeedRange(range: string) {
  const [, first, last] = range.match(/^(\d+)-(\d+)$/)?.map(Number) ?? [];
  if (first === undefined || last < first) {
    throw new Error(
      `SYNC_SEEDS must be a range such as 1-2000, received ${range}`,
    );
  }
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

it.each(parseSeedRange(process.env.SYNC_SEEDS ?? '1-15'))(
  'converges with nothing unreachable or lost for seed %i',
  async seed => {
    expect(await runSimulation(seed)).toEqual([]);
  },
);

it('reports lost words when the merge is switched off', async () => {
  expect(await runSimulation(1, disableMerge)).toContainEqual(
    expect.stringMatching(/^lost word: w/),
  );
});
