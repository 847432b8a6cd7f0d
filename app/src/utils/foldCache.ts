import {
  foldName,
  foldPlainText,
  foldSearchText,
  isPlainText,
  splitSearchWords,
} from '@kulis/domain';

// Folding takes about twenty regular expressions, too many to run for 10,000 lines on an interpreter.
// Names share most of their words, so each distinct word is folded once.

const MAX_CACHED_WORD_COUNT = 50_000;

function createWordFolder(
  foldWord: (word: string) => string,
): (word: string) => string {
  const foldedWords = new Map<string, string>();
  return word => {
    let foldedWord = foldedWords.get(word);
    if (foldedWord === undefined) {
      if (foldedWords.size >= MAX_CACHED_WORD_COUNT) {
        foldedWords.clear();
      }
      foldedWord = foldWord(word);
      foldedWords.set(word, foldedWord);
    }
    return foldedWord;
  };
}

const foldNameWord = createWordFolder(foldName);
const foldSearchWord = createWordFolder(foldSearchText);

/** Equals foldName(name). */
export function getFoldedName(name: string): string {
  return name.split(' ').map(foldNameWord).filter(Boolean).join(' ');
}

/** Matches the same searches as foldSearchText(text). */
export function getSearchText(text: string): string {
  return splitSearchWords(text).map(foldSearchWord).join(' ');
}

/** Has the tokens of foldSearchText for each of texts. Most names are plain, and those are folded in one pass. */
export function getCombinedSearchText(texts: string[]): string {
  const plainTexts: string[] = [];
  const searchTexts: string[] = [];
  for (const text of texts) {
    if (isPlainText(text)) {
      plainTexts.push(text);
    } else {
      searchTexts.push(getSearchText(text));
    }
  }
  return [foldPlainText(plainTexts.join(' ')), ...searchTexts].join(' ');
}
