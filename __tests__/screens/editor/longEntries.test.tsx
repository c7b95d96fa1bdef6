import { screen } from '@testing-library/react-native';
import { createId } from '../../../src/records/factories';
import {
  buildNumberedLines,
  renderObservedEditor,
} from '../../../test/screen/editorFixtures';
import { readRows } from '../../../test/screen/editorRows';
import { nativeState } from '../../../test/screen/FakeTextInput';
import {
  queueKey,
  readCaret,
  tapText,
  typeKeys,
} from '../../../test/screen/keyboard';
import {
  FRAME_DURATION_MS,
  layOutList,
  scrollList,
} from '../../../test/screen/listLayout';
import {
  advanceTime,
  pressButton,
  renderEditor,
} from '../../../test/screen/renderApp';

async function listRenderedTexts(action: () => Promise<void>) {
  nativeState.renderedInputs.clear();
  await action();
  await advanceTime(FRAME_DURATION_MS);
  return Array.from(nativeState.renderedInputs, input => input.text);
}

describe('in an entry of 10,000 bullets', () => {
  let editor: Awaited<ReturnType<typeof renderObservedEditor>>;

  beforeEach(async () => {
    editor = await renderObservedEditor(buildNumberedLines(10_000));
    await tapText('row 3');
    await advanceTime(1000);
  });

  it('a keystroke renders one row and writes one bullet', async () => {
    const executeBatch = jest.spyOn(editor.device.connection, 'executeBatch');

    expect(await listRenderedTexts(() => typeKeys('x'))).toEqual(['row 3x']);

    const statements = JSON.stringify(executeBatch.mock.calls);
    const writtenBullets = editor.bullets.filter(({ id }) =>
      statements.includes(id),
    );
    expect(writtenBullets).toEqual([editor.bullets[3]]);
  });

  it('Return renders the split row and the new one', async () => {
    expect(await listRenderedTexts(() => typeKeys('\n'))).toEqual([
      'row 3',
      '',
    ]);
  });

  it('Indent renders the row and its new parent', async () => {
    expect(await listRenderedTexts(() => pressButton('Indent'))).toEqual([
      'row 2',
      'row 3',
    ]);
  });

  it('a pulled change renders its row', async () => {
    const bullet = { ...editor.bullets[5], text: 'pulled' };

    expect(await listRenderedTexts(() => editor.pullBullet(bullet))).toEqual([
      'pulled',
    ]);
  });
});

describe('a pulled change', () => {
  it('keeps the caret beside the same characters', async () => {
    const { bullets, pullBullet } = await renderObservedEditor('milk');
    await tapText('milk', 2);

    await pullBullet({ ...bullets[0], text: 'oat milk' });

    expect(readCaret()).toBe('oat mi|lk');
  });

  it('is merged with a key that was pressed just before it', async () => {
    const { bullets, pullBullet } = await renderObservedEditor('milk');
    await tapText('milk');

    queueKey('s');
    await pullBullet({ ...bullets[0], text: 'oat milk' });

    expect(readCaret()).toBe('oat milks|');
  });

  it('clears the undo history', async () => {
    const { bullets, pullBullet } = await renderObservedEditor('A\nB');
    await tapText('A');
    await typeKeys('x');

    await pullBullet({ ...bullets[1], text: 'pulled' });

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('the keyboard stays open', () => {
  const CONTENT_HEIGHT = 20_000;

  async function focusLastRow(offset?: number) {
    const editor = await renderObservedEditor(buildNumberedLines(200));
    await layOutList(CONTENT_HEIGHT);
    await scrollList(CONTENT_HEIGHT);
    await tapText('row 199', offset);
    return editor;
  }

  function expectUninterruptedCaret(expectedCaret: string) {
    expect(readCaret()).toBe(expectedCaret);
    expect(nativeState.keyboardCloseCount).toBe(0);
  }

  it('on Return at the end of the last row', async () => {
    await focusLastRow();

    await typeKeys('\na\nb');

    expectUninterruptedCaret('b|');
  });

  it('on Return at the start of the last row', async () => {
    await focusLastRow(0);

    await typeKeys('\na');

    expectUninterruptedCaret('a|row 199');
  });

  it('on Return in a row that was scrolled far out of view', async () => {
    await focusLastRow();
    await scrollList(0);
    expect(readRows()).not.toContain('row 198');

    await typeKeys('\na');

    expectUninterruptedCaret('a|');
  });

  it('when a sync adds a bullet above the last row', async () => {
    const { bullets, pullBullet } = await focusLastRow();

    await pullBullet({ ...bullets[0], id: createId() });

    expectUninterruptedCaret('row 199|');
  });

  it('on Return in a bullet with 300 expanded children', async () => {
    await renderEditor(`A\n${buildNumberedLines(300, '  ')}`);
    await tapText('A');

    await typeKeys('\nB');

    expectUninterruptedCaret('B|');
  });
});
