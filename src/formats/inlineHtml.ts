// Workflowy writes HTML in OPML attributes, while OmniOutliner and Dynalist write plain
// text. So only complete formatting tags and entities count as markup.
import { Parser } from 'htmlparser2';

const TAG_NAMES = 'a|b|br|code|del|em|i|mark|s|span|strike|strong|time|u';
const ATTRIBUTE = /\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+)/.source;
const TAG_BODY = `/?(?:${TAG_NAMES})(?:${ATTRIBUTE})*\\s*/?>`;
const ENTITY_BODY = /#?\w+;/.source;

const MARKUP_START = new RegExp(`<(?=${TAG_BODY})|&(?=${ENTITY_BODY})`, 'gi');
const LITERAL_START = new RegExp(`<(?!${TAG_BODY})|&(?!${ENTITY_BODY})`, 'gi');

const NAMED_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** Valid in both HTML and XML. */
export function getCharacterReference(character: string): string {
  return NAMED_REFERENCES[character] ?? `&#${character.charCodeAt(0)};`;
}

/** Escapes only what `convertHtmlToText` would read as markup. */
export function escapeInlineHtml(text: string): string {
  return text.replace(MARKUP_START, getCharacterReference);
}

export function appendAddress(text: string, address = ''): string {
  if (text.endsWith(address)) {
    return text;
  }
  return text === '' ? address : `${text} (${address})`;
}

/** Drops formatting, and writes a link as `label (address)`. */
export function convertHtmlToText(html: string): string {
  if (html.search(MARKUP_START) === -1) {
    return html;
  }
  const parts: string[] = [];
  let link: { address?: string; startIndex: number } | null = null;
  new Parser({
    onopentag: (name, attributes) => {
      if (name === 'a') {
        link = { address: attributes.href, startIndex: parts.length };
      } else if (name === 'br') {
        parts.push('\n');
      }
    },
    ontext: part => parts.push(part),
    onclosetag: name => {
      if (name === 'a' && link) {
        const label = parts.splice(link.startIndex).join('');
        parts.push(appendAddress(label, link.address));
        link = null;
      }
    },
  }).end(html.replace(LITERAL_START, getCharacterReference));
  return parts.join('');
}
