import { MAX_JSON_BODY_BYTES, TARGET_PAGE_BYTES } from '../../protocol/limits';
import strings from '../../src/i18n/en/account.json';
import { storeEntry } from '../../test/storeEntry';
import { readOutline, readTexts, replaceText } from '../../test/sync/editing';
import { syncApps } from '../../test/sync/signedInDevice';
import {
  countRequests,
  createSyncedApps,
  selectColumn,
} from '../../test/sync/syncFixture';
import { advanceClock } from '../../test/sync/testClock';

const { syncResult } = strings;
const PENDING_TEXTS = `SELECT text FROM bullets WHERE syncState = 'pending'`;

describe('an unavailable server', () => {
  it.each([
    ['unreachable', { type: 'dropRequest' }, syncResult.unreachable],
    [
      'slower than 15 s',
      { type: 'delay', delayMs: 15_001 },
      syncResult.unreachable,
    ],
    ['refusing', { type: 'refuse' }, syncResult.failed],
  ])(
    'leaves the edit pending and shows a toast when it is %s',
    async (_, fault, expectedToast) => {
      const { server, appA, entryId } = await createSyncedApps();
      server.addFault(fault);
      await replaceText(appA, entryId, 'x', 'edited');

      await advanceClock(17_000);

      expect(await selectColumn(appA, PENDING_TEXTS)).toEqual(['edited']);
      expect(appA.shownToasts).toEqual([expectedToast]);
    },
  );

  it('is given 15 s to answer', async () => {
    const { server, appA } = await createSyncedApps();
    server.addFault({ type: 'delay', delayMs: 14_999, requestCount: 1 });

    void syncApps(appA);
    await advanceClock(15_000);

    expect(appA.shownToasts).toEqual([syncResult.synced]);
  });

  it('does not delay saving an edit', async () => {
    const { server, appA, entryId } = await createSyncedApps();
    server.addFault({ type: 'delay', delayMs: 10_000 });
    void syncApps(appA);
    await advanceClock(1000);

    await replaceText(appA, entryId, 'x', 'edited');

    expect(await selectColumn(appA, PENDING_TEXTS)).toEqual(['edited']);
  });

  it('shows one toast for each outage', async () => {
    const { server, appA } = await createSyncedApps();
    server.addFault({ type: 'refuse' });
    await advanceClock(180_000);
    server.clearFaults();
    await advanceClock(60_000);
    server.addFault({ type: 'dropRequest' });
    await advanceClock(180_000);

    expect(appA.shownToasts).toEqual([
      syncResult.failed,
      syncResult.unreachable,
    ]);
  });

  it('reports the result of every Sync now', async () => {
    const { server, appA } = await createSyncedApps();
    await syncApps(appA);
    appA.device.setOnline(false);
    server.addFault({ type: 'dropRequest' });

    await syncApps(appA, appA);

    expect(appA.shownToasts).toEqual([
      syncResult.synced,
      syncResult.offline,
      syncResult.offline,
    ]);
  });
});

describe('invalid records', () => {
  it.each([
    ['the text limit', 10_001],
    ['the body limit', MAX_JSON_BODY_BYTES],
  ])(
    'keeps a local record over %s, and syncs the others',
    async (_, textLength) => {
      const { appA, appB } = await createSyncedApps();
      const { entry } = await storeEntry(
        appA.device,
        'Long',
        '- a\n- invalid\n- b',
      );
      const text = 'x'.repeat(textLength);
      appA.device.sqlite.run(
        `UPDATE bullets SET text = ? WHERE text = 'invalid'`,
        [text],
      );

      await syncApps(appA, appB);

      expect(await readTexts(appB, entry.id)).toEqual(['a', 'b']);
      expect(await selectColumn(appA, PENDING_TEXTS)).toEqual([text]);
      expect(appA.shownToasts.at(-1)).toBe(syncResult.incomplete);
    },
  );

  it('stores nothing of a page with an invalid record, and pulls it again', async () => {
    const { server, appA, appB, entryId } = await createSyncedApps('- x');
    await replaceText(appA, entryId, 'x', 'edited');
    appB.device.network.adapter = async config => {
      const response = await server.adapter(config);
      return { ...response, data: response.data.replace('"edited"', '7') };
    };
    await syncApps(appA, appB);
    expect(await readOutline(appB, entryId)).toBe('- x');

    appB.device.network.adapter = server.adapter;
    await syncApps(appB);
    expect(await readOutline(appB, entryId)).toBe('- edited');
  });
});

describe('request sizes', () => {
  it.each([
    ['many bullets', 2500, 'short'],
    ['long bullets', 100, 'ن'.repeat(10_000)],
  ])('transfers %s in bounded pages', async (_, bulletCount, text) => {
    const { server, appA, appB } = await createSyncedApps();
    const { entry } = await storeEntry(
      appA.device,
      'Large',
      `- ${text}\n`.repeat(bulletCount),
    );

    await syncApps(appA, appB);

    const bodySizes = server.requestLog.map(({ body }) =>
      Buffer.byteLength(body),
    );
    expect(Math.max(...bodySizes)).toBeLessThan(1.1 * TARGET_PAGE_BYTES);
    expect(await readTexts(appB, entry.id)).toHaveLength(bulletCount);
  });

  it('exchanges under 5 KB of bodies for one edit in a large account', async () => {
    const { server, appA, entryId } = await createSyncedApps(
      `- x${'\n- other'.repeat(2000)}`,
    );
    await syncApps(appA);
    let byteCount = 0;
    appA.device.network.adapter = async config => {
      const response = await server.adapter(config);
      byteCount += Buffer.byteLength(config.data + response.data);
      return response;
    };
    await replaceText(appA, entryId, 'x', 'edited');

    await syncApps(appA, appA);

    expect(countRequests(server, 'POST /sync/push')).toBe(2);
    expect(byteCount).toBeLessThan(5000);
  });
});
