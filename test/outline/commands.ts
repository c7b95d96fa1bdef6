import { updateOutline } from '../../src/outline/outline';
import {
  replaceBulletText,
  replaceTitleText,
  type TextEdit,
} from '../../src/outline/textCommands';
import { getPhotos } from '../../src/outline/traversal';
import type { BulletNode, Edit, Outline } from '../../src/outline/types';
import { createPhoto } from '../../src/photos/photoCommands';
import { createId, createRecordSet } from '../../src/records/factories';
import type { Bullet, Photo } from '../../src/records/types';
import { applyEdit, findNode } from '../buildOutline';

/** The edited outline with the edit's caret, for `toEqualOutline`. */
export function runEdit(outline: Outline, edit: TextEdit | null) {
  if (!edit) {
    throw new Error('edit must not be null');
  }
  const { caret, isTruncated } = edit;
  return { ...applyEdit(outline, edit), caret, isTruncated };
}

export function runCommand(
  outline: Outline,
  command: (outline: Outline, node: BulletNode) => Edit | null,
  bulletText: string,
) {
  return runEdit(outline, command(outline, findNode(outline, bulletText)));
}

/** Reads one `|` as the caret, and two as a selection. */
function readSelection(markedText: string) {
  const start = markedText.indexOf('|');
  return { start, end: Math.max(markedText.lastIndexOf('|') - 1, start) };
}

export function insertIntoBullet(
  outline: Outline,
  markedText: string,
  text: string,
) {
  const node = findNode(outline, markedText.replaceAll('|', ''));
  const replacement = { ...readSelection(markedText), text };
  return runEdit(outline, replaceBulletText(outline, node, replacement));
}

export function insertIntoTitle(
  outline: Outline,
  markedTitle: string,
  text: string,
) {
  applyEdit(outline, { title: markedTitle.replaceAll('|', '') });
  const replacement = { ...readSelection(markedTitle), text };
  return runEdit(outline, replaceTitleText(outline, replacement));
}

/** Stores another version of a bullet with no check, as a sync does. */
export function receiveBullet(
  outline: Outline,
  bulletText: string,
  fields: Partial<Bullet>,
) {
  const bullet = { ...findNode(outline, bulletText).bullet, ...fields };
  updateOutline(outline, createRecordSet({ bullets: [bullet] }));
  return bullet;
}

export function findBulletId(outline: Outline, bulletText: string) {
  return findNode(outline, bulletText).bullet.id;
}

export function buildPhoto(bulletId: string, order = 0): Photo {
  const file = {
    id: createId(),
    localUri: '',
    width: 4,
    height: 3,
    bytes: 100,
  };
  return { ...createPhoto(file, bulletId, order), localUri: null };
}

/** Returns the ids of the new photos. */
export function addPhotos(outline: Outline, bulletText: string, count = 1) {
  const bulletId = findBulletId(outline, bulletText);
  const photos = Array.from({ length: count }, (_, order) =>
    buildPhoto(bulletId, order),
  );
  applyEdit(outline, { photos });
  return photos.map(({ id }) => id);
}

export function listPhotoIds(outline: Outline, bulletText: string) {
  return getPhotos(outline, findBulletId(outline, bulletText)).map(
    ({ id }) => id,
  );
}

/** One line of outline text for each of `depths`, with the texts 0, 1, 2 and so on. */
export function formatDepths(...depths: number[]) {
  return depths
    .map((depth, index) => `${'  '.repeat(depth)}- ${index}`)
    .join('\n');
}

export const EVERY_DEPTH = [0, 1, 2, 3, 4, 5, 6, 7, 8];
