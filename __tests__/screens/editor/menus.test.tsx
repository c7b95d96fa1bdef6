import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  renderObservedEditor,
  runRowAction,
} from '../../../test/screen/editorFixtures';
import { readRows } from '../../../test/screen/editorRows';
import { swipeSheet } from '../../../test/screen/gestures';
import { pressShortcut } from '../../../test/screen/hardwareInput';
import {
  insertText,
  readCaret,
  tapText,
  typeKeys,
} from '../../../test/screen/keyboard';
import {
  pressButton,
  renderEditor,
  restartApp,
  sendEvent,
} from '../../../test/screen/renderApp';
import { storeEntry } from '../../../test/storeEntry';
import { createTestDevice } from '../../../test/testDevice';

async function chooseMoreItem(label: string) {
  await pressButton('More');
  await pressButton(label);
}

async function chooseBulletItem(text: string, label: string) {
  await runRowAction(text, 'Bullet menu');
  await pressButton(label);
}

function openEntry(title: string) {
  return sendEvent(screen.getByText(title), 'press');
}

describe('the More menu', () => {
  it.each([
    ['Mark all incomplete', '- A\n  - B >\n    - C'],
    ['Collapse all', '- [x] A >\n  - B >\n    - [x] C'],
    ['Expand all', '- [x] A\n  - B\n    - [x] C'],
  ])('has %s', async (label, expectedOutline) => {
    const { readOutline } = await renderObservedEditor(
      '[x] A\n  B >\n    [x] C',
    );

    await chooseMoreItem(label);

    expect(readOutline()).toBe(expectedOutline);
  });

  it('closes on a swipe down', async () => {
    await renderEditor('A');
    await pressButton('More');

    await swipeSheet(100);

    expect(screen.queryByText('Collapse all')).toBeNull();
  });

  it('stays open after a short swipe', async () => {
    await renderEditor('A');
    await pressButton('More');

    await swipeSheet(30);

    expect(screen.getByText('Collapse all')).toBeOnTheScreen();
  });

  it('disables the items that would change nothing', async () => {
    await renderEditor('A');

    await pressButton('More');

    for (const name of ['Mark all incomplete', 'Collapse all', 'Expand all']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});

describe('with completed bullets hidden', () => {
  async function renderHidden() {
    const editor = await renderObservedEditor('A\n[x] B\n  B1\nC');
    await chooseMoreItem('Hide completed');
    return editor;
  }

  it('a restart keeps them hidden, until Show completed', async () => {
    const { device } = await renderHidden();

    await restartApp(device);
    await openEntry('Notes');
    expect(readRows()).toEqual(['A', 'C']);

    await chooseMoreItem('Show completed');
    expect(readRows()).toEqual(['A', 'B', '  B1', 'C']);
  });

  it('Backspace joins with the visible row above', async () => {
    const { readOutline } = await renderHidden();
    await tapText('C', 0);

    await typeKeys('\b');

    expect(readOutline()).toBe('- AC\n- [x] B\n  - B1');
  });

  it('Indent nests under the visible row above', async () => {
    await renderHidden();
    await tapText('C');

    await pressButton('Indent');

    expect(readRows()).toEqual(['A', '  C']);
  });

  it('completing the focused bullet hides it and closes the keyboard', async () => {
    await renderHidden();
    await tapText('C');

    await pressShortcut('Cmd+Enter');

    expect(readRows()).toEqual(['A']);
    expect(readCaret()).toBeNull();
  });

  it('typing goes on after a paste whose last line is hidden', async () => {
    await renderHidden();
    await tapText('C');

    await insertText('D\n[x] E');
    await typeKeys('!');

    expect(readRows()).toEqual(['A', 'C!', 'D']);
  });
});

describe('the bullet menu', () => {
  it('completes the bullet', async () => {
    const { readOutline } = await renderObservedEditor('A');

    await chooseBulletItem('A', 'Complete');

    expect(readOutline()).toBe('- [x] A');
  });

  it('copies the bullet with its children', async () => {
    const { device } = await renderEditor('A\n  B\n    C\n  D');

    await chooseBulletItem('B', 'Copy');

    expect(device.state.clipboardText).toBe('• B\n  • C');
  });

  it('deletes a bullet without children at once', async () => {
    await renderEditor('A\nB');

    await chooseBulletItem('A', 'Delete');

    expect(readRows()).toEqual(['B']);
  });

  it.each([
    ['Delete', ['B']],
    ['Cancel', ['A', '  A1', 'B']],
  ])(
    'asks before it deletes children, and follows %s',
    async (answer, expectedRows) => {
      await renderEditor('A\n  A1\nB');
      await chooseBulletItem('A', 'Delete');

      await pressButton(answer);

      expect(readRows()).toEqual(expectedRows);
    },
  );

  it('explains that there is no other entry to move to', async () => {
    await renderEditor('A');

    await chooseBulletItem('A', 'Move to another entry');

    expect(screen.getByText('No other entries')).toBeVisible();
  });
});

describe('a move to another entry', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    await storeEntry(device, 'Other', 'X');
    await renderEditor('A\n  A1\nB', device);
    await chooseBulletItem('A', 'Move to another entry');
    await sendEvent(screen.getByTestId('move-target'), 'press');
  });

  async function readBothEntries() {
    const sourceRows = readRows();
    await pressButton('Back');
    await openEntry('Other');
    return [sourceRows, readRows()];
  }

  it('appends the subtree to that entry', async () => {
    expect(await readBothEntries()).toEqual([['B'], ['X', 'A', '  A1']]);
  });

  it('is undone in both entries', async () => {
    await pressButton('Undo');

    expect(await readBothEntries()).toEqual([['A', '  A1', 'B'], ['X']]);
  });
});

describe('while zoomed', () => {
  async function renderZoomed() {
    const editor = await renderObservedEditor('A\n  B\n    C\nD');
    await chooseBulletItem('B', 'Zoom in');
    return editor;
  }

  it('the bullet is the heading above its children', async () => {
    await renderZoomed();

    expect(screen.getByRole('heading', { name: 'B' })).toBeVisible();
    expect(readRows()).toEqual(['C']);
  });

  it.each([
    ['A', ['B', '  C']],
    ['Notes', ['A', '  B', '    C', 'D']],
  ])('the breadcrumb leads back to %s', async (name, expectedRows) => {
    await renderZoomed();
    const breadcrumb = within(screen.getByTestId('breadcrumb'));

    await sendEvent(breadcrumb.getByRole('button', { name }), 'press');

    expect(readRows()).toEqual(expectedRows);
  });

  it('new bullets stay inside the zoomed bullet', async () => {
    const { readOutline } = await renderZoomed();

    await pressButton('Add a bullet');
    await typeKeys('x\ny');

    expect(readOutline()).toBe('- A\n  - B\n    - C\n    - x\n    - y\n- D');
    expect(screen.getByRole('button', { name: 'Outdent' })).toBeDisabled();
  });

  it('Back zooms out one level at a time, then leaves the entry', async () => {
    await renderZoomed();

    await pressButton('Back');
    expect(readRows()).toEqual(['B', '  C']);
    await pressButton('Back');
    expect(readRows()).toEqual(['A', '  B', '    C', 'D']);
    await pressButton('Back');
    expect(screen.getByTestId('entry-row')).toBeVisible();
  });

  it('the system back button zooms out', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderZoomed();
    const [, handleBackPress] = addListener.mock.lastCall!;

    await act(async () => void handleBackPress());

    expect(readRows()).toEqual(['B', '  C']);
  });

  it('Cmd+N still opens a new entry', async () => {
    await renderZoomed();

    await pressShortcut('Cmd+n');

    expect(readRows()).toEqual(['']);
  });
});
