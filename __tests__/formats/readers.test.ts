import { importOnEmptyDevice } from '../../test/formats/transferDevice';

async function readEntries(name: string, content: string | Uint8Array) {
  return (await importOnEmptyDevice({ name, content })).entries;
}

function buildOpml(body: string) {
  return `<?xml version="1.0"?>\n<opml version="2.0">\n<head><title>Plan</title></head>\n<body>${body}</body>\n</opml>`;
}

describe('OPML', () => {
  it.each([
    [
      'nesting',
      '<outline text="a"><outline text="b"/></outline><outline text="c"/>',
      '- a\n  - b\n- c',
    ],
    ['Workflowy completion', '<outline text="a" _complete="true"/>', '- [x] a'],
    ['Dynalist completion', '<outline text="a" complete="true"/>', '- [x] a'],
    [
      'OmniOutliner status',
      '<outline text="a" _status="checked"/><outline text="b" _status="indeterminate"/>',
      '- [x] a\n- b',
    ],
    [
      'a note as first children',
      '<outline text="a" _note="one&#10;&#10;two"><outline text="b"/></outline>',
      '- a\n  - one\n  - two\n  - b',
    ],
    [
      'inline HTML as plain text',
      '<outline text="&lt;b&gt;R&amp;amp;D&lt;/b&gt; day"/>',
      '- R&D day',
    ],
    [
      'the address of a link',
      '<outline text="&lt;a href=&quot;https://example.com/?a=1&amp;copy=2&quot;&gt;map&lt;/a&gt;"/>',
      '- map (https://example.com/?a=1&copy=2)',
    ],
    [
      'a bare link once',
      '<outline text="&lt;a href=&quot;https://example.com&quot;&gt;https://example.com&lt;/a&gt;"/>',
      '- https://example.com',
    ],
    [
      'the url attribute',
      '<outline text="map" url="https://example.com"/>',
      '- map (https://example.com)',
    ],
    [
      'angle brackets that are not formatting',
      '<outline text="List&lt;T&gt; if a&lt;b and c&gt;d"/>',
      '- List<T> if a<b and c>d',
    ],
  ])('keeps %s', async (_, body, expectedOutline) => {
    expect(await readEntries('a.opml', buildOpml(body))).toEqual([
      `Plan\n${expectedOutline}`,
    ]);
  });
});

describe('Markdown', () => {
  it.each([
    ['an opening heading as the title', '# Plan\n- a', 'Plan\n- a'],
    [
      'several top headings as bullets',
      '# A\n- a\n# B',
      'notes\n- A\n  - a\n- B',
    ],
    [
      'lines under their headings',
      '## A\ntext\n### B\n- b\n## C',
      'notes\n- A\n  - text\n  - B\n    - b\n- C',
    ],
    ['task boxes', '- [ ]  a\n    - [x]  b', 'notes\n- a\n  - [x] b'],
    ['numbered lists', '1. a\n   1. b\n2. c', 'notes\n- a\n  - b\n- c'],
    [
      'a Logseq heading and task',
      '- ## A\n\t- DONE b\n\t-',
      'notes\n- A\n  - [x] b\n  - _',
    ],
    [
      'a Logseq property as text',
      '- a\n  owner:: Ana',
      'notes\n- a\n  - owner:: Ana',
    ],
    [
      'front matter as text',
      '---\ntags: trip\n---\n# Plan\n- a',
      'Plan\n- tags: trip\n- a',
    ],
    [
      'fenced code literally',
      '```sh\n# a\n- b\\*\n```\n- c',
      'notes\n- ```sh\n- # a\n- - b\\*\n- ```\n- c',
    ],
    [
      'inline syntax as typed',
      '**a** [b](c) `d\\.e` f\\_g',
      'notes\n- **a** [b](c) `d\\.e` f_g',
    ],
  ])('reads %s', async (_, markdown, expectedEntry) => {
    expect(await readEntries('notes.md', markdown)).toEqual([expectedEntry]);
  });
});

describe('text', () => {
  it('reads indented text as one entry named after the file', async () => {
    expect(await readEntries('Trip.txt', 'a\n\tb\n\nc')).toEqual([
      'Trip\n- a\n  - b\n- c',
    ]);
  });

  it('reads a renamed text export as separate entries', async () => {
    expect(await readEntries('a.txt', 'A\n• a\n\nB\n\n\n• ~~c~~\n')).toEqual([
      'A\n- a',
      'B\n',
      '\n- [x] c',
    ]);
  });

  it('continues an over-long line in the next bullet', async () => {
    const text = 'x'.repeat(10_000);

    expect(await readEntries('a.md', `${text}yz`)).toEqual([
      `a\n- ${text}\n- yz`,
    ]);
  });

  it('moves the end of an over-long title into the first bullet', async () => {
    const title = 'x'.repeat(200);

    expect(await readEntries('a.md', `# ${title}yz\n- a`)).toEqual([
      `${title}\n- yz\n- a`,
    ]);
  });

  it.each(['primary:Download/Trip.txt', 'C:\\Notes\\Trip.txt'])(
    'takes the title from the last segment of %s',
    async name => {
      expect(await readEntries(name, 'a')).toEqual(['Trip\n- a']);
    },
  );

  it('keeps deeper lines at depth 8', async () => {
    const buildList = (depths: number[]) =>
      depths
        .map((depth, index) => `${'  '.repeat(depth)}- ${index}`)
        .join('\n');

    expect(
      await readEntries(
        'a.txt',
        buildList([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 1]),
      ),
    ).toEqual([`a\n${buildList([0, 1, 2, 3, 4, 5, 6, 7, 8, 8, 8, 1])}`]);
  });
});

describe.each([
  [
    'a.opml',
    buildOpml(
      '<outline text="café">\n<outline text="b" _complete="true"/>\n</outline>',
    ),
  ],
  ['a.md', '# Plan\n- café\n  - [x] b\n'],
  ['a.txt', 'Plan\n• café\n  • ~~b~~\n'],
])('%s saved by another editor', (name, text) => {
  it.each([
    ['a byte-order mark', name, `\ufeff${text}`],
    ['UTF-16', name, Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['CRLF line ends', name, text.replaceAll('\n', '\r\n')],
    ['blank lines', name, `\n${text.replaceAll('\n', '\n \n')}\n`],
    ['an upper-case extension', name.toUpperCase(), text],
    ['no name', '', text],
  ])('gives the same entry with %s', async (_, variantName, content) => {
    expect(await readEntries(variantName, content)).toEqual([
      'Plan\n- café\n  - [x] b',
    ]);
  });
});
