// Each predicate compares `records` with the outline before `updateOutline` stores them.
import type { Bullet, RecordSet } from '../records/types';
import { getTextDirection, type Direction } from '../utils/textDirection';
import type { Outline } from './types';
import { findNodeAbove, getRowDirection } from './visibleRows';

function changesRow(
  outline: Outline,
  bullet: Bullet,
  deviceDirection: Direction,
): boolean {
  const node = outline.nodesById.get(bullet.id);
  if (!node) {
    return false;
  }
  if (
    node.bullet.collapsed !== bullet.collapsed ||
    (outline.view.hidesCompleted && node.bullet.completed !== bullet.completed)
  ) {
    return true;
  }
  const direction = getTextDirection(bullet.text);
  if (direction === node.direction) {
    return false;
  }
  const nodeAbove = findNodeAbove(outline, node);
  const inherited = getRowDirection(outline, nodeAbove, deviceDirection);
  return (direction ?? inherited) !== (node.direction ?? inherited);
}

/** Whether `records` hide, show or mirror a row, apart from changing the tree. */
export function changesVisibleRows(
  outline: Outline,
  { entries, bullets }: RecordSet,
  deviceDirection: Direction,
): boolean {
  const getDirection = (title: string): Direction =>
    getTextDirection(title) ?? deviceDirection;
  const { title: previousTitle } = outline.entry;
  return (
    entries.some(
      ({ title }) =>
        title !== previousTitle &&
        getDirection(title) !== getDirection(previousTitle),
    ) || bullets.some(bullet => changesRow(outline, bullet, deviceDirection))
  );
}

/** Whether `records` change a field that an undo step could overwrite. */
export function changesUndoableFields(
  { entry, bulletsById, photosById }: Outline,
  { entries, bullets, photos }: RecordSet,
): boolean {
  return (
    entries.some(({ title }) => title !== entry.title) ||
    bullets.some(
      ({ id, updatedAt }) => updatedAt !== bulletsById.get(id)?.updatedAt,
    ) ||
    photos.some(({ id, bulletId, deleted }) => {
      const previous = photosById.get(id);
      return bulletId !== previous?.bulletId || deleted !== previous.deleted;
    })
  );
}
