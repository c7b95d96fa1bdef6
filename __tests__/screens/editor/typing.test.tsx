import { screen } from '@testing-library/react-native';
import {
  buildNumberedLines,
  renderObservedEditor,
} from '../../../test/screen/editorFixtures';
import { readRows } from '../../../test/screen/editorRows';
import { nativeState } from '../../../test/screen/FakeTextInput';
import {
  insertText,
  readCaret,
  tapText,
  typeKeys,
} from '../../../test/screen/keyboard';
import {
  pressButton,
  renderApp,
  renderEditor,
  restartApp,
  sendEvent,
} from '../../../test/screen/renderApp';

describe('a new entry', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('New entry');
  });

  it('has the caret in its title and one empty bullet', () => {
    expect(nativeState.focusedInput?.props['aria-label']).toBe('Title');
    expect(readRows()).toEqual(['']);
  });

  it('continues in a new bullet after each Return', async () => {
    await typeKeys('Groceries\nmilk\neggs');

    expect(readRows()).toEqual(['milk', 'eggs']);
    expect(readCaret()).toBe('eggs|');
  });

  it('never closes the keyboard between bullets', async () => {
    await typeKeys('T\na\nb\n\b\b\b\b\b');

    expect(readCaret()).toBe('T|');
    expect(nativeState.keyboardCloseCount).toBe(0);
  });

  it('is discarded when it is left empty', async () => {
    await typeKeys('\n\n');

    await pressButton('Back');

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});

describe('Return', () => {
  it.each([
    [
      'at the end adds a sibling below the children',
      4,
      '- [x] milk\n  - oat\n- _',
      '|',
    ],
    [
      'in the middle keeps children and completion with the first half',
      2,
      '- [x] mi\n  - oat\n- lk',
      '|lk',
    ],
    [
      'at the start adds an empty sibling above',
      0,
      '- _\n- [x] milk\n  - oat',
      '|milk',
    ],
  ])('%s', async (_, offset, expectedOutline, expectedCaret) => {
    const { readOutline } = await renderObservedEditor('[x] milk\n  oat');
    await tapText('milk', offset);

    await typeKeys('\n');

    expect(readOutline()).toBe(expectedOutline);
    expect(readCaret()).toBe(expectedCaret);
  });

  it('replaces the selection', async () => {
    await renderEditor('oat and milk');
    await tapText('oat and milk', 3, 8);

    await typeKeys('\n');

    expect(readRows()).toEqual(['oat', 'milk']);
  });
});

describe('Backspace at offset 0', () => {
  it.each([
    ['deletes an empty bullet', 'A\n_\nB', '', ['A', 'B'], 'A|'],
    [
      'moves the children of an empty bullet up',
      'A\n_\n  B',
      '',
      ['A', 'B'],
      'A|',
    ],
    [
      'joins text and children to the row above',
      'A\nB\n  C',
      'B',
      ['AB', '  C'],
      'A|B',
    ],
    ['leaves the text of the first bullet', 'A\nB', 'A', ['A', 'B'], '|A'],
  ])('%s', async (_, outline, text, expectedRows, expectedCaret) => {
    await renderEditor(outline);
    await tapText(text, 0);

    await typeKeys('\b');

    expect(readRows()).toEqual(expectedRows);
    expect(readCaret()).toBe(expectedCaret);
  });

  it('returns the caret to where Return split the text', async () => {
    await renderEditor('oatmilk');
    await tapText('oatmilk', 3);

    await typeKeys('\n\b');

    expect(readCaret()).toBe('oat|milk');
  });
});

describe('a tap below the last row', () => {
  it.each([
    ['adds an empty bullet', 'A'],
    ['reuses an empty last bullet', 'A\n_'],
  ])('%s', async (_, outline) => {
    await renderEditor(outline);

    await pressButton('Add a bullet');
    await typeKeys('B');

    expect(readRows()).toEqual(['A', 'B']);
  });
});

describe('a paste', () => {
  it('acceptance check 6: becomes one bullet for each line', async () => {
    await renderEditor('_');
    await tapText('');

    await insertText('- a\n  - b\n- c');

    expect(readRows()).toEqual(['a', '  b', 'c']);
    expect(readCaret()).toBe('c|');
  });

  it.each([
    [
      'of several lines goes below a bullet with text',
      'a\nb',
      ['XY', 'a', 'b'],
    ],
    ['of one line is typing', '- a', ['X- aY']],
    ['of a line break is Return', '\r\n', ['X', 'Y']],
  ])('%s', async (_, text, expectedRows) => {
    await renderEditor('XY');
    await tapText('XY', 1);

    await insertText(text);

    expect(readRows()).toEqual(expectedRows);
  });

  it('of 5 MB adds 500 lines and says so', async () => {
    const { readOutline } = await renderObservedEditor('_');
    await tapText('');

    await insertText(buildNumberedLines(480_000));

    expect(readOutline()).toBe(buildNumberedLines(500, '- '));
    expect(readCaret()).toBe('row 499|');
    expect(
      screen.getByText('Only the first 500 lines were added'),
    ).toBeVisible();
  });
});

describe('undo', () => {
  it('reverts a run of typing as one step, and redo repeats it', async () => {
    await renderEditor('A');
    await tapText('A');
    await typeKeys('bc');

    await pressButton('Undo');
    expect(readCaret()).toBe('A|');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();

    await pressButton('Redo');
    expect(readCaret()).toBe('Abc|');
  });

  it('accepts the undone text when it is inserted again at once', async () => {
    await renderEditor('_');
    await tapText('');
    await insertText('hello');
    await pressButton('Undo');

    await insertText('hello');

    expect(readCaret()).toBe('hello|');
  });

  it('reverts a long paste as one step and keeps the keyboard open', async () => {
    await renderEditor('A');
    await tapText('A');
    await insertText(buildNumberedLines(200));

    await pressButton('Undo');

    expect(readRows()).toEqual(['A']);
    expect(nativeState.keyboardCloseCount).toBe(0);
  });
});

describe('text that does not fit', () => {
  it('moves from the title into the first bullet', async () => {
    await renderEditor('_');
    await tapText('Notes', 0, 5);

    await insertText('t'.repeat(199));
    await typeKeys('tabc');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('t'.repeat(200));
    expect(readRows()).toEqual(['abc']);
  });

  it('continues in the next bullet, with an emoji kept whole', async () => {
    const text = 'x'.repeat(9999);
    await renderEditor(text);
    await tapText(text);

    await typeKeys('😀ab');

    expect(readRows()).toEqual([text, '😀ab']);
  });

  it('loses only its NUL characters', async () => {
    const { device } = await renderEditor('AZ');
    await tapText('AZ', 1);

    await insertText('b\0c');
    await typeKeys('d');
    await restartApp(device);
    await sendEvent(screen.getByText('Notes'), 'press');

    expect(readRows()).toEqual(['AbcdZ']);
  });
});
