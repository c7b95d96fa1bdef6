import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  createArabicDevice,
  renderObservedEditor,
  runRowAction,
} from '../../../test/screen/editorFixtures';
import { getRow, readRows } from '../../../test/screen/editorRows';
import { swipeBullet } from '../../../test/screen/gestures';
import { readCaret, tapText, typeKeys } from '../../../test/screen/keyboard';
import { pressButton, renderEditor } from '../../../test/screen/renderApp';

const COMPLETED_STYLE = { textDecorationLine: 'line-through', opacity: 0.5 };

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('the keyboard bar', () => {
  it('has the four buttons', async () => {
    await renderEditor('A');
    await tapText('A');

    const buttons = within(screen.getByTestId('keyboard-bar')).getAllByRole(
      'button',
    );

    expect(buttons).toEqual(
      ['Outdent', 'Indent', 'Camera', 'Done'].map(getButton),
    );
  });

  it('acceptance check 2: indents the second bullet but not the first', async () => {
    await renderEditor('A\nB');

    await tapText('B');
    await pressButton('Indent');
    expect(readRows()).toEqual(['A', '  B']);
    expect(readCaret()).toBe('B|');

    await tapText('A');
    expect(getButton('Indent')).toBeDisabled();
    expect(readCaret()).toBe('A|');
  });

  it('outdents a bullet to after its parent, and no further than depth 0', async () => {
    await renderEditor('A\n  B\n  C');
    await tapText('B');

    await pressButton('Outdent');

    expect(readRows()).toEqual(['A', '  C', 'B']);
    expect(getButton('Outdent')).toBeDisabled();
  });

  it('disables Indent when a descendant is at depth 8', async () => {
    const lines = [...'012345678'].map(
      (text, depth) => '  '.repeat(depth) + text,
    );
    await renderEditor(['A', ...lines].join('\n'));

    await tapText('0');

    expect(getButton('Indent')).toBeDisabled();
  });

  it('expands the collapsed bullet that it indents under', async () => {
    await renderEditor('A >\n  A1\nB');
    await tapText('B');

    await pressButton('Indent');

    expect(readRows()).toEqual(['A', '  A1', '  B']);
  });

  it('closes with the keyboard on Done', async () => {
    await renderEditor('A');
    await tapText('A');

    await pressButton('Done');

    expect(readCaret()).toBeNull();
    expect(screen.queryByTestId('keyboard-bar')).toBeNull();
  });

  it('closes with the keyboard when the focused bullet is collapsed away', async () => {
    await renderEditor('A\n  A1');
    await tapText('A1');

    await pressButton('Collapse');

    expect(readCaret()).toBeNull();
    expect(screen.queryByTestId('keyboard-bar')).toBeNull();
  });
});

describe('the glyph', () => {
  it('is filled only for a bullet with children', async () => {
    await renderEditor('A\n  A1');

    expect(within(getRow('A')).getByTestId('glyph-filled')).toBeVisible();
    expect(within(getRow('A1')).getByTestId('glyph-ring')).toBeVisible();
  });

  it('acceptance check 4: collapses and expands the children', async () => {
    await renderEditor('A\n  A1\n  A2');

    await pressButton('Collapse');
    expect(readRows()).toEqual(['A']);
    expect(screen.getByTestId('glyph-chevron')).toBeVisible();

    await pressButton('Expand');
    expect(readRows()).toEqual(['A', '  A1', '  A2']);
  });
});

it('shows how many bullets a collapsed bullet hides', async () => {
  await renderEditor('A >\n  B\n    C\n  D');

  expect(screen.getByLabelText('3 hidden bullets')).toHaveTextContent('3');
});

describe('a left swipe', () => {
  it('acceptance check 5: sets and clears the strike-through', async () => {
    const { bullets } = await renderEditor('A');

    await swipeBullet(bullets[0].id);
    expect(screen.getByDisplayValue('A')).toHaveStyle(COMPLETED_STYLE);

    await swipeBullet(bullets[0].id);
    expect(screen.getByDisplayValue('A')).not.toHaveStyle(COMPLETED_STYLE);
  });

  it.each([
    ['leaves the children open', -100, State.END, '- [x] A\n  - A1'],
    ['that is too short changes nothing', -30, State.END, '- A\n  - A1'],
    ['that is cancelled changes nothing', -100, State.CANCELLED, '- A\n  - A1'],
  ])('%s', async (_, translationX, state, expectedOutline) => {
    const { bullets, readOutline } = await renderObservedEditor('A\n  A1');

    await swipeBullet(bullets[0].id, translationX, state);

    expect(readOutline()).toBe(expectedOutline);
  });
});

it('acceptance check 10: copies a nested, completed bullet as text', async () => {
  const { device } = await renderEditor('A\n  [x] A1');

  await pressButton('Copy as text');

  expect(device.state.clipboardText).toBe('Notes\n• A\n  • ~~A1~~');
});

describe('the link button', () => {
  it('opens the address in the text', async () => {
    const { device } = await renderEditor('plain\nsee https://example.com/a.');

    await pressButton('Open link');

    expect(device.state.openedUrls).toEqual(['https://example.com/a']);
    expect(within(getRow('plain')).queryByLabelText('Open link')).toBeNull();
  });

  it('says when no app opens the address', async () => {
    const { device } = await renderEditor('https://example.com');
    device.services.openUrl = () => Promise.reject(new Error('no handler'));

    await pressButton('Open link');

    expect(screen.getByText('Couldn’t open that link.')).toBeVisible();
  });
});

describe('the direction of a row', () => {
  it.each([
    ['its first strong character', '12 שלום abc', 'rtl', 'right'],
    ['a right-to-left row above', '34', 'rtl', 'right'],
    ['a left-to-right row above', '56', 'ltr', 'left'],
  ])('follows %s', async (_, text, direction, textAlign) => {
    await renderEditor('12 שלום abc\n34\nmilk\n56');

    expect(getRow(text)).toHaveStyle({ direction });
    expect(screen.getByDisplayValue(text)).toHaveStyle({ textAlign });
  });

  it('follows the title, and the device once the title is empty', async () => {
    await renderEditor('12', await createArabicDevice());
    expect(getRow('12')).toHaveStyle({ direction: 'ltr' });

    await tapText('Notes', 0, 5);
    await typeKeys('\b');

    expect(getRow('12')).toHaveStyle({ direction: 'rtl' });
  });

  it('changes with the first typed letter', async () => {
    await renderEditor('_');
    await tapText('');

    await typeKeys('خ');

    expect(getRow('خ')).toHaveStyle({ direction: 'rtl' });
  });
});

describe('for a screen reader', () => {
  it.each([
    ['A', 'Level 1, expanded'],
    ['B', 'Level 2, collapsed, completed'],
    ['D', 'Level 1'],
  ])('row %s announces "%s"', async (text, expectedState) => {
    await renderEditor('A\n  [x] B >\n    C\nD');

    expect(screen.getByDisplayValue(text)).toHaveProp(
      'accessibilityHint',
      expectedState,
    );
    expect(within(getRow(text)).getByRole('button')).toHaveAccessibilityValue({
      text: expectedState,
    });
  });

  it.each([
    ['Complete', 'B', '- A\n  - [x] B\n  - C'],
    ['Collapse', 'A', '- A >\n  - B\n  - C'],
    ['Indent', 'C', '- A\n  - B\n    - C'],
    ['Outdent', 'C', '- A\n  - B\n- C'],
    ['Move up', 'C', '- A\n  - C\n  - B'],
    ['Move down', 'B', '- A\n  - C\n  - B'],
    ['Delete', 'B', '- A\n  - C'],
  ])('%s is an action', async (label, text, expectedOutline) => {
    const { readOutline } = await renderObservedEditor('A\n  B\n  C');

    await runRowAction(text, label);

    expect(readOutline()).toBe(expectedOutline);
  });

  it('an action that does not apply says so', async () => {
    await renderEditor('A');

    await runRowAction('A', 'Move up');

    expect(screen.getByText('This bullet can’t move that way.')).toBeVisible();
  });
});

describe('completing a bullet that holds an emoji', () => {
  const TEXT = 'milk 🥛';

  function readTextDecoration() {
    return screen.getByDisplayValue(TEXT).props.getNativeInput().textStyle
      .textDecorationLine;
  }

  beforeEach(() => renderEditor(TEXT));

  it('strikes the text through', async () => {
    await runRowAction(TEXT, 'Complete');

    expect(readTextDecoration()).toBe('line-through');
  });

  it('keeps the caret in it', async () => {
    await tapText(TEXT, 2);

    await runRowAction(TEXT, 'Complete');

    expect(readCaret()).toBe('mi|lk 🥛');
  });

  it('has struck a focused text through once the focus leaves', async () => {
    await tapText(TEXT);
    await runRowAction(TEXT, 'Complete');

    await pressButton('Done');

    expect(readTextDecoration()).toBe('line-through');
  });
});
