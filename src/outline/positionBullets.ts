import { generateNKeysBetween } from 'fractional-indexing';
import { MAX_SORT_KEY_LENGTH } from '../../protocol/limits';
import type { Bullet } from '../records/types';
import { getChildren } from './traversal';
import type { BulletNode, Outline, Patch, Position } from './types';

/** Null when the neighbours' keys are equal or malformed, or leave no room within `maxLength`. */
function generateSortKeys(
  previous: BulletNode | undefined,
  next: BulletNode | undefined,
  count: number,
  maxLength: number,
): string[] | null {
  const lowerKey = previous?.bullet.sortKey;
  const upperKey = next?.bullet.sortKey;
  if (previous && lowerKey === upperKey) {
    return null;
  }
  try {
    const sortKeys = generateNKeysBetween(lowerKey, upperKey, count);
    return sortKeys.every(key => key.length <= maxLength) ? sortKeys : null;
  } catch {
    // An imported or pulled sortKey may not be a valid fractional index.
    return null;
  }
}

/**
 * Patches that put `bulletIds` at `position` and expand the parent. When no keys fit
 * between the two neighbours, a growing range of siblings gets new keys too.
 */
export function positionBullets(
  outline: Outline,
  { parent, index }: Position,
  bulletIds: string[],
): Patch<Bullet>[] {
  if (bulletIds.length === 0) {
    return [];
  }
  const siblings = getChildren(outline, parent);
  const listSiblingIds = (start: number, end: number): string[] =>
    siblings
      .slice(start, end)
      .map(node => node.bullet.id)
      .filter(id => !bulletIds.includes(id));

  for (let radius = 0; ; radius = radius * 2 + 1) {
    const start = Math.max(index - radius, 0);
    const end = index + radius;
    const ids = listSiblingIds(start, index).concat(
      bulletIds,
      listSiblingIds(index, end),
    );
    // Rewritten keys are shorter than the limit, to leave room for later insertions.
    const maxLength = MAX_SORT_KEY_LENGTH / (radius === 0 ? 1 : 2);
    const sortKeys = generateSortKeys(
      siblings[start - 1],
      siblings[end],
      ids.length,
      maxLength,
    );
    if (sortKeys) {
      const parentId = parent?.bullet.id ?? null;
      const patches: Patch<Bullet>[] = ids.map((id, keyIndex) => ({
        id,
        parentId,
        sortKey: sortKeys[keyIndex],
      }));
      if (parent?.bullet.collapsed) {
        patches.push({ id: parent.bullet.id, collapsed: false });
      }
      return patches;
    }
  }
}
