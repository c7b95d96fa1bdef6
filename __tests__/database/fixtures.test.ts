// Every later version must open this file. Add one for each new schema; never regenerate it.
import { formatOutline } from '../../test/buildOutline';
import { readFixture } from '../../test/formats/readFixture';
import { searchEntries } from '../../test/searchEntries';
import {
  getEditor,
  listDeletedEntries,
  listHomeEntries,
  listPhotos,
} from '../../test/sync/editing';
import { createTestDevice, loadTestStores } from '../../test/testDevice';

describe('the version 3 database', () => {
  let app;

  async function openFirstEntry() {
    const [{ id }] = await listHomeEntries(app);
    return (await getEditor(app, id)).outline;
  }

  beforeEach(async () => {
    const { content } = readFixture('database-v3.sqlite');
    app = await loadTestStores(await createTestDevice({}, content));
  });

  it('lists its entries', async () => {
    expect(await listHomeEntries(app)).toMatchObject([
      { title: 'Garden plans', pinned: true, bulletCount: 4 },
      { title: 'قائمة التسوق', pinned: false, bulletCount: 2 },
    ]);
  });

  it('opens an entry with its nesting and states', async () => {
    expect(formatOutline(await openFirstEntry())).toBe(
      '- Fence >\n  - [x] Buy stain\n  - Paint\n- Seeds 🌱',
    );
  });

  it('keeps the photo record', async () => {
    const [photo] = await listPhotos(app);

    expect(photo).toMatchObject({
      localUri: `photos/${photo.id}.jpg`,
      uploadState: 'done',
    });
  });

  it('keeps the deleted entry', async () => {
    expect(await listDeletedEntries(app)).toMatchObject([
      { title: 'Old list', bulletCount: 1 },
    ]);
  });

  it('keeps the choice to hide completed bullets', async () => {
    expect((await openFirstEntry()).view.hidesCompleted).toBe(true);
  });

  it('keeps the unsent edit unsent', async () => {
    expect(await app.account.getState().loadUnsentCounts()).toEqual({
      changeCount: 1,
      photoCount: 0,
    });
  });

  it('answers a search from its stored index', async () => {
    expect(await searchEntries(app, 'stain')).toEqual([
      'Garden plans: Buy stain',
    ]);
  });
});
