// A conflict bullet keeps a text that another version replaces. Empty text needs none.
import { createBullet } from './factories';
import type { Bullet } from './types';

/** Sorts before the keys that 15 million insertions at the top of a list generate. */
const LOSING_TITLE_SORT_KEY = 'V00000';

/** A bullet beside the one that had `text`. */
export function createTextConflictBullet(
  {
    id,
    entryId,
    parentId,
    sortKey,
  }: Pick<Bullet, 'id' | 'entryId' | 'parentId' | 'sortKey'>,
  text: string,
): Bullet | null {
  return text === ''
    ? null
    : createBullet({ entryId, parentId, sortKey, text, conflictSourceId: id });
}

/** The entry's first bullet. */
export function createTitleConflictBullet(
  entryId: string,
  title: string,
): Bullet | null {
  const position = { entryId, parentId: null, sortKey: LOSING_TITLE_SORT_KEY };
  return createTextConflictBullet({ id: entryId, ...position }, title);
}
