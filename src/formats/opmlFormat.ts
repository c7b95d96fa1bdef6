import { SaxesParser } from 'saxes';
import type { Outline } from '../outline/types';
import {
  convertToFieldText,
  listEntryLines,
  splitFileLines,
} from './entryLines';
import { ImportError, MAX_IMPORTED_LINE_COUNT } from './importError';
import {
  appendAddress,
  convertHtmlToText,
  escapeInlineHtml,
  getCharacterReference,
} from './inlineHtml';
import type { EntryLine, LineEntry } from './types';

/** XML 1.0 forbids these even as references, so they are written as HTML references. */
const NON_XML_CHARACTER = /[^\t\n\r -\ufffd]/g;
/** A parser turns literal whitespace in an attribute into spaces. */
const XML_SYNTAX = /[&<>"\t\n\r]/g;

function escapeText(text: string): string {
  return escapeInlineHtml(text)
    .replace(NON_XML_CHARACTER, getCharacterReference)
    .replace(XML_SYNTAX, getCharacterReference);
}

function formatOutlineElements(lines: EntryLine[]): string[] {
  const getIndent = (depth: number): string => '  '.repeat(depth + 2);
  return lines.flatMap(({ text, depth, completed, collapsed }, index) => {
    const nextDepth = lines[index + 1]?.depth ?? 0;
    const attributes =
      `text="${escapeText(text)}"` +
      (completed ? ' _complete="true"' : '') +
      (collapsed ? ' collapsed="true"' : '');
    const tagEnd = nextDepth > depth ? '>' : '/>';
    const tags = [`${getIndent(depth)}<outline ${attributes}${tagEnd}`];
    for (let openDepth = depth - 1; openDepth >= nextDepth; openDepth -= 1) {
      tags.push(`${getIndent(openDepth)}</outline>`);
    }
    return tags;
  });
}

export function formatEntryAsOpml(outline: Outline): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    '  <head>',
    `    <title>${escapeText(outline.entry.title)}</title>`,
    '  </head>',
    '  <body>',
    ...formatOutlineElements(listEntryLines(outline)),
    '  </body>',
    '</opml>\n',
  ].join('\n');
}

/** The element's own line, then one child line for each line of its note. */
function parseOutlineElement(
  attributes: Record<string, string>,
  depth: number,
): EntryLine[] {
  const text = appendAddress(
    convertHtmlToText(attributes.text ?? attributes.title ?? ''),
    attributes.url ?? attributes.htmlUrl ?? attributes.xmlUrl,
  );
  const note = convertHtmlToText(attributes._note ?? '');
  return [
    {
      text: convertToFieldText(text),
      depth,
      // As Workflowy, Dynalist and OmniOutliner write it.
      completed:
        attributes._complete === 'true' ||
        attributes.complete === 'true' ||
        attributes._status === 'checked',
      collapsed: attributes.collapsed === 'true',
    },
    ...splitFileLines(note)
      .map(line => line.trim())
      .filter(Boolean)
      .map(line => ({ text: line, depth: depth + 1, completed: false })),
  ];
}

export function parseOpml(text: string, baseName: string): LineEntry {
  const parser = new SaxesParser();
  const lines: EntryLine[] = [];
  const openTagNames: string[] = [];
  let depth = 0;
  let title = '';

  function handleText(part: string): void {
    if (openTagNames[1] === 'head' && openTagNames[2] === 'title') {
      title += part;
    }
  }

  parser.on('error', () => {
    throw new ImportError('invalidXml', String(parser.line));
  });
  parser.on('doctype', doctype => {
    if (doctype.includes('<!ENTITY')) {
      throw new ImportError('xmlEntities');
    }
  });
  parser.on('opentag', ({ name, attributes }) => {
    openTagNames.push(name);
    if (openTagNames[0] !== 'opml') {
      throw new ImportError('foreignXml');
    }
    if (name === 'outline') {
      parseOutlineElement(attributes, depth).forEach(line => lines.push(line));
      depth += 1;
    }
    if (Math.max(lines.length, openTagNames.length) > MAX_IMPORTED_LINE_COUNT) {
      throw new ImportError('tooManyLines');
    }
  });
  parser.on('closetag', () => {
    if (openTagNames.pop() === 'outline') {
      depth -= 1;
    }
  });
  parser.on('text', handleText);
  parser.on('cdata', handleText);
  // XML allows no blank line before its declaration.
  parser.write(text.trimStart()).close();

  return { title: convertHtmlToText(title).trim() || baseName, lines };
}
