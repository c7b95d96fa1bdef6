import {
  openLocalDatabase,
  WRITE_RETRY_DELAY_MS,
} from '../../src/database/localDatabase';
import { loadOutline } from '../../src/database/loadOutline';
import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { buildChangeSet } from '../../src/outline/changes';
import { updateOutline } from '../../src/outline/outline';
import { toggleCollapsed } from '../../src/outline/stateCommands';
import { replaceBulletText } from '../../src/outline/textCommands';
import { createEntry } from '../../src/records/factories';
import { formatOutline } from '../../test/buildOutline';
import '../../test/outline/toEqualOutline';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, failWrites } from '../../test/testDevice';

const STORED_TIME = '2027-01-01T00:00:00.000Z';
const CURRENT_TIME = '2027-01-08T09:41:00.000Z';

let device, database, outline;

function readOutline(source, entryId = outline.entry.id) {
  return source.runRead(runQuery => loadOutline(source, runQuery, entryId));
}

async function readAfterRestart() {
  return readOutline(await openLocalDatabase(device.services));
}

function appendText(text) {
  const [node] = outline.rootNodes;
  const { length } = node.bullet.text;
  const edit = replaceBulletText(outline, node, {
    start: length,
    end: length,
    text,
  });
  database.saveChanges(buildChangeSet(outline, edit));
}

beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers({ now: new Date(CURRENT_TIME) });
  const { entry } = await storeEntry(device, 'Notes', '- a', {
    updatedAt: STORED_TIME,
  });
  database = await openLocalDatabase(device.services);
  outline = await readOutline(database, entry.id);
  database.subscribeToRecords(records => updateOutline(outline, records));
});

afterEach(() => jest.useRealTimers());

describe('an edit', () => {
  it('is written at once, in one transaction', async () => {
    const executeBatch = jest.spyOn(device.connection, 'executeBatch');

    appendText('b\nc');
    await jest.advanceTimersByTimeAsync(0);

    expect(executeBatch).toHaveBeenCalledTimes(1);
    expect(await readAfterRestart()).toEqualOutline('- a\n- b\n- c');
  });

  it('shares the next transaction with the other edits made during a write', async () => {
    const { executeBatch } = device.connection;
    device.connection.executeBatch = jest
      .fn(executeBatch)
      .mockImplementationOnce(statements => {
        appendText('c');
        appendText('d');
        return executeBatch(statements);
      });

    appendText('b');
    await jest.advanceTimersByTimeAsync(0);

    expect(device.connection.executeBatch).toHaveBeenCalledTimes(2);
    expect(await readAfterRestart()).toEqualOutline('- abcd');
  });

  it.each([
    [0, '- a', STORED_TIME],
    [1, '- a', STORED_TIME],
    [2, '- a\n- b\n- c', CURRENT_TIME],
  ])(
    'is stored whole or not at all when the app stops after %d statements',
    async (statementCount, expectedOutline, expectedTime) => {
      const prepare = device.sqlite.prepare.bind(device.sqlite);
      const prepareSpy = jest
        .spyOn(device.sqlite, 'prepare')
        .mockImplementation(sql => {
          if (prepareSpy.mock.calls.length > statementCount) {
            throw new Error('process terminated');
          }
          return prepare(sql);
        });

      appendText('b\nc');
      await jest.advanceTimersByTimeAsync(0);
      prepareSpy.mockRestore();

      const restarted = await readAfterRestart();
      expect(restarted).toEqualOutline(expectedOutline);
      expect(restarted.entry.updatedAt).toBe(expectedTime);
    },
  );

  it.each([
    [null, 'local'],
    ['user', 'pending'],
  ])(
    'on a device with ownerId %p has syncState %p',
    async (ownerId, syncState) => {
      device.sqlite.run('UPDATE device SET ownerId = ?', [ownerId]);

      appendText('b');
      await database.flushChanges();

      expect(
        await device.connection.runQuery('SELECT syncState FROM bullets'),
      ).toEqual([{ syncState }]);
    },
  );
});

describe('an edit during a transaction on the same bullet', () => {
  async function editDuringTransaction(fields) {
    const bullets = [{ ...outline.rootNodes[0].bullet, ...fields }];
    await database.runTransaction('sync', () => {
      appendText('b');
      return {
        statements: buildLocalWriteStatements({ bullets }),
        records: { bullets },
      };
    });
    await database.flushChanges();
    return readAfterRestart();
  }

  it('keeps both changes to different fields', async () => {
    expect(await editDuringTransaction({ completed: true })).toEqualOutline(
      '- [x] ab',
    );
  });

  it('keeps both texts', async () => {
    const restarted = await editDuringTransaction({ text: 'other' });

    expect(formatOutline(restarted).split('\n').sort()).toEqual([
      '- ab',
      '- other',
    ]);
  });
});

describe('a failed write', () => {
  it('is reported, and retried until a full disk has free space', async () => {
    const text = 'b'.repeat(9_000);
    device.sqlite.run('PRAGMA max_page_count = 1');

    appendText(text);
    await jest.advanceTimersByTimeAsync(3 * WRITE_RETRY_DELAY_MS);
    expect(database.saveStatus.getState().hasWriteFailed).toBe(true);
    expect(await readAfterRestart()).toEqualOutline('- a');

    device.sqlite.run('PRAGMA max_page_count = 1000');
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(database.saveStatus.getState().hasWriteFailed).toBe(false);
    expect(await readAfterRestart()).toEqualOutline(`- a${text}`);
  });

  it('is visible to the reopened entry', async () => {
    failWrites(device);

    appendText('b\nc');
    database.saveChanges(buildChangeSet(outline, { title: 'Plans' }));

    expect(await readOutline(database)).toEqualOutline(
      '# Plans\n- a\n- b\n- c',
    );
  });

  it('of a new entry is visible to that entry', async () => {
    const after = { ...createEntry(CURRENT_TIME), title: 'New' };
    failWrites(device);

    database.saveChanges({ entries: [{ before: null, after }] });

    expect((await readOutline(database, after.id)).entry.title).toBe('New');
  });

  it('makes flushChanges reject', async () => {
    failWrites(device);

    appendText('b');

    await expect(database.flushChanges()).rejects.toThrow('disk is full');
  });
});

describe("an entry's updatedAt", () => {
  it('is the current time after a bullet edit', () => {
    appendText('b');

    expect(outline.entry.updatedAt).toBe(CURRENT_TIME);
  });

  it('advances by 1 ms when the clock is behind it', () => {
    jest.setSystemTime(new Date('2020-01-01'));

    appendText('b');

    expect(outline.entry.updatedAt).toBe('2027-01-01T00:00:00.001Z');
  });

  it('advances by 1 ms on a pin', () => {
    const after = { ...outline.entry, pinned: true, pinnedAt: CURRENT_TIME };

    database.saveChanges({ entries: [{ before: outline.entry, after }] });

    expect(outline.entry.updatedAt).toBe('2027-01-01T00:00:00.001Z');
  });

  it('stays after a collapse', async () => {
    const { entry } = await storeEntry(device, '', '- a\n  - b', {
      updatedAt: STORED_TIME,
    });
    outline = await readOutline(database, entry.id);

    database.saveChanges(
      buildChangeSet(outline, toggleCollapsed(outline, outline.rootNodes[0])),
    );

    expect((await readOutline(database)).entry.updatedAt).toBe(STORED_TIME);
  });
});
