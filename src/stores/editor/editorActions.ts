import { buildHidesCompletedStatement } from '../../database/entryPreferences';
import { loadOutline } from '../../database/loadOutline';
import { buildChangeSet } from '../../outline/changes';
import { insertLines } from '../../outline/insertCommands';
import { moveToEntry } from '../../outline/moveCommands';
import { MAX_PASTED_LINES, parseLines } from '../../outline/parseLines';
import { positionBullets } from '../../outline/positionBullets';
import {
  getLastPosition,
  getPhotos,
  listSubtrees,
} from '../../outline/traversal';
import type { Position } from '../../outline/types';
import type { StoreDependencies } from '../storeDependencies';
import type { EditorSession } from './editorSession';

export function showPasteLimit({ showToast, t }: StoreDependencies): void {
  showToast(t('editor.pasteLimit', { maxLines: MAX_PASTED_LINES }));
}

export function insertDroppedText(
  dependencies: StoreDependencies,
  session: EditorSession,
  text: string,
  position: Position,
): void {
  const { lines, isTruncated } = parseLines(text, MAX_PASTED_LINES);
  const { bullets } = insertLines(session.outline, position, lines);
  session.applyEdit({ bullets });
  if (isTruncated) {
    showPasteLimit(dependencies);
  }
}

/** The choice is remembered for this entry on this device. */
export function setHidesCompleted(
  { database, showToast, t }: StoreDependencies,
  session: EditorSession,
  hidesCompleted: boolean,
): void {
  const entryId = session.outline.entry.id;
  session.setView({ hidesCompleted });
  database
    .runTransaction('user', () => ({
      statements: [buildHidesCompletedStatement(entryId, hidesCompleted)],
    }))
    .catch(() => showToast(t('settings.saveFailed')));
}

/** Moves a subtree to the end of another entry, as one undo step. Resolves to whether it moved. */
export function moveBulletToEntry(
  { database }: StoreDependencies,
  session: EditorSession,
  bulletId: string,
  entryId: string,
): Promise<boolean> {
  return database.runRead(async runQuery => {
    const target = await loadOutline(database, runQuery, entryId);
    const node = session.outline.nodesById.get(bulletId);
    if (!target || !node) {
      return false;
    }
    const position = getLastPosition(target, null);
    const bullets = positionBullets(target, position, [bulletId]);
    const sortKey = bullets.pop()?.sortKey ?? node.bullet.sortKey;
    // Both entries are saved in the same tick, and therefore in one transaction.
    const { title } = target.entry;
    database.saveChanges(buildChangeSet(target, { title, bullets }));
    // Writing the photos too makes them survive a concurrent purge of the source entry.
    const photos = listSubtrees([node]).flatMap(({ bullet }) =>
      getPhotos(session.outline, bullet.id),
    );
    session.applyEdit({ ...moveToEntry(node, entryId, sortKey), photos });
    return true;
  });
}
