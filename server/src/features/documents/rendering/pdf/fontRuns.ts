import { type FontName, FONTS } from './fonts';

/** A part of a line that is drawn with one font. */
export interface FontRun {
  text: string;
  font: FontName;
}

/** Variation selectors, direction marks and the like. The zero-width joiner stays, because it composes emoji. */
const INVISIBLE_CHARACTERS = /(?!\u200d)\p{Default_Ignorable_Code_Point}/gu;
const REPLACEMENT_TEXT = '?';

const graphemeSegmenter = new Intl.Segmenter();

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** PDFKit has no font fallback: it draws a box for each character that the current font lacks. */
export function splitFontRuns(text: string, font: FontName): FontRun[] {
  if (hasGlyphs({ text, font })) {
    return [{ text, font }];
  }
  const runs: FontRun[] = [];
  for (const grapheme of splitGraphemes(
    text.replace(INVISIBLE_CHARACTERS, ''),
  )) {
    const run = resolveGrapheme(grapheme, font);
    const lastRun = runs.at(-1);
    if (lastRun?.font === run.font) {
      lastRun.text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}

function resolveGrapheme(grapheme: string, font: FontName): FontRun {
  const candidates: FontRun[] = [
    { text: grapheme, font },
    { text: grapheme, font: 'emoji' },
    // NFKC maps styled and full-width letters to plain ones.
    { text: grapheme.normalize('NFKC'), font },
  ];
  return candidates.find(hasGlyphs) ?? { text: REPLACEMENT_TEXT, font };
}

function hasGlyphs({ text, font }: FontRun): boolean {
  return [...text].every(character =>
    FONTS[font].hasGlyphForCodePoint(character.codePointAt(0) as number),
  );
}
