import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_PHOTOS_PER_BULLET } from '../../protocol/limits';
import { getPhotos } from '../outline/traversal';
import { importPickedFile } from '../photos/importPickedFile';
import { discardPhotoFiles } from '../photos/installPhotoFiles';
import { appendPhoto } from '../photos/photoCommands';
import { deleteUnusedFiles } from '../photos/photoFiles';
import { UnreadableImageError } from '../photos/renderJpeg';
import { startFileCleanUp } from '../photos/startFileCleanUp';
import { createId } from '../records/factories';
import { createSerialQueue } from '../utils/createSerialQueue';
import type { Editor, OpenEditors } from './editor/openEditors';
import type { StoreDependencies } from './storeDependencies';

export interface PhotoState {
  /** The number of picked photos that are not stored yet, by bullet id. */
  pendingCounts: Readonly<Record<string, number>>;
  /** The bullet for which album permission was denied, until the message is shown. */
  deniedBulletId: string | null;
  clearDeniedBullet: () => void;
  /** Opens the album and adds the picked photos to the bullet. */
  addPhotos: (editor: Editor, bulletId: string) => Promise<void>;
  /** Starts removing unreferenced files. Returns the function that stops it. */
  startCleanUp: () => () => void;
}

export type PhotoStore = StoreApi<PhotoState>;

/** Why a picked photo was not added. Each is a key in photos.json. */
type Failure = 'unreadable' | 'notSaved' | 'bulletDeleted' | 'overLimit';

interface Target {
  bulletId: string;
  /** The entry's newest editor, which changes when the entry is opened again. */
  getEditor: () => Editor;
  /** Adding a photo restores an entry that was deleted before, as any edit does. */
  wasEntryDeleted: boolean;
}

function findTargetFailure({
  bulletId,
  getEditor,
  wasEntryDeleted,
}: Target): Failure | null {
  const { outline } = getEditor();
  const photoCount = getPhotos(outline, bulletId).length;
  // A deleted bullet is still shown while it has a photo.
  const isBulletDeleted =
    outline.bulletsById.get(bulletId)!.deleted && photoCount === 0;
  if (isBulletDeleted || (outline.entry.deleted && !wasEntryDeleted)) {
    return 'bulletDeleted';
  }
  return photoCount >= MAX_PHOTOS_PER_BULLET ? 'overLimit' : null;
}

/** Returns the function that gives the focus back, unless another field has it by then. */
function saveFocus({ store, inputs, applyEdit }: Editor): () => void {
  const fieldId = store.getState().focusedFieldId;
  return () => {
    if (fieldId !== null && store.getState().focusedFieldId === null) {
      const offset = inputs.getInput(fieldId).selection.end;
      applyEdit({ caret: { fieldId, offset } });
    }
  };
}

export function createPhotoStore(
  { services, database, t, showToast }: StoreDependencies,
  editors: OpenEditors,
): PhotoStore {
  const enqueueSelection = createSerialQueue();
  let isPickerOpen = false;

  const store: PhotoStore = createStore<PhotoState>(set => ({
    pendingCounts: {},
    deniedBulletId: null,
    clearDeniedBullet: () => set({ deniedBulletId: null }),
    addPhotos,
    startCleanUp: () => startFileCleanUp(services, database, editors),
  }));

  function getPendingCount(bulletId: string): number {
    return store.getState().pendingCounts[bulletId] ?? 0;
  }

  function changePendingCount(bulletId: string, difference: number): void {
    const count = getPendingCount(bulletId) + difference;
    store.setState(({ pendingCounts }) => ({
      pendingCounts: { ...pendingCounts, [bulletId]: count },
    }));
  }

  function getRemainingCapacity({ bulletId, getEditor }: Target): number {
    const photoCount = getPhotos(getEditor().outline, bulletId).length;
    const usedCount = photoCount + getPendingCount(bulletId);
    return Math.max(MAX_PHOTOS_PER_BULLET - usedCount, 0);
  }

  async function pickPaths(target: Target): Promise<string[]> {
    const restoreFocus = saveFocus(target.getEditor());
    isPickerOpen = true;
    try {
      const result = await services.pickImages(getRemainingCapacity(target));
      if (result.status === 'picked') {
        restoreFocus();
        return result.paths;
      }
      store.setState({ deniedBulletId: target.bulletId });
    } catch {
      showToast(t('photos.pickerFailed'));
    } finally {
      isPickerOpen = false;
    }
    return [];
  }

  async function addPhoto(
    target: Target,
    path: string,
  ): Promise<Failure | null> {
    try {
      const file = await importPickedFile(services, createId(), path);
      const failure = findTargetFailure(target);
      if (failure) {
        await discardPhotoFiles(services.fileSystem, file.localUri);
      } else {
        const { outline, applyEdit } = target.getEditor();
        applyEdit(appendPhoto(outline, target.bulletId, file));
      }
      return failure;
    } catch (error) {
      return error instanceof UnreadableImageError ? 'unreadable' : 'notSaved';
    }
  }

  function reportFailures(failures: Failure[]): void {
    const messages = [...new Set(failures)].map(failure =>
      t(`photos.${failure}`, {
        count: failures.filter(other => other === failure).length,
        maxCount: MAX_PHOTOS_PER_BULLET,
      }),
    );
    if (messages.length > 0) {
      showToast(messages.join(' '));
    }
  }

  async function addSelection(target: Target, paths: string[]): Promise<void> {
    const acceptedPaths = paths.slice(0, getRemainingCapacity(target));
    const excessPaths = paths.slice(acceptedPaths.length);
    const failures = excessPaths.map((): Failure => 'overLimit');
    changePendingCount(target.bulletId, acceptedPaths.length);
    await enqueueSelection(async () => {
      await deleteUnusedFiles(services.fileSystem, excessPaths);
      for (const path of acceptedPaths) {
        const failure =
          findTargetFailure(target) ?? (await addPhoto(target, path));
        if (failure) {
          failures.push(failure);
        }
        changePendingCount(target.bulletId, -1);
        await deleteUnusedFiles(services.fileSystem, [path]);
      }
    });
    reportFailures(failures);
  }

  async function addPhotos(editor: Editor, bulletId: string): Promise<void> {
    const { entry } = editor.outline;
    const target: Target = {
      bulletId,
      getEditor: () => {
        const newestEditor = editors.findEditor(entry.id);
        // An editor that opened after the bullet moved to another entry lacks it.
        return newestEditor?.outline.bulletsById.has(bulletId)
          ? newestEditor
          : editor;
      },
      wasEntryDeleted: entry.deleted,
    };
    // The native picker holds one callback, so a double tap would lose the first.
    if (isPickerOpen) {
      return;
    }
    if (getRemainingCapacity(target) === 0) {
      showToast(t('photos.bulletFull', { maxCount: MAX_PHOTOS_PER_BULLET }));
      return;
    }
    const releaseEntry = editors.retainEntry(entry.id);
    await addSelection(target, await pickPaths(target)).finally(releaseEntry);
  }

  return store;
}
