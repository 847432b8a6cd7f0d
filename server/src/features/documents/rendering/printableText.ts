/** Word copies a character of its Symbol and Wingdings fonts as U+F000 plus its code. No other font has these. */
const WORD_SYMBOL = /[\uf020-\uf0ff]/g;
const DEFAULT_BULLET = '•';

/** The symbols that Word offers as bullets or inserts while typing, apart from the default bullet U+F0B7. */
const CHARACTERS_BY_WORD_SYMBOL: Record<string, string> = {
  '\uf020': ' ',
  '\uf02d': '–',
  '\uf04a': '☺',
  '\uf06e': '■',
  '\uf071': '❑',
  '\uf076': '❖',
  '\uf0a7': '■',
  '\uf0ae': '→',
  '\uf0b0': '°',
  '\uf0b1': '±',
  '\uf0b4': '×',
  '\uf0c6': '⌀',
  '\uf0d8': '➢',
  '\uf0df': '←',
  '\uf0e0': '→',
  '\uf0e8': '➔',
  '\uf0fb': '✗',
  '\uf0fc': '✓',
  '\uf0fe': '☑',
};

/** Replaces the characters of pasted text that neither a PDF font nor a spreadsheet draws. */
export function getPrintableText(text: string): string {
  return text
    .replaceAll('\t', ' ')
    .replace(/[\u2028\u2029]/g, '\n')
    .replace(
      WORD_SYMBOL,
      symbol => CHARACTERS_BY_WORD_SYMBOL[symbol] ?? DEFAULT_BULLET,
    );
}
