import { screen } from '@testing-library/react-native';
import {
  buildNumberedLines,
  renderObservedEditor,
} from '../../../test/screen/editorFixtures';
import { readRows } from '../../../test/screen/editorRows';
import { moveFocus, nativeState } from '../../../test/screen/FakeTextInput';
import { dropText, pressShortcut } from '../../../test/screen/hardwareInput';
import { readCaret, tapText, typeKeys } from '../../../test/screen/keyboard';
import { getRowTop, layOutList } from '../../../test/screen/listLayout';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderEditor,
} from '../../../test/screen/renderApp';

describe('in a bullet', () => {
  it.each([
    ['Tab', '- A\n  - B\n    - CD\n  - E', 'C|D'],
    ['Shift+Tab', '- A\n  - B\n  - E\n- CD', 'C|D'],
    ['ArrowUp', '- A\n  - B\n  - CD\n  - E', 'B|'],
    ['ArrowDown', '- A\n  - B\n  - CD\n  - E', 'E|'],
    ['Enter', '- A\n  - B\n  - C\n  - D\n  - E', '|D'],
    ['Cmd+Enter', '- A\n  - B\n  - [x] CD\n  - E', 'C|D'],
    ['Cmd+Shift+ArrowUp', '- A\n  - CD\n  - B\n  - E', 'C|D'],
    ['Cmd+Shift+ArrowDown', '- A\n  - B\n  - E\n  - CD', 'C|D'],
  ])('handles %s', async (combination, expectedOutline, expectedCaret) => {
    const { readOutline } = await renderObservedEditor('A\n  B\n  CD\n  E');
    await tapText('CD', 1);

    await pressShortcut(combination);

    expect(readOutline()).toBe(expectedOutline);
    expect(readCaret()).toBe(expectedCaret);
  });

  it('joins with Backspace at offset 0', async () => {
    await renderEditor('A\nB');
    await tapText('B', 0);

    await pressShortcut('Backspace');

    expect(readCaret()).toBe('A|B');
  });

  it('moves up from the first bullet to the title', async () => {
    await renderEditor('A');
    await tapText('A');

    await pressShortcut('ArrowUp');

    expect(readCaret()).toBe('Notes|');
  });

  it('undoes with Cmd+Z and redoes with Shift+Cmd+Z', async () => {
    await renderEditor('A');
    await tapText('A');
    await typeKeys('b');

    await pressShortcut('Cmd+z');
    expect(readRows()).toEqual(['A']);

    await pressShortcut('Cmd+Shift+z');
    expect(readRows()).toEqual(['Ab']);
  });

  it.each([
    ['clears the focus', () => null],
    [
      'gives the focus to the first input',
      () => screen.getByLabelText('Title').props.getNativeInput(),
    ],
  ])(
    'keeps the caret when reinserting the moved native view %s',
    async (_, getNextInput) => {
      await renderEditor('A\nBC');
      await tapText('BC', 1);
      await pressShortcut('Cmd+Shift+ArrowUp');

      moveFocus(getNextInput());
      await advanceTime();

      expect(readCaret()).toBe('B|C');
    },
  );
});

it('adds a bullet at the end on Enter when nothing has the focus', async () => {
  await renderEditor('A');

  await pressShortcut('Enter');
  await typeKeys('B');

  expect(readRows()).toEqual(['A', 'B']);
});

describe.each([
  ['Home', () => renderApp()],
  ['Search', () => renderApp().then(() => pressButton('Search'))],
  ['the Editor', () => renderEditor('A').then(() => tapText('A'))],
])('from %s', (_, openScreen) => {
  it('Cmd+N opens a new entry with its title focused', async () => {
    await openScreen();

    await pressShortcut('Cmd+n');

    expect(readRows()).toEqual(['']);
    expect(nativeState.focusedInput?.props['aria-label']).toBe('Title');
  });

  it('Cmd+F focuses the search field', async () => {
    await openScreen();

    await pressShortcut('Cmd+f');
    await typeKeys('x');

    expect(screen.getByLabelText('Search entries')).toHaveDisplayValue('x');
  });
});

describe('dropped text', () => {
  it.each([
    [
      'of one line becomes one bullet at the drop point',
      'x',
      getRowTop(1) + 5,
      ['A', '  x', '  A1', 'B'],
    ],
    [
      'keeps the nesting of a list',
      '- x\n  - y',
      getRowTop(2) + 5,
      ['A', '  A1', 'x', '  y', 'B'],
    ],
    ['on the title goes first', 'x', 10, ['x', 'A', '  A1', 'B']],
    ['below the rows goes last', 'x', 500, ['A', '  A1', 'B', 'x']],
    ['that is blank adds nothing', ' \n ', 500, ['A', '  A1', 'B']],
  ])('%s', async (_, text, y, expectedRows) => {
    await renderEditor('A\n  A1\nB');
    await layOutList();

    await dropText(text, y);

    expect(readRows()).toEqual(expectedRows);
  });

  it('of over 500 lines adds 500 and says so', async () => {
    const { readOutline } = await renderObservedEditor('A');

    await dropText(buildNumberedLines(501), 500);

    expect(readOutline()).toBe(`- A\n${buildNumberedLines(500, '- ')}`);
    expect(
      screen.getByText('Only the first 500 lines were added'),
    ).toBeVisible();
  });
});

describe('under a menu', () => {
  beforeEach(async () => {
    await renderEditor('A');
    await pressButton('More');
  });

  it('binds no key', () => {
    expect(screen.getByTestId('hardware-input')).toHaveProp('keyBindings', []);
  });

  it('binds the keys again once the menu closes', async () => {
    await pressButton('Dismiss');

    await pressShortcut('Enter');

    expect(readRows()).toEqual(['A', '']);
  });
});
