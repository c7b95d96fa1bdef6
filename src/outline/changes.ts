import {
  createBulletTombstone,
  createRestoredRecord,
} from '../records/factories';
import type { Bullet, Change, ChangeSet } from '../records/types';
import type { Edit, Outline, Patch } from './types';

function applyPatches<Item extends { id: string }>(
  recordsById: Map<string, Item>,
  patches: Patch<Item>[],
): Change<Item>[] {
  const changesById = new Map<string, Change<Item>>();
  for (const patch of patches) {
    const before = recordsById.get(patch.id) ?? null;
    const current = changesById.get(patch.id)?.after ?? before;
    changesById.set(patch.id, {
      before,
      after: { ...current, ...patch } as Item,
    });
  }
  return [...changesById.values()];
}

/** Patches that store the tree as shown, so that `patches` have the effect the user sees. */
function listRepairPatches(
  outline: Outline,
  patches: Patch<Bullet>[],
): Patch<Bullet>[] {
  const restoredBullets = patches
    .filter(({ id }) => outline.nodesById.get(id)?.bullet.deleted)
    .map(({ id }) => ({ id, deleted: false, purged: false }));
  if (!patches.some(patch => 'parentId' in patch)) {
    return restoredBullets;
  }
  const reparentedBullets = outline.reparentedNodes.map(node => ({
    id: node.bullet.id,
    parentId: node.parent?.bullet.id ?? null,
  }));
  return [...restoredBullets, ...reparentedBullets];
}

function isCollapsePatch(patch: Patch<Bullet>): boolean {
  return 'collapsed' in patch && Object.keys(patch).length === 2;
}

/** The records that `edit` writes. Every edit except a collapse also writes the entry. */
export function buildChangeSet(
  outline: Outline,
  { title, bullets = [], photos = [] }: Edit,
): ChangeSet {
  const { entry } = outline;
  const writesEntry =
    title !== undefined || photos.length > 0 || !bullets.every(isCollapsePatch);
  // Editing restores an entry that another device has deleted meanwhile.
  const editedEntry = createRestoredRecord({
    ...entry,
    title: title ?? entry.title,
  });
  return {
    entries: writesEntry ? [{ before: entry, after: editedEntry }] : [],
    bullets: applyPatches(
      outline.bulletsById,
      listRepairPatches(outline, bullets).concat(bullets),
    ),
    photos: applyPatches(outline.photosById, photos),
  };
}

/** The edit that reverts `changes`. It leaves a photo's transfer state as it is by then. */
export function invertChangeSet({ entries, bullets, photos }: ChangeSet): Edit {
  const isCollapseOnly = entries.length === 0;
  return {
    title: entries[0]?.before?.title,
    bullets: bullets.map(({ before, after }) => {
      if (!before) {
        return createBulletTombstone(after);
      }
      return isCollapseOnly
        ? { id: before.id, collapsed: before.collapsed }
        : before;
    }),
    photos: photos.map(({ before, after }) => {
      const { id, bulletId, order } = before ?? after;
      return { id, bulletId, order, deleted: before?.deleted ?? true };
    }),
  };
}
