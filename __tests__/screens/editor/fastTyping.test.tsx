import { act, render } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import {
  EditorContext,
  useEditorValue,
} from '../../../src/components/editor/editorContext';
import FieldInput from '../../../src/components/editor/FieldInput';
import { createListViewport } from '../../../src/components/editor/listViewport';
import { createId } from '../../../src/records/factories';
import { formatOutline } from '../../../test/buildOutline';
import {
  nativeState,
  resetNativeState,
  takeFrame,
} from '../../../test/screen/FakeTextInput';
import {
  getFocusedInput,
  insertText,
  queueKey,
  readCaret,
  typeKeys,
} from '../../../test/screen/keyboard';
import { advanceTime } from '../../../test/screen/renderApp';
import { createTestDevice, loadTestStores } from '../../../test/testDevice';

/** JavaScript receives this many events in one batch, or the UI thread runs one frame. */
type Step = number | 'frame';

const keystrokesArbitrary = fc.array(
  fc.record({
    key: fc.constantFrom('a', 'b', 'c', '\n', '\n', '\b', '\b'),
    steps: fc.array(fc.constantFrom<Step>(1, 1, 2, 5, 'frame', 'frame'), {
      maxLength: 5,
    }),
  }),
  { minLength: 1, maxLength: 16, size: 'max' },
);

/** With no key press before it, a change to `a` could be typing in an empty input or Backspace in `aa`. */
const distinctLettersArbitrary = keystrokesArbitrary.map(keystrokes =>
  keystrokes.map(({ key, steps }, index) => ({
    key: key.replace(/\w/, 'cdefghijklmnopqr'[index]),
    steps,
  })),
);

/** Some Android keyboards commit Return as text. */
function queueKeyAsText(key: string) {
  const input = getFocusedInput();
  if (key === '\n') {
    input.replaceText(input.selection.start, input.selection.end, key);
  } else {
    queueKey(key);
  }
}

/** A keyboard that composes words reports each key after its change. */
function queueComposedKey(key: string) {
  const input = getFocusedInput();
  const { end } = input.selection;
  if (key === '\n' || (key === '\b' && end === 0)) {
    queueKey(key);
  } else if (key === '\b') {
    input.replaceText(end - 1, end, '');
    input.queueEvent('onKeyPress', { key: 'Backspace' });
  } else {
    input.replaceText(end, end, key);
    input.queueEvent('onKeyPress', { key });
  }
}

async function typeKeystrokes(keystrokes, pressKey: typeof queueKey) {
  const frames: (() => void)[] = [];
  for (const { key, steps } of keystrokes) {
    pressKey(key);
    for (const step of steps) {
      if (step === 'frame') {
        frames.shift()?.();
      } else {
        const events = nativeState.pendingEvents.splice(0, step);
        await act(async () => events.forEach(deliverEvent => deliverEvent()));
        if (nativeState.pendingCommands.length > 0) {
          frames.push(takeFrame());
        }
      }
    }
  }
  frames.forEach(runFrame => runFrame());
  await advanceTime();
}

/** The Editor's inputs without the screen around them, which makes many runs affordable. */
function Fields({ entryId, viewport }) {
  const { windowRows } = useEditorValue(viewport.getRowWindow);
  const fieldIds = [entryId, ...windowRows.map(({ row }) => row.bulletId)];
  return fieldIds.map(id => <FieldInput key={id} fieldId={id} />);
}

/** Runs `typeText` in a new entry, with the caret inside its second bullet. */
async function readResult(stores, typeText: () => Promise<void>) {
  resetNativeState();
  const entryId = createId();
  const editor = stores.editors.openNewEntry(entryId);
  const { unmount } = await render(
    <EditorContext value={editor}>
      <Fields entryId={entryId} viewport={createListViewport(editor)} />
    </EditorContext>,
  );
  await advanceTime();
  await insertText('T\na\nab');
  getFocusedInput().moveSelection({ start: 1, end: 1 });
  await advanceTime();

  await typeText();

  const result = {
    title: editor.outline.entry.title,
    outline: formatOutline(editor.outline),
    caret: readCaret(),
    keyboardCloseCount: nativeState.keyboardCloseCount,
  };
  await unmount();
  editor.close();
  return result;
}

it.each([
  ['a key press precedes its change', queueKey, keystrokesArbitrary],
  ...(Platform.OS === 'android'
    ? [
        ['Return arrives as text', queueKeyAsText, keystrokesArbitrary],
        [
          'a key press follows its change',
          queueComposedKey,
          distinctLettersArbitrary,
        ],
      ]
    : []),
])(
  'gives the outline of slow typing for any event delays, when %s',
  async (_, pressKey, arbitrary) => {
    const stores = await loadTestStores(await createTestDevice());

    await fc.assert(
      fc.asyncProperty(arbitrary, async keystrokes => {
        const keys = keystrokes.map(({ key }) => key).join('');
        const expected = await readResult(stores, () => typeKeys(keys));

        const actual = await readResult(stores, () =>
          typeKeystrokes(keystrokes, pressKey),
        );

        expect(actual).toEqual({ ...expected, keyboardCloseCount: 0 });
      }),
      {
        seed: 20270108,
        numRuns: 50,
      },
    );
  },
  300_000,
);
