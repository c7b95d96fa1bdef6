import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { bulletSchema, entrySchema, photoSchema } from '../../protocol/records';
import { ImportError } from '../../src/formats/importError';
import { readImportFile } from '../../src/formats/readImportFile';
import { readFixture } from '../../test/formats/readFixture';
import { PICKED_PATH } from '../../test/formats/transferDevice';
import { createTestDevice } from '../../test/testDevice';

const MARKDOWN =
  '---\na: b\n---\n# T\n## H\n- [x] a\n\t1. `b` \\* é\n```\nc\n```\n- DONE d';
const OPML =
  '<?xml version="1.0"?><opml><head><title>T</title></head><body><outline text="&lt;a href=x&gt;é&lt;/a&gt; some text" _note="a&#10;b"><outline text="a child bullet"/></outline></body></opml>';
const TOKENS = [
  '\n',
  '\r',
  '\t',
  '# ',
  '- ',
  '```',
  '"',
  '<',
  '&',
  '&#0;',
  '&amp;#0;',
  '&amp;#xd800;',
  '\\ud800',
  '\\u0000',
  '\\n',
  'null',
  '9',
  'x'.repeat(10_001),
];

const backup = readFixture('backup-v1.zip').content;

/** `original` with up to three short ranges overwritten, inserted or deleted, and sometimes truncated. */
function buildMutationArbitrary(original: Uint8Array) {
  const offset = fc.noBias(fc.nat(original.length));
  const mutation = fc.record({
    offset,
    kind: fc.constantFrom('overwrite', 'overwrite', 'insert', 'delete'),
    bytes: fc.oneof(
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
      fc.constantFrom(
        Buffer.alloc(4, 0xff),
        ...TOKENS.map(token => Buffer.from(token)),
      ),
    ),
  });
  return fc
    .tuple(
      fc.array(mutation, { minLength: 1, maxLength: 3 }),
      fc.noBias(fc.nat(original.length * 10)),
    )
    .map(([mutations, maxLength]) =>
      mutations
        .reduce(
          (content, { offset, kind, bytes }) =>
            Buffer.concat([
              content.subarray(0, offset),
              kind === 'delete' ? Buffer.alloc(0) : bytes,
              content.subarray(
                kind === 'insert' ? offset : offset + bytes.length,
              ),
            ]),
          Buffer.from(original),
        )
        .subarray(0, maxLength < original.length ? maxLength : undefined),
    );
}

it.each([
  ['Markdown', 'a.md', Buffer.from(MARKDOWN)],
  ['OPML', 'a.opml', Buffer.from(OPML)],
  ['text', 'a.txt', readFixture('export-v1.txt').content],
  ['JSON', 'a.json', readFixture('export-v1.json').content],
  ['a stored ZIP', 'a.zip', backup],
  [
    'a deflated ZIP',
    'a.zip',
    zipSync(unzipSync(backup), { mtime: '2027-01-08' }),
  ],
])(
  'reads corrupted %s as valid records or refuses it',
  async (_, name, original) => {
    const { services, files } = await createTestDevice();
    const outcomes = new Set<string>();

    await fc.assert(
      fc.asyncProperty(buildMutationArbitrary(original), async content => {
        files.set(PICKED_PATH, [new Uint8Array(content)]);
        const source = await readImportFile(services, {
          name,
          path: PICKED_PATH,
        }).catch(error => {
          expect(error).toBeInstanceOf(ImportError);
          return null;
        });
        outcomes.add(source ? 'read' : 'refused');
        for (const { entry, bullets, photos } of source?.entries ?? []) {
          expect(entrySchema.parse(entry).title).not.toMatch(/[\r\n\p{Cs}]/u);
          for (const bullet of bullets) {
            expect(bulletSchema.parse(bullet).text).not.toMatch(
              /[\r\n\p{Cs}]/u,
            );
          }
          for (const photo of photos) {
            await source?.readPhotoBytes?.(photoSchema.parse(photo).id);
          }
        }
      }),
      { seed: 8, numRuns: 600 },
    );

    expect(outcomes).toEqual(new Set(['read', 'refused']));
  },
);
