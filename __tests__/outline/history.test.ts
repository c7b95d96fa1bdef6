import { deleteSubtree } from '../../src/outline/deleteCommands';
import {
  createHistory,
  recordUndoStep,
  redoStep,
  undoStep,
} from '../../src/outline/history';
import { replaceBulletText } from '../../src/outline/textCommands';
import {
  applyEdit,
  applyUndoableEdit,
  buildOutline,
} from '../../test/buildOutline';
import { addPhotos } from '../../test/outline/commands';
import '../../test/outline/toEqualOutline';

let outline;
let history;

beforeEach(() => {
  outline = buildOutline('- a');
  history = createHistory();
});

const applyStep = step => applyUndoableEdit(outline, step);

function appendText(text, typingFieldId?) {
  const [node] = outline.rootNodes;
  const { length } = node.bullet.text;
  const edit = replaceBulletText(outline, node, {
    start: length,
    end: length,
    text,
  });
  recordUndoStep(history, applyStep(edit), typingFieldId);
}

it('undoes a run of typing as one step', () => {
  appendText('b', 'field');
  appendText('c', 'field');

  undoStep(history, applyStep);

  expect(outline).toEqualOutline('- a');
});

it('redoes a run of typing as one step', () => {
  appendText('b', 'field');
  appendText('c', 'field');
  undoStep(history, applyStep);

  redoStep(history, applyStep);

  expect(outline).toEqualOutline('- abc');
});

it('starts a new run of typing after an undo', () => {
  appendText('b');
  appendText('c', 'field');
  undoStep(history, applyStep);
  appendText('d', 'field');

  undoStep(history, applyStep);

  expect(outline).toEqualOutline('- ab');
});

it('undoes a paste as one step', () => {
  appendText('- b\n  - c\n- d');

  undoStep(history, applyStep);

  expect(outline).toEqualOutline('- a');
});

it('has nothing to redo after a new edit', () => {
  appendText('b');
  undoStep(history, applyStep);
  appendText('c');

  redoStep(history, applyStep);

  expect(outline).toEqualOutline('- ac');
});

it('keeps the last 100 steps', () => {
  const texts = Array(101).fill('b');

  texts.forEach(text => appendText(text));
  texts.forEach(() => undoStep(history, applyStep));

  expect(outline).toEqualOutline('- ab');
});

it('restores a deleted photo with the upload state that it has by then', () => {
  const [id] = addPhotos(outline, 'a');
  recordUndoStep(
    history,
    applyStep(deleteSubtree(outline, outline.rootNodes[0])),
  );
  applyEdit(outline, { photos: [{ id, uploadState: 'done' }] });

  undoStep(history, applyStep);

  expect(outline.photosById.get(id)).toMatchObject({
    deleted: false,
    uploadState: 'done',
  });
});
