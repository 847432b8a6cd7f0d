import { foldName } from './text';

// The server stores the result of foldSearchText, so a change to it needs a migration. For the same reason
// these are fixed ranges: a Unicode property grows with the runtime's Unicode version.
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[!"#&-*,-/:;?@[-\]_{|}¡«·»¿\u060c\u061f\u2010-\u205e]/g;
const SYMBOLS = /[$%+<=>^~¢-©®°±×÷\u20a0-\u2bff\u{1f000}-\u{1faff}]/gu;
/** A single letter and its dot, before another single letter. */
const DOTTED_INITIAL = /\b([a-z])\. ?(?=[a-z]\b)/g;
const PLAIN_TEXT = /^[ \dA-Za-zÇĞİÖŞÜçğıöşü]*$/;

function foldLetters(text: string): string {
  // NFKD resolves the ligatures of text copied from a PDF, and can produce capitals (™).
  return foldName(text)
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase();
}

/** Removes the punctuation inside a word: "a.s." becomes "as." and "ege'nin" becomes "egenin". */
function joinWordParts(foldedText: string): string {
  return foldedText.replace(DOTTED_INITIAL, '$1').replaceAll("'", '');
}

/** Each punctuation mark and each symbol is a token of its own. */
function splitTokens(text: string): string[] {
  return text
    .replace(PUNCTUATION, ' $& ')
    .replace(SYMBOLS, ' $& ')
    .split(' ')
    .filter(token => token !== '');
}

/**
 * Returns the distinct tokens of text, without case and diacritics, separated by spaces. A word with punctuation
 * appears both split and joined, so that "t shirt" and "tshirt" find "T-shirt".
 */
export function foldSearchText(text: string): string {
  const foldedText = foldLetters(text);
  const spellings = [
    foldedText,
    joinWordParts(foldedText),
    foldedText.replace(PUNCTUATION, ''),
  ];
  return [...new Set(splitTokens(spellings.join(' ')))].join(' ');
}

/** Returns whether text has only English and Turkish letters, digits and spaces. */
export function isPlainText(text: string): boolean {
  return PLAIN_TEXT.test(text);
}

/** For a text that passes isPlainText, returns the tokens of foldSearchText with their duplicates, but faster. */
export function foldPlainText(text: string): string {
  return text
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/ç/g, 'c')
    .replace(/ğ/g, 'g')
    .replace(/ı/g, 'i')
    .replace(/ö/g, 'o')
    .replace(/ş/g, 's')
    .replace(/ü/g, 'u');
}

/** Splits text into parts whose foldSearchText results together have the tokens of the whole text's. */
export function splitSearchWords(text: string): string[] {
  // DOTTED_INITIAL is the only rule that spans a space.
  return text.includes('.') ? [text] : text.split(' ');
}

/**
 * Splits a search into folded terms. A record matches when its foldSearchText contains every term.
 * Punctuation counts only in a search that has nothing else.
 */
export function splitSearchTerms(search: string): string[] {
  const foldedSearch = foldLetters(search);
  const terms = splitTokens(
    joinWordParts(foldedSearch).replace(PUNCTUATION, ' '),
  );
  return terms.length > 0 ? terms : splitTokens(foldedSearch);
}

export function matchesSearch(text: string, search: string): boolean {
  const foldedText = foldSearchText(text);
  return splitSearchTerms(search).every(term => foldedText.includes(term));
}
