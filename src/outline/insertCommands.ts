import { generateKeyBetween } from 'fractional-indexing';
import { MAX_BULLET_DEPTH } from '../../protocol/limits';
import { createBullet } from '../records/factories';
import type { Bullet } from '../records/types';
import { positionBullets } from './positionBullets';
import { getChildDepth, getLastPosition, isBulletEmpty } from './traversal';
import type {
  Caret,
  Edit,
  Outline,
  OutlineLine,
  Patch,
  Position,
} from './types';
import { findLastRowNode, getViewRoot } from './visibleRows';

export interface Insertion {
  /** Starts with one whole record for each line, in order. */
  bullets: Patch<Bullet>[];
  /** The end of the last line. */
  caret?: Caret;
}

export function createLine(text: string): OutlineLine {
  return { text, depth: 0, completed: false };
}

/** One new bullet for each line, in order. Lines past `maxDepth` stay at `maxDepth`. */
export function createLineBullets(
  entryId: string,
  lines: OutlineLine[],
  maxDepth = MAX_BULLET_DEPTH,
): Bullet[] {
  const lastBulletByDepth: Bullet[] = [];
  return lines.map(({ text, completed, depth: lineDepth }) => {
    const depth = Math.min(lineDepth, maxDepth, lastBulletByDepth.length);
    const bullet = createBullet({
      entryId,
      parentId: lastBulletByDepth[depth - 1]?.id ?? null,
      sortKey: generateKeyBetween(lastBulletByDepth[depth]?.sortKey, null),
      text,
      completed,
    });
    lastBulletByDepth.length = depth;
    lastBulletByDepth.push(bullet);
    return bullet;
  });
}

export function insertLines(
  outline: Outline,
  position: Position,
  lines: OutlineLine[],
): Insertion {
  const maxDepth = MAX_BULLET_DEPTH - getChildDepth(position.parent);
  const bullets = createLineBullets(outline.entry.id, lines, maxDepth);
  const topLevelIds = bullets
    .filter(({ parentId }) => parentId === null)
    .map(({ id }) => id);
  const lastBullet = bullets.at(-1);
  return {
    bullets: [...bullets, ...positionBullets(outline, position, topLevelIds)],
    caret: lastBullet && {
      fieldId: lastBullet.id,
      offset: lastBullet.text.length,
    },
  };
}

/** Moves the caret to an empty last row, which it adds if needed. */
export function focusTrailingBullet(outline: Outline): Edit {
  const lastNode = findLastRowNode(outline);
  if (lastNode && isBulletEmpty(outline, lastNode)) {
    return { caret: { fieldId: lastNode.bullet.id, offset: 0 } };
  }
  const position = getLastPosition(outline, getViewRoot(outline));
  return insertLines(outline, position, [createLine('')]);
}
