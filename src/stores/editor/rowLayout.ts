import type { Row } from '../../outline/visibleRows';

export interface RowFrame {
  row: Row;
  top: number;
  bottom: number;
}

/** The vertical position of every row: measured where it has been rendered, estimated elsewhere. */
export interface RowLayout {
  setHeaderHeight: (height: number) => void;
  setRowHeight: (bulletId: string, height: number) => void;
  /** The top of each row in the list's content, then the bottom of the last. */
  getRowOffsets: () => number[];
  /** The index of a bullet's row, or -1 when it has none. */
  findIndex: (bulletId: string) => number;
  findRowFrame: (bulletId: string | null) => RowFrame | null;
}

export function createRowLayout(
  getRows: () => Row[],
  estimateRowHeight: (row: Row) => number,
  onChange: () => void,
): RowLayout {
  const heightsByBulletId = new Map<string, number>();
  let headerHeight = 0;
  let cache: { rows: Row[]; offsets: number[] } | null = null;
  // Every keystroke and scroll event looks up the focused row.
  let indexCache: { rows: Row[]; indexes: Map<string, number> } | null = null;

  function computeOffsets(rows: Row[]): number[] {
    let offset = headerHeight;
    const offsets = [offset];
    for (const row of rows) {
      let height = heightsByBulletId.get(row.bulletId);
      if (height === undefined) {
        height = estimateRowHeight(row);
        heightsByBulletId.set(row.bulletId, height);
      }
      offset += height;
      offsets.push(offset);
    }
    return offsets;
  }

  function getRowOffsets(): number[] {
    const rows = getRows();
    if (cache?.rows !== rows) {
      cache = { rows, offsets: computeOffsets(rows) };
    }
    return cache.offsets;
  }

  function findIndex(bulletId: string): number {
    const rows = getRows();
    if (indexCache?.rows !== rows) {
      indexCache = { rows, indexes: new Map() };
    }
    const index =
      indexCache.indexes.get(bulletId) ??
      rows.findIndex(row => row.bulletId === bulletId);
    indexCache.indexes.set(bulletId, index);
    return index;
  }

  return {
    setHeaderHeight: height => {
      headerHeight = height;
      cache = null;
      onChange();
    },
    setRowHeight: (bulletId, height) => {
      if (height > 0 && height !== heightsByBulletId.get(bulletId)) {
        heightsByBulletId.set(bulletId, height);
        cache = null;
        onChange();
      }
    },
    getRowOffsets,
    findIndex,
    findRowFrame: bulletId => {
      const index = bulletId === null ? -1 : findIndex(bulletId);
      const row = getRows()[index];
      const [top = 0, bottom = 0] = getRowOffsets().slice(index, index + 2);
      return row ? { row, top, bottom } : null;
    },
  };
}
