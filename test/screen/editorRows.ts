import { screen, within } from '@testing-library/react-native';
import { INDENT_WIDTH } from '../../src/components/editor/rowMetrics';

/** The rendered rows, each indented by two spaces a level. */
export function readRows() {
  return screen.queryAllByTestId('bullet-row').map(row => {
    const depth =
      within(row).getByTestId('bullet-indent').props.style.width / INDENT_WIDTH;
    return '  '.repeat(depth) + within(row).getByDisplayValue(/.*/).props.value;
  });
}

export function getRow(text: string) {
  const row = screen
    .getAllByTestId('bullet-row')
    .find(candidate => within(candidate).queryByDisplayValue(text));
  if (!row) {
    throw new Error(`no rendered row has text "${text}"`);
  }
  return row;
}
