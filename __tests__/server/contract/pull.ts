import { TARGET_PAGE_BYTES } from '../../../protocol/limits';
import type { SignedInClient } from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import {
  buildBullet,
  buildBullets,
  buildEntry,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/server/fixtures';

export function definePullTests(getServer: () => ContractServer) {
  let client: SignedInClient;

  beforeEach(async () => {
    client = await getServer().createClient();
  });

  async function pushAndPull(bullets: unknown[], since?: string) {
    await client.push('bullets', bullets);
    return (await client.pull('bullets', since)).body;
  }

  it('returns an empty page for a collection with no records', async () => {
    await client.push('bullets', [buildBullet()]);

    expect((await client.pull('entries')).body).toEqual({
      records: [],
      cursor: null,
      hasMore: false,
      syncEpoch: expect.any(String),
    });
  });

  it('returns no record and the same cursor after a repeated push', async () => {
    const bullet = buildBullet();
    const { cursor } = await pushAndPull([bullet]);

    expect(await pushAndPull([bullet], cursor)).toMatchObject({
      records: [],
      cursor,
    });
  });

  it('returns a record pushed after the cursor, whatever its updatedAt', async () => {
    const { cursor } = await pushAndPull([buildBullet()]);
    const offlineEdit = buildBullet({ updatedAt: '2001-01-01T00:00:00.000Z' });

    expect((await pushAndPull([offlineEdit], cursor)).records).toEqual([
      offlineEdit,
    ]);
  });

  it('returns the current version of each record, in order of acceptance', async () => {
    const [first, second] = buildBullets(2, { updatedAt: EARLIER_TIME });
    const tombstone = {
      ...first,
      deleted: true,
      purged: true,
      text: '',
      updatedAt: LATER_TIME,
    };
    await client.push('bullets', [first, second]);

    expect((await pushAndPull([tombstone])).records).toEqual([
      second,
      tombstone,
    ]);
  });

  it('ends a page at 1,000 records', async () => {
    const entries = Array.from({ length: 1000 }, () => buildEntry());
    await client.push('entries', entries);
    await client.push('entries', [buildEntry()]);

    expect((await client.pull('entries')).body).toMatchObject({
      records: entries,
      hasMore: true,
    });
  });

  it('ends a page with the record that reaches the byte limit', async () => {
    const bullets = buildBullets(20, { text: '語'.repeat(10_000) });
    const recordBytes = Buffer.byteLength(JSON.stringify(bullets[0]));

    const { records, hasMore } = await pushAndPull(bullets);

    expect(records).toHaveLength(Math.ceil(TARGET_PAGE_BYTES / recordBytes));
    expect(hasMore).toBe(true);
  });

  it('returns every record once across pages', async () => {
    const bullets = buildBullets(2000);
    await client.push('bullets', bullets.slice(0, 1000));
    await client.push('bullets', bullets.slice(1000));

    expect(await client.pullAllRecords('bullets')).toEqual(bullets);
  });
}
