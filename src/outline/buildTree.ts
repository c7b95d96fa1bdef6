import { MAX_BULLET_DEPTH } from '../../protocol/limits';
import type { Bullet } from '../records/types';
import { getTextDirection } from '../utils/textDirection';
import { countDescendants } from './traversal';
import type { BulletNode, OutlineRecords, Tree } from './types';

/** A deleted bullet is shown, empty, while it has a photo that another device added. */
export function isBulletShown(
  { entry, photosByBulletId }: OutlineRecords,
  bullet: Bullet,
): boolean {
  return (
    bullet.entryId === entry.id &&
    (!bullet.deleted || photosByBulletId.has(bullet.id))
  );
}

export function compareNodes(
  { bullet: first }: BulletNode,
  { bullet: second }: BulletNode,
): number {
  if (first.sortKey !== second.sortKey) {
    return first.sortKey < second.sortKey ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}

export function createNode(bullet: Bullet): BulletNode {
  const direction = getTextDirection(bullet.text);
  return { bullet, direction, parent: null, children: [] };
}

function findSmallestInCycle(start: BulletNode): BulletNode {
  let smallest = start;
  for (let node = start.parent; node && node !== start; node = node.parent) {
    if (node.bullet.id < smallest.bullet.id) {
      smallest = node;
    }
  }
  return smallest;
}

function breakCycles(tree: Tree): void {
  const firstVisitors = new Map<BulletNode, BulletNode>();
  for (const start of tree.nodesById.values()) {
    let node: BulletNode | null = start;
    while (node && !firstVisitors.has(node)) {
      firstVisitors.set(node, start);
      node = node.parent;
    }
    if (node && firstVisitors.get(node) === start) {
      const smallest = findSmallestInCycle(node);
      const siblings = smallest.parent!.children;
      siblings.splice(siblings.indexOf(smallest), 1);
      smallest.parent = null;
      tree.rootNodes.push(smallest);
      tree.reparentedNodes.push(smallest);
    }
  }
}

function limitDepthAndSort(
  tree: Tree,
  siblings: BulletNode[],
  depth: number,
): void {
  // At the depth limit, the loop also visits the nodes that it appends.
  for (const node of siblings) {
    if (depth === MAX_BULLET_DEPTH) {
      for (const child of node.children.splice(0)) {
        child.parent = node.parent;
        siblings.push(child);
        tree.reparentedNodes.push(child);
      }
    } else if (node.children.length > 0) {
      limitDepthAndSort(tree, node.children, depth + 1);
    }
  }
  siblings.sort(compareNodes);
}

/**
 * Builds the tree as shown. Concurrent moves and deletes can leave a bullet with no
 * parent, in a cycle or too deep; every device repairs these alike and writes nothing.
 */
export function buildTree(records: OutlineRecords): Tree {
  const tree: Tree = {
    nodesById: new Map(),
    rootNodes: [],
    reparentedNodes: [],
    missingParentIds: new Set(),
  };
  records.bulletsById.forEach(bullet => {
    if (isBulletShown(records, bullet)) {
      tree.nodesById.set(bullet.id, createNode(bullet));
    }
  });
  tree.nodesById.forEach(node => {
    const { parentId } = node.bullet;
    if (parentId !== null) {
      node.parent = tree.nodesById.get(parentId) ?? null;
      if (!node.parent) {
        tree.missingParentIds.add(parentId);
      }
    }
    (node.parent?.children ?? tree.rootNodes).push(node);
  });
  // A node that no root leads to is in a cycle, or below one.
  if (countDescendants({ children: tree.rootNodes }) < tree.nodesById.size) {
    breakCycles(tree);
  }
  limitDepthAndSort(tree, tree.rootNodes, 0);
  return tree;
}
