import type { Caret, Outline } from '../../src/outline/types';
import { formatOutline, markCaret } from '../buildOutline';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- Jest's types are a namespace.
  namespace jest {
    interface Matchers<R> {
      /** Compares with indented text, and also the title when the first line starts with `#`. */
      toEqualOutline(expectedText: string): R;
    }
  }
}

function removeCommonIndent(text: string) {
  const lines = text.split('\n').filter(line => line.trim() !== '');
  const indentLength = lines[0]?.search(/\S/);
  return lines.map(line => line.slice(indentLength)).join('\n');
}

expect.extend({
  toEqualOutline(outline: Outline & { caret?: Caret }, expectedText: string) {
    const { entry, caret } = outline;
    const expected = removeCommonIndent(expectedText);
    const titleLine = expected.startsWith('#')
      ? `# ${markCaret(entry.title, entry.id, caret) || '_'}\n`
      : '';
    const received = titleLine + formatOutline(outline, caret);
    return {
      pass: received === expected,
      message: () => this.utils.diff(expected, received) ?? '',
    };
  },
});
