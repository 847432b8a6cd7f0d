import { type FontName, FONTS, type FontWeight } from '../fonts';
import {
  hasRightToLeftLetters,
  listVisualClusters,
  type TextDirection,
} from './textDirection';

/** A part of a line that is drawn with one font. */
export interface FontRun {
  text: string;
  font: FontName;
}

/** In order of preference. Arimo adds extended Latin and Hebrew; DejaVu adds symbols, Arabic and other alphabets. */
const FONT_STACKS: Record<FontWeight, FontName[]> = {
  regular: ['regular', 'emoji', 'arimo', 'dejaVu'],
  bold: ['bold', 'emoji', 'arimoBold', 'dejaVuBold', 'dejaVu'],
};

/** Variation selectors, direction marks, joiners and the like. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const INVISIBLE_NON_JOINERS =
  /(?!\p{Join_Control})\p{Default_Ignorable_Code_Point}/gu;
const EMOJI_SEQUENCE = /\u200d\p{Extended_Pictographic}/u;
/** fontkit reverses a whole run that is in one of these scripts, digits included. */
const REVERSED_SCRIPTS = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
/** Both weights of Roboto have these characters, which saves a glyph lookup for each. */
const COMMON_TEXT = /^[ -~ÇĞİÖŞÜçğıöşü₺]*$/;
const REPLACEMENT_TEXT = '?';

/** Returns the runs from left to right. PDFKit has neither font fallback nor bidirectional layout. */
export function splitFontRuns(
  line: string,
  weight: FontWeight,
  direction: TextDirection,
): FontRun[] {
  if (
    direction === 'ltr' &&
    (COMMON_TEXT.test(line) || hasGlyphs({ text: line, font: weight }))
  ) {
    return [{ text: line, font: weight }];
  }
  const runs: FontRun[] = [];
  for (const cluster of listVisualClusters(line, direction)) {
    const run = selectFont(removeInvisibleCharacters(cluster), weight);
    const lastRun = runs.at(-1);
    if (
      lastRun?.font === run.font &&
      !REVERSED_SCRIPTS.test(lastRun.text + run.text)
    ) {
      lastRun.text += run.text;
    } else if (run.text !== '') {
      runs.push(run);
    }
  }
  return runs;
}

/** Joiners stay where they compose an emoji or separate Persian letters. */
function removeInvisibleCharacters(cluster: string): string {
  const needsJoiners =
    hasRightToLeftLetters(cluster) || EMOJI_SEQUENCE.test(cluster);
  return cluster.replace(
    needsJoiners ? INVISIBLE_NON_JOINERS : INVISIBLE_CHARACTERS,
    '',
  );
}

function selectFont(cluster: string, weight: FontWeight): FontRun {
  // NFKC maps styled and full-width letters to plain ones.
  const candidates = [cluster, cluster.normalize('NFKC')].flatMap(text =>
    FONT_STACKS[weight].map(font => ({ text, font })),
  );
  return candidates.find(hasGlyphs) ?? replaceMissingGlyphs(cluster);
}

/** One rare letter or mark must not hide the rest of its cluster. */
function replaceMissingGlyphs(cluster: string): FontRun {
  const font = 'dejaVu';
  const characters = [...cluster].map(text =>
    hasGlyphs({ text, font }) ? text : REPLACEMENT_TEXT,
  );
  return { text: characters.join(''), font };
}

function hasGlyphs({ text, font }: FontRun): boolean {
  return [...text].every(character =>
    FONTS[font].hasGlyphForCodePoint(character.codePointAt(0) as number),
  );
}
