import { findGraphemeBoundary } from './findGraphemeBoundary';

/** Replaces what follows the first `maxLength` code units with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, findGraphemeBoundary(text, maxLength, -1)).trimEnd()}…`;
}
