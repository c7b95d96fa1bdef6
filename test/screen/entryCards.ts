import { screen } from '@testing-library/react-native';
import { storeEntry } from '../storeEntry';
import type { TestDevice } from '../testDevice';

function readText(node): string {
  return typeof node === 'string' ? node : node.children.map(readText).join('');
}

function readLines(node): string[] {
  return node.type === 'Text'
    ? [readText(node).replace(/\s/g, ' ')]
    : node.children.flatMap(readLines);
}

/** The lines of each rendered card: its heading, its preview if it has one, and its details. */
export function readCards(testId = 'entry-row') {
  return screen.queryAllByTestId(testId).map(readLines);
}

export function readHeadings(testId?: string) {
  return readCards(testId).map(([heading]) => heading);
}

/** Stores one entry for each of `titles`, each a minute older than the one before. */
export async function storeTitledEntries(device: TestDevice, titles: string[]) {
  for (const [index, title] of titles.entries()) {
    const updatedAt = new Date(Date.now() - index * 60_000).toISOString();
    await storeEntry(device, title, '', { updatedAt });
  }
}

export function listNumberedTitles(count: number) {
  return Array.from({ length: count }, (_, index) => `Entry ${index}`);
}
