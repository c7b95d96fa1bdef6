import {
  MAX_BULLET_TEXT_LENGTH,
  MAX_PHOTOS_PER_BULLET,
} from '../../protocol/limits';
import { createBulletTombstone } from '../records/factories';
import type { Bullet } from '../records/types';
import { findCaretAbove, findCaretBelow } from './carets';
import { positionBullets } from './positionBullets';
import {
  fitsAtDepth,
  getChildDepth,
  getLastPosition,
  getNextPhotoOrder,
  getPhotos,
  getPositionAfter,
  isBulletEmpty,
  listSubtrees,
} from './traversal';
import type { BulletNode, Edit, Outline, Patch, Position } from './types';
import { findNodeAbove, findNodeBelow } from './visibleRows';

export function deleteSubtree(outline: Outline, node: BulletNode): Edit {
  const bullets = listSubtrees([node]).map(({ bullet }) => bullet);
  return {
    bullets: bullets.map(createBulletTombstone),
    photos: bullets
      .flatMap(bullet => getPhotos(outline, bullet.id))
      .map(({ id }) => ({ id, deleted: true })),
  };
}

function deleteAndMoveChildren(
  outline: Outline,
  { bullet, children }: BulletNode,
  position: Position,
): Patch<Bullet>[] {
  const childIds = children.map(child => child.bullet.id);
  return [
    createBulletTombstone(bullet),
    ...positionBullets(outline, position, childIds),
  ];
}

function deleteEmptyBullet(outline: Outline, node: BulletNode): Edit | null {
  const { id } = node.bullet;
  const caret = findCaretAbove(outline, id) ?? findCaretBelow(outline, id);
  if (!caret) {
    return null;
  }
  const isOnlyRow =
    !findNodeAbove(outline, node) && !findNodeBelow(outline, node);
  if (isOnlyRow && node.children.length === 0) {
    return { caret };
  }
  const position = getPositionAfter(outline, node);
  return { bullets: deleteAndMoveChildren(outline, node, position), caret };
}

function joinWithRowAbove(outline: Outline, node: BulletNode): Edit | null {
  const target = findNodeAbove(outline, node);
  if (!target) {
    return null;
  }
  const { id: targetId, text: targetText } = target.bullet;
  const text = targetText + node.bullet.text;
  const photos = getPhotos(outline, node.bullet.id);
  const targetPhotos = getPhotos(outline, targetId);
  const hasTooManyPhotos =
    photos.length > 0 &&
    photos.length + targetPhotos.length > MAX_PHOTOS_PER_BULLET;
  if (
    text.length > MAX_BULLET_TEXT_LENGTH ||
    hasTooManyPhotos ||
    !node.children.every(child => fitsAtDepth(child, getChildDepth(target)))
  ) {
    return null;
  }

  const childPosition =
    target === node.parent
      ? getPositionAfter(outline, node)
      : getLastPosition(outline, target);
  const firstOrder = getNextPhotoOrder(outline, targetId);
  const { completed } = (isBulletEmpty(outline, target) ? node : target).bullet;
  return {
    bullets: [
      { id: targetId, text, completed, conflictSourceId: null },
      ...deleteAndMoveChildren(outline, node, childPosition),
    ],
    photos: photos.map(({ id }, index) => ({
      id,
      bulletId: targetId,
      order: firstOrder + index,
    })),
    caret: { fieldId: targetId, offset: targetText.length },
  };
}

/** Backspace at offset 0: deletes an empty bullet, and joins any other to the row above. */
export function deleteBackward(
  outline: Outline,
  node: BulletNode,
): Edit | null {
  return isBulletEmpty(outline, node)
    ? deleteEmptyBullet(outline, node)
    : joinWithRowAbove(outline, node);
}
