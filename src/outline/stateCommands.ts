import { getChildren, listAncestors, listSubtrees } from './traversal';
import type { BulletNode, Edit, Outline } from './types';
import { getViewRoot } from './visibleRows';

export function toggleCompleted(_: Outline, { bullet }: BulletNode): Edit {
  return { bullets: [{ id: bullet.id, completed: !bullet.completed }] };
}

/** Applies only to the `nodes` that have children. */
function setCollapsed(nodes: BulletNode[], collapsed: boolean): Edit | null {
  const bullets = nodes
    .filter(
      ({ bullet, children }) =>
        children.length > 0 && bullet.collapsed !== collapsed,
    )
    .map(({ bullet }) => ({ id: bullet.id, collapsed }));
  return bullets.length > 0 ? { bullets } : null;
}

export function toggleCollapsed(_: Outline, node: BulletNode): Edit | null {
  return setCollapsed([node], !node.bullet.collapsed);
}

export function expandAncestors(_: Outline, node: BulletNode): Edit | null {
  return setCollapsed(listAncestors(node), false);
}

/** The entry's bullets, or the zoomed bullet's descendants. */
function listNodesInView(outline: Outline): BulletNode[] {
  return listSubtrees(getChildren(outline, getViewRoot(outline)));
}

export function collapseAll(outline: Outline): Edit | null {
  return setCollapsed(listNodesInView(outline), true);
}

export function expandAll(outline: Outline): Edit | null {
  return setCollapsed(listNodesInView(outline), false);
}

export function markAllIncomplete(outline: Outline): Edit | null {
  const bullets = listNodesInView(outline)
    .filter(({ bullet }) => bullet.completed)
    .map(({ bullet }) => ({ id: bullet.id, completed: false }));
  return bullets.length > 0 ? { bullets } : null;
}
