import { weakMapMemoize } from '@reduxjs/toolkit';

import { foldName, foldSearchText, splitSearchWords } from '@kulis/domain';

// Folding takes about twenty regular expressions, too many to repeat for 10,000 lines on an interpreter.
const CACHE_OPTIONS = { maxSize: 20_000 };

const getFoldedWord = weakMapMemoize(foldSearchText, CACHE_OPTIONS);

export const getFoldedName = weakMapMemoize(foldName, CACHE_OPTIONS);

/** Matches the same searches as foldSearchText(text). Names share most of their words, so even a new name is cheap. */
export const getSearchText = weakMapMemoize(
  (text: string): string =>
    splitSearchWords(text)
      .map(word => getFoldedWord(word))
      .join(' '),
  CACHE_OPTIONS,
);
