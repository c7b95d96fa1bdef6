import { readRows } from '../../../test/screen/editorRows';
import { readCaret, typeKeys } from '../../../test/screen/keyboard';
import { pressButton, renderApp } from '../../../test/screen/renderApp';

it('continues in a new bullet after each Return', async () => {
  await renderApp();
  await pressButton('New entry');

  await typeKeys('Groceries\nmilk\neggs');

  expect(readRows()).toEqual(['milk', 'eggs']);
  expect(readCaret()).toBe('eggs|');
});
