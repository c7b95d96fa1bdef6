import { createId } from '../records/factories';
import type { EditorParameters } from './routes';

export type Destination =
  { name: 'Editor'; params: EditorParameters } | { name: 'Search' };

const DEEP_LINK = /^dotleaf:\/\/(new|search|entry\/([^/?#]+))\/?(?:[?#]|$)/;

export function createNewEntryDestination(): Destination {
  return { name: 'Editor', params: { entryId: createId(), isNew: true } };
}

/** Reads `dotleaf://new`, `dotleaf://search` and `dotleaf://entry/<id>`. Null for any other URL. */
export function parseDeepLink(url: string): Destination | null {
  const [, path, entryId] = DEEP_LINK.exec(url.toLowerCase()) ?? [];
  if (path === 'new') {
    return createNewEntryDestination();
  }
  if (path === 'search') {
    return { name: 'Search' };
  }
  return entryId ? { name: 'Editor', params: { entryId } } : null;
}
