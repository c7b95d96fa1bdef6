import { getPhotos, visitSubtrees } from './traversal';
import type { BulletNode, Outline } from './types';

export const PHOTO_PLACEHOLDER = '[photo]';

/** `nodes` and all their descendants, whatever is collapsed or hidden. */
export function formatSubtreesAsText(
  outline: Outline,
  nodes: BulletNode[],
): string {
  const lines: string[] = [];
  visitSubtrees(nodes, ({ bullet: { id, text, completed } }, depth) => {
    const parts = getPhotos(outline, id).map(() => PHOTO_PLACEHOLDER);
    if (text !== '') {
      parts.unshift(completed ? `~~${text}~~` : text);
    }
    lines.push(`${'  '.repeat(depth)}• ${parts.join(' ')}`);
  });
  return lines.join('\n');
}

/** The title line, when there is a title, and then the bullets. */
export function formatEntryAsText(outline: Outline): string {
  const bullets = formatSubtreesAsText(outline, outline.rootNodes);
  return [outline.entry.title, bullets].filter(Boolean).join('\n');
}
