// The server stores the result of foldName, so a change to it needs a migration.

/** Word writes U+000B for Shift+Enter, U+000C for a page break and U+000E for a column break. */
// eslint-disable-next-line no-control-regex
const LINE_BREAKS = /\r\n?|[\v\f\x0e\x85\u2028\u2029]/g;
/** Word's end of a table cell, and the empty Braille pattern. */
// eslint-disable-next-line no-control-regex
const BLANK_CHARACTERS = /[\x07\u2800]/g;
const WORD_NON_BREAKING_HYPHEN = '\x1e';
/** Excludes tab and line feed. iOS leaves U+FFFC in place of a pasted image. */
const CONTROL_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0b-\x1f\x7f-\x9f\ufff9-\ufffc\ufffe\uffff]/g;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/**
 * Captures the sequences whose invisible characters change how they are drawn: an emoji, a keycap, or a letter
 * of a caseless script such as Persian, with its joiners, variation selectors and flag tags.
 */
const INVISIBLE_CHARACTER_OR_SHAPED_SEQUENCE =
  /\p{Default_Ignorable_Code_Point}|([#*\d]\ufe0f\u20e3|[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Lo}][\p{M}\p{Join_Control}\u{e0020}-\u{e007f}]*)/gu;

const turkishCollator = new Intl.Collator('tr');

function replaceControlCharacters(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(BLANK_CHARACTERS, ' ')
    .replaceAll(WORD_NON_BREAKING_HYPHEN, '-')
    .replace(CONTROL_CHARACTERS, '');
}

/** Returns typed or pasted text as it is stored: trimmed, in NFC, and without characters that show nothing. */
export function normalizeNote(text: string): string {
  return replaceControlCharacters(text)
    .replace(INVISIBLE_CHARACTER_OR_SHAPED_SEQUENCE, '$1')
    .normalize('NFC')
    .trim();
}

/** Like normalizeNote, on one line with single spaces. */
export function normalizeName(text: string): string {
  return normalizeNote(text).replace(/\s+/g, ' ');
}

/** Returns the uniqueness key of a name: its visible characters in lower case, with I, İ, ı and i as one letter. */
export function foldName(text: string): string {
  return (
    normalizeName(text.replace(INVISIBLE_CHARACTERS, ''))
      .replace(/[İIı]|i\u0307/g, 'i')
      // iOS and Word replace the ASCII quotes and hyphens that Android types.
      .replace(/[‘’ʼ´`]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .toLowerCase()
  );
}

export function compareNames(left: string, right: string): number {
  return turkishCollator.compare(left, right);
}
