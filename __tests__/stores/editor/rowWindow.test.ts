import {
  updateRowWindow,
  type RowWindow,
} from '../../../src/stores/editor/rowWindow';

const ROW_HEIGHT = 10;
const EMPTY_WINDOW = { windowRows: [], spaceBelow: 0 };
const ROWS = Array.from({ length: 1000 }, (_, index) => ({
  bulletId: String(index),
}));

function buildRequest(rows, viewportTop: number, pinnedIds: string[] = []) {
  return {
    rows,
    rowOffsets: Array.from(
      { length: rows.length + 1 },
      (_, index) => index * ROW_HEIGHT,
    ),
    viewportTop,
    viewportBottom: viewportTop + 100,
    pinnedIds,
    findIndex: (id: string) => rows.findIndex(row => row.bulletId === id),
  };
}

function listIds({ windowRows }: RowWindow) {
  return windowRows.map(({ row }) => row.bulletId);
}

it('renders the rows around the viewport', () => {
  const ids = listIds(updateRowWindow(EMPTY_WINDOW, buildRequest(ROWS, 5000)));

  expect([ids[0], ids.at(-1)]).toEqual(['396', '648']);
});

it('renders a pinned row outside the viewport at its own offset', () => {
  const { windowRows, spaceBelow } = updateRowWindow(
    EMPTY_WINDOW,
    buildRequest(ROWS, 5000, ['3']),
  );

  expect(windowRows.slice(0, 2)).toMatchObject([
    { row: ROWS[3], spaceAbove: 3 * ROW_HEIGHT },
    { row: ROWS[396], spaceAbove: 392 * ROW_HEIGHT },
  ]);
  expect(spaceBelow).toBe(351 * ROW_HEIGHT);
});

it('returns the previous window after a short scroll', () => {
  const previous = updateRowWindow(EMPTY_WINDOW, buildRequest(ROWS, 5010));

  expect(updateRowWindow(previous, buildRequest(ROWS, 5030))).toBe(previous);
});

it('keeps a removed row in its position only while it is pinned', () => {
  const previous = updateRowWindow(
    EMPTY_WINDOW,
    buildRequest(ROWS.slice(0, 3), 0),
  );
  const rows = [ROWS[0], ROWS[2]];

  const pinned = updateRowWindow(previous, buildRequest(rows, 0, ['1']));

  expect(pinned.windowRows.map(row => row.isRemoved)).toEqual([
    false,
    true,
    false,
  ]);
  expect(listIds(updateRowWindow(pinned, buildRequest(rows, 0)))).toEqual([
    '0',
    '2',
  ]);
});
