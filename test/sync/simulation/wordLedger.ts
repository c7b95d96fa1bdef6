import type { Outline } from '../../../src/outline/types';

export type WordLedger = ReturnType<typeof createWordLedger>;

/** A photo counts as a word: its id. Includes the bullets that were moved to another entry. */
export function listWords({ entry, bulletsById, photosById }: Outline) {
  const texts = [
    entry.title,
    ...[...bulletsById.values()].map(({ text }) => text),
  ];
  const photos = [...photosById.values()].filter(({ deleted }) => !deleted);
  return [
    ...(texts.join(' ').match(/w\d+/g) ?? []),
    ...photos.map(({ id }) => id),
  ];
}

/** Every word is unique, so the ledger knows which ones no user has deleted. */
export function createWordLedger() {
  const deleteCounts = new Map<string, number>();
  let wordCount = 0;

  function recordDeletion(words: string[], difference = 1) {
    words.forEach(word =>
      deleteCounts.set(word, (deleteCounts.get(word) ?? 0) + difference),
    );
  }

  return {
    createWord: () => `w${(wordCount += 1)}`,
    recordDeletion,
    recordAddition: (word: string) => recordDeletion([word], 0),
    /** Runs `edit`, and notes the words that it typed, deleted or brought back. */
    recordEdit(outline: Outline, edit: () => void) {
      const previousWords = listWords(outline);
      edit();
      const words = listWords(outline);
      recordDeletion(words.filter(word => !deleteCounts.has(word)));
      recordDeletion(previousWords);
      recordDeletion(words, -1);
    },
    listUndeletedWords: () =>
      [...deleteCounts].filter(([, count]) => count <= 0).map(([word]) => word),
  };
}
