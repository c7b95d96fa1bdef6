import type { Bullet, Entry, Photo } from '../records/types';
import type { Direction } from '../utils/textDirection';

/** A bullet where it is shown, which after a sync can differ from its stored `parentId`. */
export interface BulletNode {
  bullet: Bullet;
  /** The direction of `bullet.text`, or null when it has no strong character. */
  direction: Direction | null;
  parent: BulletNode | null;
  /** Ordered by `(sortKey, id)`. */
  children: BulletNode[];
}

export interface Tree {
  nodesById: Map<string, BulletNode>;
  rootNodes: BulletNode[];
  /** Nodes shown under another parent, to break a cycle or to keep the depth limit. */
  reparentedNodes: BulletNode[];
  /** Stored parent ids that have no node. Their children are shown at the root. */
  missingParentIds: Set<string>;
}

export interface OutlineRecords {
  entry: Entry;
  /** Includes tombstones, and bullets that were moved to another entry. */
  bulletsById: Map<string, Bullet>;
  /** Includes tombstones. */
  photosById: Map<string, Photo>;
  /** Live photos in display order. An array is replaced, never changed. */
  photosByBulletId: Map<string, readonly Photo[]>;
}

export interface ViewOptions {
  /** When set, only this bullet's descendants are visible. */
  zoomedBulletId: string | null;
  hidesCompleted: boolean;
  /** The row of this bullet is shown as collapsed while it is dragged. */
  draggedBulletId: string | null;
}

/** An index over one entry's immutable records. Only `updateOutline` changes its records and tree. */
export interface Outline extends OutlineRecords, Tree {
  view: ViewOptions;
}

/** The gap before `index` among the children of `parent`. */
export interface Position {
  parent: BulletNode | null;
  index: number;
}

export interface Caret {
  /** A bullet's id, or the entry's id for the title. */
  fieldId: string;
  offset: number;
}

/** New values for one record. The first patch for a new id is the whole record. */
export type Patch<Item> = Partial<Item> & { id: string };

/** What a command changes. A command returns null when it does not apply. */
export interface Edit {
  title?: string;
  bullets?: Patch<Bullet>[];
  photos?: Patch<Photo>[];
  /** Where typing continues. When absent, the focus stays. */
  caret?: Caret;
}

/** One line of pasted or imported text. */
export interface OutlineLine {
  text: string;
  depth: number;
  completed: boolean;
}
