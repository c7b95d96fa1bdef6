import { screen, within } from '@testing-library/react-native';
import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { LIGHT_PALETTE } from '../../src/theme/tokens';
import { buildPhoto } from '../../test/outline/commands';
import {
  listNumberedTitles,
  readCards,
  readHeadings,
  storeTitledEntries,
} from '../../test/screen/entryCards';
import { typeKeys } from '../../test/screen/keyboard';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  sendEvent,
} from '../../test/screen/renderApp';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function chooseMenuItem(heading, label) {
  await sendEvent(screen.getByText(heading), 'longPress');
  await pressButton(label);
  await advanceTime(1000);
}

describe('with no entries', () => {
  beforeEach(() => renderApp(device));

  it('says so and highlights the new button', () => {
    expect(screen.getByText('No entries yet')).toBeVisible();
    expect(screen.getByLabelText('New entry')).toHaveStyle({
      backgroundColor: LIGHT_PALETTE.primary,
    });
  });

  it("acceptance check 1: a new entry opens with its title focused and is listed with today's time", async () => {
    await pressButton('New entry');
    await typeKeys('Groceries');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Groceries');

    await pressButton('Back');

    expect(readCards()).toEqual([['Groceries', '9:41 AM · 0 bullets']]);
  });

  it('discards an entry that is left empty', async () => {
    await pressButton('New entry');
    await typeKeys(' ');

    await pressButton('Back');

    expect(readCards()).toEqual([]);
    expect(
      device.sqlite.exec('SELECT 1 FROM entries WHERE NOT purged'),
    ).toEqual([]);
  });

  it('never lists the empty entry of a killed app', async () => {
    await pressButton('New entry');

    await restartApp(await createTestDevice({}, device.sqlite.export()));

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});

describe('the list', () => {
  it('shows pinned entries by pinnedAt, then the rest by updatedAt', async () => {
    const getTime = day => `2027-01-0${day}T12:00:00.000Z`;
    await storeEntry(device, 'D', '', { updatedAt: getTime(3) });
    await storeEntry(device, 'B', '', {
      updatedAt: getTime(2),
      pinned: true,
      pinnedAt: getTime(4),
    });
    await storeEntry(device, 'C', '', { updatedAt: getTime(6) });
    await storeEntry(device, 'A', '', {
      updatedAt: getTime(1),
      pinned: true,
      pinnedAt: getTime(5),
    });

    await renderApp(device);

    const texts = screen.getAllByText(/^(Pinned|Recent|[A-D])$/);
    expect(texts.flatMap(text => text.children)).toEqual([
      'Pinned',
      'A',
      'B',
      'Recent',
      'C',
      'D',
    ]);
  });

  it('shows the title or the first bullet, a preview, a date and a count', async () => {
    await storeEntry(device, 'Trip', '- Flights\n  - Bags\n- Hotel', {
      updatedAt: '2027-01-05T12:00:00.000Z',
    });
    await storeEntry(device, '', '- Brake pads', {
      updatedAt: '2026-12-18T12:00:00.000Z',
    });

    await renderApp(device);

    expect(readCards()).toEqual([
      ['Trip', 'Flights · Hotel', 'Jan 5 · 3 bullets'],
      ['Brake pads', '12/18/26 · 1 bullet'],
    ]);
  });

  it('shows an entry with only a photo as Untitled', async () => {
    const { bullets } = await storeEntry(device, '', '- _');
    await device.connection.executeBatch(
      buildLocalWriteStatements({ photos: [buildPhoto(bullets[0].id)] }),
    );

    await renderApp(device);

    expect(readHeadings()).toEqual(['Untitled']);
  });

  it('replaces the time with a date when the app returns on the next day', async () => {
    await storeEntry(device, 'Notes');
    await renderApp(device);

    device.state.clockOffsetMs = 24 * 3_600_000;
    device.setForeground(true);
    await advanceTime(1000);

    expect(readCards()).toEqual([['Notes', 'Jan 8 · 0 bullets']]);
  });

  it('loads the next 30 entries at its end', async () => {
    const titles = listNumberedTitles(65);
    const readLoadedTitles = () =>
      screen.getByTestId('entry-list').props.data.map(({ title }) => title);
    await storeTitledEntries(device, titles);
    await renderApp(device);
    expect(readLoadedTitles()).toEqual(titles.slice(0, 30));

    await sendEvent(screen.getByTestId('entry-list'), 'endReached');

    expect(readLoadedTitles()).toEqual(titles.slice(0, 60));
  });

  it('offers Try again after a failed read', async () => {
    await storeEntry(device, 'Notes');
    device.sqlite.run('ALTER TABLE bullets RENAME TO unreadable');
    await renderApp(device);
    device.sqlite.run('ALTER TABLE unreadable RENAME TO bullets');

    await pressButton('Try again');

    expect(readHeadings()).toEqual(['Notes']);
  });
});

it('shortens a long title in the delete confirmation', async () => {
  const title = 'a'.repeat(200);
  await storeEntry(device, title);
  await renderApp(device);

  await chooseMenuItem(title, 'Delete');

  expect(screen.getByText(/“a{40}…”/)).toBeVisible();
});

describe('with three entries', () => {
  beforeEach(async () => {
    await storeTitledEntries(device, ['Newest', 'Middle']);
    await storeEntry(device, 'Oldest', '- a\n  - [x] b', {
      updatedAt: '2027-01-02T12:00:00.000Z',
    });
    await renderApp(device);
  });

  it('acceptance check 9: Pin moves the oldest to the top with a pin icon', async () => {
    await chooseMenuItem('Oldest', 'Pin');

    const [firstCard] = screen.getAllByTestId('entry-row');
    expect(readCards()[0]).toEqual(['Oldest', 'a', 'Jan 2 · 2 bullets']);
    expect(within(firstCard).getByLabelText('Pinned')).toBeVisible();
  });

  it('returns an entry to its position on Unpin', async () => {
    await chooseMenuItem('Middle', 'Pin');
    await chooseMenuItem('Middle', 'Unpin');

    expect(readHeadings()).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  it('keeps the position of an entry that is only opened', async () => {
    await sendEvent(screen.getByText('Oldest'), 'press');
    await pressButton('Back');

    expect(readHeadings()).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  it('copies an entry as text', async () => {
    await chooseMenuItem('Oldest', 'Copy as text');

    expect(device.state.clipboardText).toBe('Oldest\n• a\n  • ~~b~~');
  });

  it('confirms a copy with a toast that then hides', async () => {
    await chooseMenuItem('Oldest', 'Copy as text');
    expect(screen.getByTestId('toast')).toHaveTextContent('Copied');

    await advanceTime(3000);

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it.each([
    ['Delete', ['Newest', 'Oldest']],
    ['Cancel', ['Newest', 'Middle', 'Oldest']],
    ['Dismiss', ['Newest', 'Middle', 'Oldest']],
  ])(
    'after %s in the delete confirmation, lists %j',
    async (label, expectedHeadings) => {
      await chooseMenuItem('Middle', 'Delete');
      expect(screen.getByText(/restore “Middle”/)).toBeVisible();

      await pressButton(label);
      await advanceTime(1000);

      expect(screen.queryByText(/restore “Middle”/)).toBeNull();
      expect(readHeadings()).toEqual(expectedHeadings);
    },
  );

  it("offers the menu's items as accessibility actions", async () => {
    const card = screen.getAllByTestId('entry-row')[1];
    expect(card.props.accessibilityActions.map(({ label }) => label)).toEqual([
      'Pin',
      'Copy as text',
      'Delete',
    ]);

    await sendEvent(card, 'accessibilityAction', {
      nativeEvent: { actionName: 'pin' },
    });
    await advanceTime(1000);

    expect(readHeadings()).toEqual(['Middle', 'Newest', 'Oldest']);
  });
});
