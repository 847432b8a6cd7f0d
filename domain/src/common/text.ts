// Soft hyphen, zero-width space, direction marks and BOM arrive with pasted text.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

const turkishCollator = new Intl.Collator('tr');

export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the uniqueness key of a name: lower case, with I, İ, ı and i as one letter. */
export function foldName(text: string): string {
  return (
    normalizeName(text)
      .replace(/[İIı]|i\u0307/g, 'i')
      // iOS types U+2019 where Android types an ASCII apostrophe.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .toLowerCase()
  );
}

/** Like foldName, and also removes diacritics. */
export function foldSearchText(text: string): string {
  return foldName(text).normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Splits a search into folded terms. A record matches when it contains every term. */
export function splitSearchTerms(search: string): string[] {
  return foldSearchText(search)
    .split(' ')
    .filter(term => term !== '');
}

export function matchesSearch(text: string, search: string): boolean {
  const foldedText = foldSearchText(text);
  return splitSearchTerms(search).every(term => foldedText.includes(term));
}

export function compareNames(left: string, right: string): number {
  return turkishCollator.compare(left, right);
}
