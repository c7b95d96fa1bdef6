import type { SignedInClient } from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import {
  buildBullet,
  buildEntry,
  buildPhoto,
  DEFAULT_TIME,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/server/fixtures';

export function definePushTests(getServer: () => ContractServer) {
  let client: SignedInClient;

  beforeEach(async () => {
    client = await getServer().createClient();
  });

  it.each([
    ['entries', buildEntry({ pinned: true, pinnedAt: LATER_TIME })],
    ['bullets', buildBullet({ sortKey: 'Zz9', completed: true })],
    ['photos', buildPhoto({ order: -1 })],
  ] as const)(
    'stores a new record in %s unchanged',
    async (collection, record) => {
      const { body } = await client.push(collection, [record]);

      expect(body).toEqual({ acceptedIds: [record.id] });
      expect(await client.pullAllRecords(collection)).toEqual([record]);
    },
  );

  const pushBulletsSince = (since: string | null, records = [buildBullet()]) =>
    client.post('/sync/push', { collection: 'bullets', records, since });

  it('returns a cursor between the pushed records and later ones', async () => {
    const { body } = await pushBulletsSince(null, [
      buildBullet(),
      buildBullet(),
    ]);
    const laterBullet = buildBullet();
    await client.push('bullets', [laterBullet]);

    const page = await client.pull('bullets', body.cursor);

    expect(page.body.records).toEqual([laterBullet]);
  });

  it('returns no cursor when another record has changed after since', async () => {
    const { body } = await pushBulletsSince(null);
    await client.push('bullets', [buildBullet()]);

    const response = await pushBulletsSince(body.cursor);

    expect(Object.keys(response.body)).toEqual(['acceptedIds']);
  });

  it('returns a cursor for only one of several concurrent pushes', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => pushBulletsSince(null)),
    );

    expect(responses.filter(({ body }) => body.cursor)).toHaveLength(1);
  });

  it('accepts an empty push', async () => {
    expect((await client.push('bullets', [])).body).toEqual({
      acceptedIds: [],
    });
  });

  it('accepts a new id whatever its baseUpdatedAt', async () => {
    const bullet = buildBullet();

    await client.push('bullets', [{ ...bullet, baseUpdatedAt: EARLIER_TIME }]);

    expect(await client.pullAllRecords('bullets')).toEqual([bullet]);
  });

  it.each([
    [
      'accepts a later version with no baseUpdatedAt',
      LATER_TIME,
      undefined,
      true,
    ],
    [
      'accepts a later version based on the stored one',
      LATER_TIME,
      DEFAULT_TIME,
      true,
    ],
    [
      'rejects a later version based on another one',
      LATER_TIME,
      EARLIER_TIME,
      false,
    ],
    [
      'rejects a later version that expects no stored one',
      LATER_TIME,
      null,
      false,
    ],
    ['rejects an earlier version', EARLIER_TIME, undefined, false],
    [
      'rejects other content with an equal updatedAt',
      DEFAULT_TIME,
      DEFAULT_TIME,
      false,
    ],
  ])('%s', async (_title, updatedAt, baseUpdatedAt, isAccepted) => {
    const stored = buildBullet({ updatedAt: DEFAULT_TIME });
    const edited = { ...stored, text: 'Edited', updatedAt };
    await client.push('bullets', [stored]);

    const { body } = await client.push('bullets', [
      { ...edited, baseUpdatedAt },
    ]);

    expect(body.acceptedIds).toEqual(isAccepted ? [stored.id] : []);
    expect(await client.pullAllRecords('bullets')).toEqual([
      isAccepted ? edited : stored,
    ]);
  });

  it('accepts the other records of a push that holds a rejected one', async () => {
    const stored = buildBullet();
    const added = buildBullet();
    await client.push('bullets', [stored]);

    const { body } = await client.push('bullets', [
      { ...stored, updatedAt: EARLIER_TIME },
      added,
    ]);

    expect(body.acceptedIds).toEqual([added.id]);
  });

  it.each([
    ['plain text', 'Milk'],
    ['a lone surrogate', 'Cut emoji \ud83d'],
  ])('acknowledges a repeated push of %s', async (_title, text) => {
    const bullet = { ...buildBullet({ text }), baseUpdatedAt: null };
    await client.push('bullets', [bullet]);

    const { body } = await client.push('bullets', [bullet]);

    expect(body.acceptedIds).toEqual([bullet.id]);
  });

  it('stores any text exactly', async () => {
    const bullets = [
      '',
      '\udc00 lone surrogates \ud83d',
      'مرحبا שלום 👩‍👩‍👧 e\u0301',
      `it's "quoted"; -- $1 \\u0000 {a,b}\r\n\t\u2028`,
      '😀'.repeat(5000),
    ].map(text => buildBullet({ text }));

    await client.push('bullets', bullets);

    expect(await client.pullAllRecords('bullets')).toEqual(bullets);
  });

  it('keeps an updatedAt from a wrong device clock', async () => {
    const entries = [
      '0000-01-01T00:00:00.000Z',
      '9999-12-31T23:59:59.999Z',
    ].map(updatedAt => buildEntry({ updatedAt }));

    await client.push('entries', entries);

    expect(await client.pullAllRecords('entries')).toEqual(entries);
  });

  it('ignores the fields that belong to one device', async () => {
    const photo = buildPhoto();

    await client.push('photos', [
      {
        ...photo,
        ownerId: 'someone',
        syncState: 'pending',
        localUri: 'file:///photo.jpg',
        uploadState: 'done',
      },
    ]);

    expect(await client.pullAllRecords('photos')).toEqual([photo]);
  });
}
