import { act } from '@testing-library/react-native';
import { readRows } from '../../../test/screen/editorRows';
import { nativeState } from '../../../test/screen/FakeTextInput';
import {
  getFocusedInput,
  insertText,
  queueKey,
  readCaret,
  tapText,
  typeKeys,
} from '../../../test/screen/keyboard';
import {
  advanceTime,
  pressButton,
  renderEditor,
} from '../../../test/screen/renderApp';

/** Replaces the `length` characters before the caret natively, as an input method does. */
function queueRevision(length: number, text: string) {
  const input = getFocusedInput();
  input.replaceText(input.selection.end - length, input.selection.end, text);
}

function queueKeyPress(key: string) {
  getFocusedInput().queueEvent('onKeyPress', { key });
}

async function startTyping(keys = '') {
  await renderEditor('first\n_');
  await tapText('');
  await typeKeys(keys);
}

describe('composition', () => {
  it.each([
    ['Japanese', ['n', 'に', 'にh', 'にほ', 'にほん', '日本']],
    ['Korean', ['ㅎ', '하', '한', '한ㄱ', '한그', '한글']],
    ['Gboard', ['t', 'te', 'teh', 'the ']],
    ['dictated', ['by', 'buy to', 'Buy two tins']],
  ])('of %s text right after Return is never interrupted', async (_, steps) => {
    await startTyping('\n');

    for (const [index, text] of steps.entries()) {
      queueRevision(steps[index - 1]?.length ?? 0, text);
      await advanceTime();
    }

    expect(readRows()).toEqual(['first', '', steps.at(-1)]);
    expect(nativeState.interruptionCount).toBe(0);
  });

  it('keeps the bullet when the iOS Korean keyboard deletes its only syllable to replace it', async () => {
    await startTyping('ㅎ');

    [...'\b하\b한'].forEach(queueKey);
    await advanceTime();

    expect(readRows()).toEqual(['first', '한']);
    expect(nativeState.interruptionCount).toBe(0);
  });

  it('that starts before the new bullet has the focus ends up in it', async () => {
    await startTyping('a');

    queueKey('\n');
    queueRevision(0, 'n');
    queueRevision(1, 'に');
    await advanceTime();

    expect(readRows()).toEqual(['first', 'a', 'に']);
  });
});

describe('a dictated "new line"', () => {
  it('starts a bullet', async () => {
    await startTyping();

    await insertText('milk');
    await insertText('\n');
    await insertText('eggs');

    expect(readRows()).toEqual(['first', 'milk', 'eggs']);
  });

  it('starts one bullet when dictation goes on in the old input and revises both lines', async () => {
    await startTyping();

    queueRevision(0, 'milk');
    queueRevision(4, 'milk\nex');
    queueRevision(7, 'Milk\neggs and');
    queueRevision(13, 'Milk\neggs and\ntea');
    await advanceTime();

    expect(readRows()).toEqual(['first', 'Milk', 'eggs and', 'tea']);
    expect(readCaret()).toBe('tea|');
  });
});

describe.each([
  ['teh', 'the'],
  ['dont', "don't"],
  ['tomorro', 'tomorrow'],
  ['thee', 'the'],
])('the autocorrection of "%s" to "%s"', (typed, corrected) => {
  function queueCorrection() {
    queueKeyPress(corrected);
    queueRevision(typed.length, corrected);
  }

  it('stays in its bullet when it comes just before Return', async () => {
    await startTyping(typed);

    queueCorrection();
    await typeKeys('\nx');

    expect(readRows()).toEqual(['first', corrected, 'x']);
  });

  it('stays in its bullet when it comes with the blur after Return', async () => {
    await startTyping(typed);

    queueKey('\n');
    queueCorrection();
    await advanceTime();
    await typeKeys('x');

    expect(readRows()).toEqual(['first', corrected, 'x']);
  });
});

it('ignores the autocorrection of a word that spans a Return', async () => {
  await startTyping('tea');

  [...'\nx'].forEach(queueKey);
  queueRevision(4, 'text');
  await advanceTime();

  expect(readRows()).toEqual(['first', 'tea', 'x']);
});

it('saves an autocorrection that comes with the blur after Done', async () => {
  await startTyping('teh');
  const input = getFocusedInput();

  await pressButton('Done');
  input.replaceText(0, 3, 'the');
  await advanceTime();

  expect(readRows()).toEqual(['first', 'the']);
  expect(readCaret()).toBeNull();
});

describe('a Backspace key press that comes after its change', () => {
  beforeEach(async () => {
    await startTyping('a');
    queueRevision(1, '');
  });

  it('does not also delete the bullet, however long JavaScript is busy in between', async () => {
    await act(async () => void nativeState.pendingEvents.shift()!());
    jest.setSystemTime(Date.now() + 2000);
    queueKeyPress('Backspace');
    await advanceTime();

    expect(readRows()).toEqual(['first', '']);
  });

  it('lets the next Backspace delete the bullet', async () => {
    queueKeyPress('Backspace');

    await typeKeys('\b');

    expect(readRows()).toEqual(['first']);
  });
});

describe('a held Backspace', () => {
  beforeEach(async () => {
    await renderEditor('abc\nd\nef');
    await tapText('ef');
  });

  it('deletes across bullets', async () => {
    await typeKeys('\b'.repeat(6));

    expect(readRows()).toEqual(['ab']);
  });

  it('deletes the same text when JavaScript lags', async () => {
    [...'\b'.repeat(6)].forEach(queueKey);
    await advanceTime();

    expect(readRows()).toEqual(['ab']);
  });
});

describe('with lagging JavaScript', () => {
  it.each([
    ['one Return', 2, 'a\nbc', ['XYa', 'bc'], 'bc|'],
    ['several Returns', 2, '\na\n\nb', ['XY', 'a', '', 'b'], 'b|'],
    ['a Return in the middle', 1, 'a\nb\nc', ['Xa', 'b', 'cY'], 'c|Y'],
    ['a Return at the start', 0, '\na', ['', 'aXY'], 'a|XY'],
    ['a Return that is deleted again', 1, '\n\ba', ['XaY'], 'Xa|Y'],
  ])(
    'typing across %s loses nothing',
    async (_, offset, keys, expectedRows, expectedCaret) => {
      await renderEditor('XY');
      await tapText('XY', offset);

      [...keys].forEach(queueKey);
      await advanceTime();

      expect(readRows()).toEqual(expectedRows);
      expect(readCaret()).toBe(expectedCaret);
    },
  );

  it('each Return that arrives as text at offset 0 adds a bullet', async () => {
    await renderEditor('A');
    await tapText('A', 0);
    queueRevision(0, '\n');
    queueRevision(0, '\n');
    await advanceTime();

    await insertText('\n');

    expect(readRows()).toEqual(['', '', '', 'A']);
  });

  it('keys that reach the input of a joined bullet are kept', async () => {
    await renderEditor('A\nB');
    await tapText('B', 0);

    [...'\bxy'].forEach(queueKey);
    await advanceTime();

    expect(readCaret()).toBe('Axy|B');
  });
});
