import { MAX_BULLET_DEPTH } from '../../protocol/limits';
import type { Bullet, Entry, Photo, RecordSet } from '../records/types';
import { findPartitionIndex } from '../utils/findPartitionIndex';
import { getTextDirection } from '../utils/textDirection';
import {
  buildTree,
  compareNodes,
  createNode,
  isBulletShown,
} from './buildTree';
import { fitsAtDepth, getChildren } from './traversal';
import type { BulletNode, Outline, OutlineRecords } from './types';

function comparePhotos(first: Photo, second: Photo): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Returns the ids of the bullets that gain or lose `photo`. */
function indexPhoto(
  { photosById, photosByBulletId }: OutlineRecords,
  photo: Photo,
): Set<string> {
  const previousPhoto = photosById.get(photo.id) ?? photo;
  const bulletIds = new Set([previousPhoto.bulletId, photo.bulletId]);
  photosById.set(photo.id, photo);

  for (const bulletId of bulletIds) {
    const photos = (photosByBulletId.get(bulletId) ?? []).filter(
      ({ id }) => id !== photo.id,
    );
    if (bulletId === photo.bulletId && !photo.deleted) {
      photos.push(photo);
    }
    if (photos.length > 0) {
      photosByBulletId.set(bulletId, photos.sort(comparePhotos));
    } else {
      photosByBulletId.delete(bulletId);
    }
  }
  return bulletIds;
}

export function createOutline(
  entry: Entry,
  bullets: Bullet[],
  photos: Photo[],
): Outline {
  const records: OutlineRecords = {
    entry,
    bulletsById: new Map(),
    photosById: new Map(),
    photosByBulletId: new Map(),
  };
  bullets.forEach(bullet => records.bulletsById.set(bullet.id, bullet));
  photos.forEach(photo => indexPhoto(records, photo));
  return {
    ...records,
    ...buildTree(records),
    view: {
      zoomedBulletId: null,
      hidesCompleted: false,
      draggedBulletId: null,
    },
  };
}

function detachNode(outline: Outline, node: BulletNode): void {
  const siblings = getChildren(outline, node.parent);
  siblings.splice(siblings.indexOf(node), 1);
}

function attachNode(outline: Outline, node: BulletNode): void {
  const { parentId } = node.bullet;
  node.parent = (parentId && outline.nodesById.get(parentId)) || null;
  const siblings = getChildren(outline, node.parent);
  const insertionIndex = findPartitionIndex(
    siblings.length,
    index => compareNodes(siblings[index]!, node) < 0,
  );
  siblings.splice(insertionIndex, 0, node);
}

/** False when `node` has no parent, is in a cycle, or passes the depth limit. */
function isValidlyAttached(node: BulletNode): boolean {
  if (!node.parent && node.bullet.parentId !== null) {
    return false;
  }
  let depth = 0;
  let ancestor = node.parent;
  while (ancestor && depth <= MAX_BULLET_DEPTH) {
    depth += 1;
    ancestor = ancestor.parent;
  }
  return fitsAtDepth(node, depth);
}

/** Moves only the affected nodes, and rebuilds the tree when the result needs a repair. */
function updateTree(outline: Outline, bullets: Iterable<Bullet>): boolean {
  const movedNodes: BulletNode[] = [];
  const removedNodes: BulletNode[] = [];

  for (const bullet of bullets) {
    const node = outline.nodesById.get(bullet.id);
    if (!isBulletShown(outline, bullet)) {
      if (node) {
        detachNode(outline, node);
        outline.nodesById.delete(bullet.id);
        removedNodes.push(node);
      }
    } else if (node) {
      const { parentId, sortKey, text } = node.bullet;
      if (parentId !== bullet.parentId || sortKey !== bullet.sortKey) {
        detachNode(outline, node);
        movedNodes.push(node);
      }
      if (text !== bullet.text) {
        node.direction = getTextDirection(bullet.text);
      }
      node.bullet = bullet;
    } else {
      const newNode = createNode(bullet);
      outline.nodesById.set(bullet.id, newNode);
      movedNodes.push(newNode);
    }
  }
  if (movedNodes.length === 0 && removedNodes.length === 0) {
    return false;
  }

  movedNodes.forEach(node => attachNode(outline, node));
  const needsRepair =
    outline.reparentedNodes.length > 0 ||
    removedNodes.some(node => node.children.length > 0) ||
    movedNodes.some(
      node =>
        outline.missingParentIds.has(node.bullet.id) ||
        !isValidlyAttached(node),
    );
  if (needsRepair) {
    Object.assign(outline, buildTree(outline));
  }
  return true;
}

/**
 * Stores new versions of the entry's records in place, because copying the index would
 * cost more than any command. Returns whether a node was added, moved or removed.
 */
export function updateOutline(
  outline: Outline,
  { entries, bullets, photos }: RecordSet,
): boolean {
  outline.entry = entries[0] ?? outline.entry;
  const affectedBullets = new Map<string, Bullet>();
  for (const bullet of bullets) {
    outline.bulletsById.set(bullet.id, bullet);
    affectedBullets.set(bullet.id, bullet);
  }
  for (const photo of photos) {
    for (const bulletId of indexPhoto(outline, photo)) {
      const bullet = outline.bulletsById.get(bulletId);
      if (bullet) {
        affectedBullets.set(bulletId, bullet);
      }
    }
  }
  return updateTree(outline, affectedBullets.values());
}

/** The part of `records` that is in the outline's entry, enters it or leaves it. */
export function filterEntryRecords(
  { entry, bulletsById, photosById }: Outline,
  records: RecordSet,
): RecordSet {
  const bullets = records.bullets.filter(
    ({ id, entryId }) => entryId === entry.id || bulletsById.has(id),
  );
  return {
    entries: records.entries.filter(({ id }) => id === entry.id),
    bullets,
    photos: records.photos.filter(
      ({ id, bulletId }) =>
        photosById.has(id) ||
        bulletsById.has(bulletId) ||
        bullets.some(bullet => bullet.id === bulletId),
    ),
  };
}
