import fc from 'fast-check';
import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { createEntryRecords } from '../../src/formats/entryLines';
import type { LineEntry } from '../../src/formats/types';
import {
  importOnEmptyDevice,
  loadTransferApp,
  readDeviceContent,
  storeBulletPhoto,
} from '../../test/formats/transferDevice';

const PARAMETERS = { seed: 6, numRuns: 40 };

const SYNTAX_TEXTS = [
  'a < b',
  '<div>',
  '<b>x</b>',
  'AT&T',
  '&amp;',
  '1. x',
  '2024.',
  '[x] y',
  '[ ]',
  '# z',
  '#tag',
  'key:: value',
  '- a',
  '-',
  '• a',
  '– a',
  'o\ta',
  '---',
  '~~a~~',
  '```',
  '`a\\.b`',
  '\\*',
  '\\',
  '> a',
  'DONE a',
  '"a"',
  ']]>',
  'a\x01b',
  'שלום',
  '🌱',
];

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(' ', ...SYNTAX_TEXTS),
      fc.string({ maxLength: 4 }),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
    { maxLength: 4 },
  )
  .map(parts => parts.join('').trim());

/** Plain text has no escapes, so text that looks like a completion mark is read as one. */
const unmarkedText = anyText.filter(
  text => text !== '' && !/^\[[ x]\]|^•|~/i.test(text),
);

function buildEntryArbitrary(text: fc.Arbitrary<string>, title = text) {
  const line = fc.record({
    text,
    depth: fc.nat(8),
    completed: fc.boolean(),
    collapsed: fc.boolean(),
  });
  const firstLine = { text: 'first', depth: 0, completed: false };
  return fc.record({
    title,
    lines: fc
      .array(line, { maxLength: 40, size: 'max' })
      .map(lines => [firstLine, ...lines]),
  });
}

async function loadAppWithEntries(
  lineEntries: LineEntry[],
  { hasPhotos = false } = {},
) {
  const app = await loadTransferApp();
  for (const [index, lineEntry] of lineEntries.entries()) {
    const updatedAt = new Date(Date.UTC(2026, 0, 1 + index)).toISOString();
    const { entry, bullets } = createEntryRecords(lineEntry, updatedAt);
    const pin = index === 1 ? { pinned: true, pinnedAt: updatedAt } : {};
    await app.device.connection.executeBatch(
      buildLocalWriteStatements({ entries: [{ ...entry, ...pin }], bullets }),
    );
    if (hasPhotos) {
      await storeBulletPhoto(app.device, bullets.at(-1)!, { order: index });
    }
  }
  return app;
}

function expandLines({ title, lines }: LineEntry) {
  return { title, lines: lines.map(line => ({ ...line, collapsed: false })) };
}

async function expectSameEntryAfterSharing(
  entry: LineEntry,
  format: 'markdown' | 'opml',
) {
  const source = await loadAppWithEntries([entry]);
  const [outline] = await source.listOutlines();

  const { entries } = await importOnEmptyDevice(
    await source.shareOutline(outline!, format),
  );

  expect(entries).toEqual(await source.readEntries());
}

const anyEntries = fc.array(buildEntryArbitrary(anyText), {
  minLength: 1,
  maxLength: 4,
});
const titledEntry = buildEntryArbitrary(anyText, anyText.filter(Boolean));

it('restores the same records from the JSON export', () =>
  fc.assert(
    fc.asyncProperty(anyEntries, async entries => {
      const source = await loadAppWithEntries(entries);
      const target = await importOnEmptyDevice((await source.exportAll()).json);
      expect(await readDeviceContent(target.device)).toEqual(
        await readDeviceContent(source.device),
      );
    }),
    PARAMETERS,
  ));

it('restores the same records and photo files from the backup', () =>
  fc.assert(
    fc.asyncProperty(anyEntries, async entries => {
      const source = await loadAppWithEntries(entries, { hasPhotos: true });
      const target = await importOnEmptyDevice(await source.createBackup());
      expect(await readDeviceContent(target.device)).toEqual(
        await readDeviceContent(source.device),
      );
    }),
    PARAMETERS,
  ));

it('restores a backup that spans several batches', async () => {
  const lines = Array.from({ length: 2100 }, (_, index) => ({
    text: `${index}`,
    depth: index % 3,
    completed: false,
  }));
  const source = await loadAppWithEntries([
    { title: 'A', lines },
    { title: 'B', lines },
  ]);

  const { entries } = await importOnEmptyDevice(await source.createBackup());

  expect(entries).toEqual(await source.readEntries());
});

it('restores the same entries, text and nesting from the text export', () => {
  const title = fc.option(unmarkedText, { nil: '' });
  const entry = buildEntryArbitrary(unmarkedText, title).map(expandLines);
  return fc.assert(
    fc.asyncProperty(
      fc.array(entry, { minLength: 1, maxLength: 4 }),
      async entries => {
        const source = await loadAppWithEntries(entries);
        const target = await importOnEmptyDevice(
          (await source.exportAll()).text,
        );
        expect(target.entries).toEqual(await source.readEntries());
      },
    ),
    PARAMETERS,
  );
});

it('restores the same outline from OPML', () =>
  fc.assert(
    fc.asyncProperty(titledEntry, entry =>
      expectSameEntryAfterSharing(entry, 'opml'),
    ),
    PARAMETERS,
  ));

it('restores the same text and nesting from Markdown', () =>
  fc.assert(
    fc.asyncProperty(titledEntry.map(expandLines), entry =>
      expectSameEntryAfterSharing(entry, 'markdown'),
    ),
    PARAMETERS,
  ));

it.each(['opml', 'markdown'] as const)(
  'keeps text that looks like syntax through %s',
  format =>
    expectSameEntryAfterSharing(
      {
        title: '# 1. <b>AT&T</b>',
        lines: [false, true].flatMap(completed =>
          SYNTAX_TEXTS.map(text => ({ text, depth: 0, completed })),
        ),
      },
      format,
    ),
);
