import {
  deleteBackward,
  deleteSubtree,
} from '../../../src/outline/deleteCommands';
import { focusTrailingBullet } from '../../../src/outline/insertCommands';
import { moveSubtree } from '../../../src/outline/moveCommands';
import {
  toggleCollapsed,
  toggleCompleted,
} from '../../../src/outline/stateCommands';
import {
  replaceBulletText,
  replaceTitleText,
} from '../../../src/outline/textCommands';
import { getPhotos } from '../../../src/outline/traversal';
import type { BulletNode, Edit, Outline } from '../../../src/outline/types';
import { deletePhoto } from '../../../src/photos/photoCommands';
import { createId } from '../../../src/records/factories';
import {
  purgeDeletedEntry,
  restoreDeletedEntry,
} from '../../../src/stores/deletedEntriesStore';
import { moveBulletToEntry } from '../../../src/stores/editor/editorActions';
import type { Editor } from '../../../src/stores/editor/openEditors';
import {
  listDeletedEntries,
  listHomeEntries,
  loadStoredOutline,
  pickPhoto,
} from '../editing';
import type { Random } from './random';
import type { SimulatedDevice } from './simulatedDevice';
import { listWords, type WordLedger } from './wordLedger';

export interface ActionContext {
  device: SimulatedDevice;
  random: Random;
  ledger: WordLedger;
}

type RunAction = (context: ActionContext) => unknown;

export type WeightedActions = Record<string, [weight: number, run: RunAction]>;

function pickNode({ nodesById }: Outline, random: Random) {
  return random.pickItem([...nodesById.values()]);
}

async function pickEntryId(
  { device, random }: ActionContext,
  listEntries = listHomeEntries,
) {
  return random.pickItem(await listEntries(device.app))?.id;
}

export function closeEditor(device: SimulatedDevice) {
  device.editor?.close();
  device.editor = null;
}

async function openEntry(context: ActionContext) {
  const { device, random } = context;
  closeEditor(device);
  const entryId = await pickEntryId(context);
  device.editor =
    entryId && random.pickBoolean(0.85)
      ? await device.app.editors.openEntry(entryId)
      : device.app.editors.openNewEntry(createId());
}

function createEditorAction(
  edit: (editor: Editor, context: ActionContext) => void,
): RunAction {
  return context => {
    const { editor } = context.device;
    return editor
      ? context.ledger.recordEdit(editor.outline, () => edit(editor, context))
      : openEntry(context);
  };
}

function createBulletAction(
  command: (
    outline: Outline,
    node: BulletNode,
    context: ActionContext,
  ) => Edit | null,
): RunAction {
  return createEditorAction(({ outline, applyEdit }, context) => {
    const node = pickNode(outline, context.random);
    applyEdit(
      node ? command(outline, node, context) : focusTrailingBullet(outline),
    );
  });
}

/** An action on Home or in Recently deleted. */
function createEntryAction(
  listEntries: typeof listHomeEntries,
  runOnEntry: (entryId: string, context: ActionContext) => Promise<unknown>,
): RunAction {
  return async context => {
    closeEditor(context.device);
    const entryId = await pickEntryId(context, listEntries);
    return entryId && runOnEntry(entryId, context);
  };
}

/** Reads the entry directly before `deleteEntry` in the database's queue. */
async function recordEntryDeletion(
  entryId: string,
  { device, ledger }: ActionContext,
  deleteEntry: () => Promise<void>,
) {
  const [outline] = await Promise.all([
    loadStoredOutline(device.app, entryId),
    deleteEntry(),
  ]);
  ledger.recordDeletion(listWords(outline));
}

function buildInsertion(offset: number, text: string) {
  return { start: offset, end: offset, text };
}

function findLastWordOffset({ bullet }: BulletNode) {
  return Math.max(bullet.text.lastIndexOf(' '), 0);
}

export const USER_ACTIONS: WeightedActions = {
  openEntry: [4, openEntry],
  typeWord: [
    24,
    createBulletAction((outline, node, { ledger }) =>
      replaceBulletText(
        outline,
        node,
        buildInsertion(node.bullet.text.length, ` ${ledger.createWord()}`),
      ),
    ),
  ],
  typeTitle: [
    4,
    createEditorAction(({ outline, applyEdit }, { ledger }) =>
      applyEdit(
        replaceTitleText(outline, buildInsertion(0, `${ledger.createWord()} `)),
      ),
    ),
  ],
  deleteWord: [
    3,
    createBulletAction((outline, node) =>
      replaceBulletText(outline, node, {
        start: findLastWordOffset(node),
        end: node.bullet.text.length,
        text: '',
      }),
    ),
  ],
  splitBullet: [
    6,
    createBulletAction((outline, node) =>
      replaceBulletText(
        outline,
        node,
        buildInsertion(findLastWordOffset(node), '\n'),
      ),
    ),
  ],
  joinBullets: [3, createBulletAction(deleteBackward)],
  deleteBullet: [3, createBulletAction(deleteSubtree)],
  completeBullet: [3, createBulletAction(toggleCompleted)],
  collapseBullet: [3, createBulletAction(toggleCollapsed)],
  moveBullet: [
    5,
    createBulletAction((outline, node, { random }) =>
      moveSubtree(outline, node, {
        parent: pickNode(outline, random)!,
        index: 0,
      }),
    ),
  ],
  undoEdit: [7, createEditorAction(editor => editor.undoEdit())],
  redoEdit: [2, createEditorAction(editor => editor.redoEdit())],
  deletePhoto: [
    2,
    createBulletAction((outline, { bullet }) => {
      const [photo] = getPhotos(outline, bullet.id);
      return photo ? deletePhoto(photo.id) : null;
    }),
  ],
  addPhoto: [
    4,
    ({ device: { app, editor }, random, ledger }) => {
      const node = editor && pickNode(editor.outline, random);
      return (
        node && pickPhoto(app, editor, node.bullet.id, ledger.createWord())
      );
    },
  ],
  moveToEntry: [
    3,
    async context => {
      const { app, editor } = context.device;
      const entryId = await pickEntryId(context);
      const node = editor && pickNode(editor.outline, context.random);
      if (node && entryId && entryId !== editor.outline.entry.id) {
        await moveBulletToEntry(app, editor, node.bullet.id, entryId);
      }
    },
  ],
  pinEntry: [
    1,
    createEntryAction(listHomeEntries, (entryId, { device, random }) =>
      device.app.entryActions.setPinned(entryId, random.pickBoolean(0.5)),
    ),
  ],
  deleteEntry: [
    2,
    createEntryAction(listHomeEntries, (entryId, context) =>
      recordEntryDeletion(entryId, context, () =>
        context.device.app.entryActions.deleteEntry(entryId),
      ),
    ),
  ],
  restoreEntry: [
    1,
    createEntryAction(listDeletedEntries, (entryId, { device }) =>
      restoreDeletedEntry(device.app, entryId),
    ),
  ],
  purgeEntry: [
    1,
    createEntryAction(listDeletedEntries, (entryId, context) =>
      recordEntryDeletion(entryId, context, () =>
        purgeDeletedEntry(context.device.app, entryId),
      ),
    ),
  ],
};
