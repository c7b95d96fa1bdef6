import { MAX_BULLET_DEPTH } from '../../protocol/limits';
import type { Photo } from '../records/types';
import type { BulletNode, Outline, Position } from './types';

const NO_PHOTOS: readonly Photo[] = [];

export function getChildren(
  outline: Outline,
  parent: BulletNode | null,
): BulletNode[] {
  return parent ? parent.children : outline.rootNodes;
}

export function getPhotos(
  outline: Outline,
  bulletId: string,
): readonly Photo[] {
  return outline.photosByBulletId.get(bulletId) ?? NO_PHOTOS;
}

export function getNextPhotoOrder(outline: Outline, bulletId: string): number {
  return (getPhotos(outline, bulletId).at(-1)?.order ?? -1) + 1;
}

/** The text of a bullet, or the title when `fieldId` is the entry's id. */
export function getFieldText(outline: Outline, fieldId: string): string {
  return fieldId === outline.entry.id
    ? outline.entry.title
    : (outline.bulletsById.get(fieldId)?.text ?? '');
}

/** The depth that a child of `parent` has. */
export function getChildDepth(parent: BulletNode | null): number {
  return parent ? getChildDepth(parent.parent) + 1 : 0;
}

/** Whether the subtree of `node` keeps the depth limit when `node` is at `depth`. */
export function fitsAtDepth(node: BulletNode, depth: number): boolean {
  return (
    depth <= MAX_BULLET_DEPTH &&
    node.children.every(child => fitsAtDepth(child, depth + 1))
  );
}

export function getPositionBefore(
  outline: Outline,
  node: BulletNode,
): Position {
  const { parent } = node;
  return { parent, index: getChildren(outline, parent).indexOf(node) };
}

export function getPositionAfter(outline: Outline, node: BulletNode): Position {
  const { parent, index } = getPositionBefore(outline, node);
  return { parent, index: index + 1 };
}

export function getLastPosition(
  outline: Outline,
  parent: BulletNode | null,
): Position {
  return { parent, index: getChildren(outline, parent).length };
}

/** From the root down to the parent of `node`. */
export function listAncestors({ parent }: BulletNode): BulletNode[] {
  return parent ? [...listAncestors(parent), parent] : [];
}

export function isInSubtree(
  node: BulletNode | null,
  subtreeRoot: BulletNode,
): boolean {
  return (
    node !== null &&
    (node === subtreeRoot || isInSubtree(node.parent, subtreeRoot))
  );
}

/** Visits `nodes` and their descendants in display order. `depth` is 0 for `nodes`. */
export function visitSubtrees(
  nodes: BulletNode[],
  visit: (node: BulletNode, depth: number) => void,
  depth = 0,
): void {
  for (const node of nodes) {
    visit(node, depth);
    if (node.children.length > 0) {
      visitSubtrees(node.children, visit, depth + 1);
    }
  }
}

/** `nodes` and their descendants in display order. */
export function listSubtrees(nodes: BulletNode[]): BulletNode[] {
  const subtreeNodes: BulletNode[] = [];
  visitSubtrees(nodes, node => subtreeNodes.push(node));
  return subtreeNodes;
}

export function countDescendants({
  children,
}: Pick<BulletNode, 'children'>): number {
  let count = children.length;
  for (const child of children) {
    if (child.children.length > 0) {
      count += countDescendants(child);
    }
  }
  return count;
}

export function isBulletEmpty(
  outline: Outline,
  { bullet }: BulletNode,
): boolean {
  return bullet.text === '' && getPhotos(outline, bullet.id).length === 0;
}

export function isEntryEmpty(outline: Outline): boolean {
  return (
    outline.entry.title.trim() === '' &&
    [...outline.nodesById.values()].every(
      ({ bullet }) =>
        bullet.text.trim() === '' && !outline.photosByBulletId.has(bullet.id),
    )
  );
}
