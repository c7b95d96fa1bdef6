import { screen } from '@testing-library/react-native';
import { LIGHT_PALETTE } from '../../src/theme/tokens';
import { getRow, readRows } from '../../test/screen/editorRows';
import {
  listNumberedTitles,
  readCards,
  readHeadings,
  storeTitledEntries,
} from '../../test/screen/entryCards';
import { insertText, readCaret, tapInput } from '../../test/screen/keyboard';
import {
  advanceTime,
  pressButton,
  renderApp,
  sendEvent,
} from '../../test/screen/renderApp';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice } from '../../test/testDevice';

const HIGHLIGHT_STYLE = { backgroundColor: LIGHT_PALETTE.highlight };

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await storeEntry(device, 'X', '- garden >\n  - jobs >\n    - paint fence', {
    updatedAt: '2027-01-02T12:00:00.000Z',
    pinned: true,
  });
  await storeEntry(device, 'Y', '- Crème brûlée', {
    updatedAt: '2027-01-03T12:00:00.000Z',
  });
  await renderApp(device);
});

const pullDown = () =>
  sendEvent(screen.getByTestId('refresh-control'), 'refresh');
const openResult = () =>
  sendEvent(screen.getByTestId('search-result'), 'press');
const readResultHeadings = () => readHeadings('search-result');

async function searchFor(query) {
  await pullDown();
  await insertText(query);
  await advanceTime(200);
}

it('acceptance check 8: pulling down and typing finds one entry, which opens at the bullet', async () => {
  await searchFor('fence');
  expect(readCards('search-result')).toEqual([
    ['X', 'paint fence', 'Jan 2 · 3 bullets'],
  ]);

  await openResult();

  expect(getRow('paint fence')).toHaveStyle(HIGHLIGHT_STYLE);
});

it("opens from Home's search icon with the field focused", async () => {
  await pressButton('Search');
  await insertText('a');

  expect(screen.getByLabelText('Search entries')).toHaveDisplayValue('a');
});

it('shows the recent entries for an empty query, whatever is pinned', async () => {
  await pullDown();

  expect(readResultHeadings()).toEqual(['Y', 'X']);
});

it('returns to the recent entries on Clear search', async () => {
  await searchFor('fence');

  await pressButton('Clear search');
  await advanceTime(200);

  expect(readResultHeadings()).toEqual(['Y', 'X']);
});

it('searches 200 ms after the last key', async () => {
  await pullDown();
  await insertText('fe');
  await advanceTime(150);
  await insertText('n');

  await advanceTime(199);
  expect(readResultHeadings()).toEqual(['Y', 'X']);

  await advanceTime(1);
  expect(readResultHeadings()).toEqual(['X']);
});

it('shows No results', async () => {
  await searchFor('%');

  expect(screen.getByText('No results')).toBeVisible();
});

it.each([
  ['bullet', 'BRULEE', 'brûlée'],
  ['title', 'y', 'Y'],
])('highlights the original text of a %s', async (_, query, expectedText) => {
  await searchFor(query);

  expect(screen.getByTestId('search-match')).toHaveTextContent(expectedText);
  expect(screen.getByTestId('search-match')).toHaveStyle(HIGHLIGHT_STYLE);
});

it('shows the matching first bullet of an untitled entry once', async () => {
  await storeEntry(device, '', '- brake pads\n- chain');

  await searchFor('pads');

  expect(readCards('search-result')).toEqual([
    ['brake pads', 'chain', '9:41 AM · 2 bullets'],
  ]);
});

it('counts every match and loads the rest at the end of the list', async () => {
  const titles = listNumberedTitles(20);
  await storeTitledEntries(device, titles);
  await searchFor('entry');
  expect(screen.getByText('20 entries')).toBeVisible();

  await sendEvent(screen.getByTestId('search-results'), 'endReached');

  const { data } = screen.getByTestId('search-results').props;
  expect(data.map(({ summary }) => summary.title)).toEqual(titles);
});

it('offers Try again after a failed search', async () => {
  device.sqlite.run('ALTER TABLE searchIndex RENAME TO unreadable');
  await searchFor('fence');
  device.sqlite.run('ALTER TABLE unreadable RENAME TO searchIndex');

  await pressButton('Try again');

  expect(readResultHeadings()).toEqual(['X']);
});

describe('opening a result', () => {
  beforeEach(async () => {
    await searchFor('fence');
    await openResult();
  });

  it("expands the bullet's ancestors", () => {
    expect(readRows()).toEqual(['garden', '  jobs', '    paint fence']);
  });

  it('leaves the keyboard closed', () => {
    expect(readCaret()).toBeNull();
  });

  it('highlights the bullet only briefly', async () => {
    await advanceTime(3000);

    expect(getRow('paint fence')).not.toHaveStyle(HIGHLIGHT_STYLE);
  });

  it('returns to results that show an edit', async () => {
    await tapInput(screen.getByDisplayValue('paint fence'));
    await insertText(' posts');

    await pressButton('Back');

    expect(readCards('search-result')[0]).toContain('paint fence posts');
  });
});
