import { selectDeletedPage } from '../../src/database/deletedEntries';
import { selectHomePage } from '../../src/database/entrySummaries';
import { loadOutline } from '../../src/database/loadOutline';
import { selectRecords } from '../../src/database/recordSql';
import { replaceBulletText } from '../../src/outline/textCommands';
import { createId } from '../../src/records/factories';
import type { AppStores } from '../../src/stores/appStores';
import type { BulletCommand } from '../../src/stores/editor/editorSession';
import type { Editor } from '../../src/stores/editor/openEditors';
import { findNode, formatOutline } from '../buildOutline';
import { encodeTestImage } from '../testImages';

/** The entry's editor, which stays open. */
export async function getEditor({ editors }: AppStores, entryId: string) {
  return editors.findEditor(entryId) ?? (await editors.openEntry(entryId))!;
}

export async function runCommand(
  app: AppStores,
  entryId: string,
  bulletText: string,
  command: BulletCommand,
) {
  const editor = await getEditor(app, entryId);
  editor.runCommand(command, findNode(editor.outline, bulletText).bullet.id);
}

export function replaceText(
  app: AppStores,
  entryId: string,
  previousText: string,
  text: string,
) {
  const replacement = { start: 0, end: previousText.length, text };
  return runCommand(app, entryId, previousText, (outline, node) =>
    replaceBulletText(outline, node, replacement),
  );
}

/** Picks a photo whose file holds `label`. */
export async function pickPhoto(
  { services, photos }: AppStores,
  editor: Editor,
  bulletId: string,
  label: string,
) {
  services.pickImages = async () => {
    const path = `${services.fileSystem.cacheDirectory}/${createId()}.jpg`;
    const bytes = encodeTestImage({ width: 400, height: 300, label });
    await services.fileSystem.writeBytes(path, bytes);
    return { status: 'picked', paths: [path] };
  };
  await photos.getState().addPhotos(editor, bulletId);
}

export async function addPhoto(
  app: AppStores,
  entryId: string,
  bulletText: string,
  label = 'photo',
) {
  const editor = await getEditor(app, entryId);
  const { bullet } = findNode(editor.outline, bulletText);
  await pickPhoto(app, editor, bullet.id, label);
}

export async function loadStoredOutline(
  { database }: AppStores,
  entryId: string,
) {
  const outline = await database.runRead(runQuery =>
    loadOutline(database, runQuery, entryId),
  );
  return outline!;
}

export async function readOutline(app: AppStores, entryId: string) {
  return formatOutline(await loadStoredOutline(app, entryId));
}

/** In alphabetical order, because a conflict copy can be on either side of its source. */
export async function readTexts(app: AppStores, entryId: string) {
  const { nodesById } = await loadStoredOutline(app, entryId);
  return Array.from(nodesById.values(), ({ bullet }) => bullet.text).sort();
}

export function listPhotos({ database }: AppStores) {
  return database.runRead(runQuery =>
    selectRecords(runQuery, 'photos', 'WHERE NOT deleted ORDER BY "order"'),
  );
}

const WHOLE_LIST = { limit: -1 };

export function listHomeEntries({ database }: AppStores) {
  return database.runRead(runQuery => selectHomePage(runQuery, WHOLE_LIST));
}

export function listDeletedEntries({ database }: AppStores) {
  return database.runRead(runQuery => selectDeletedPage(runQuery, WHOLE_LIST));
}
