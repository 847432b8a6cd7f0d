import type { Font } from 'fontkit';
import type { CellObject } from 'write-excel-file/node';

import { FONTS } from '../fonts';
import { wrapParagraph } from '../textWrap';

export const DEFAULT_FONT = { fontFamily: 'Arial', fontSize: 10 };
export const PIXELS_PER_POINT = 96 / 72;
/** A column's width is counted in digits of DEFAULT_FONT. */
export const PIXELS_PER_CHARACTER = 7;

const CELL_PADDING_PIXELS = 5;
const LINE_HEIGHT_RATIO = 1.4;
/** Viewers round each glyph to whole pixels, so they can wrap earlier than the font's metrics predict. */
const WIDTH_TOLERANCE_RATIO = 1.08;
/** In ems; enough for emoji and Chinese. */
const UNKNOWN_CHARACTER_WIDTH = 1.2;
/** Excel allows rows of 409 points. */
const MAX_TEXT_HEIGHT = 400;
const MIN_FONT_SIZE = 5;

/** Arimo has the metrics of Arial, and DejaVu is wider than most fallback fonts. */
const TYPEFACES = {
  regular: {
    fonts: [FONTS.arimo, FONTS.dejaVu],
    widths: new Map<string, number>(),
  },
  bold: {
    fonts: [FONTS.arimoBold, FONTS.dejaVuBold],
    widths: new Map<string, number>(),
  },
};

function measureCharacter(character: string, fonts: Font[]): number {
  const codePoint = character.codePointAt(0) as number;
  const font = fonts.find(candidate =>
    candidate.hasGlyphForCodePoint(codePoint),
  );
  return font
    ? font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm
    : UNKNOWN_CHARACTER_WIDTH;
}

/** Returns the width in ems. */
function measureText(text: string, isBold: boolean): number {
  const { fonts, widths } = isBold ? TYPEFACES.bold : TYPEFACES.regular;
  let textWidth = 0;
  for (const character of text) {
    let width = widths.get(character);
    if (width === undefined) {
      width = measureCharacter(character, fonts);
      widths.set(character, width);
    }
    textWidth += width;
  }
  return textWidth;
}

function countLines(
  { value, fontWeight }: CellObject,
  lineWidthEms: number,
): number {
  if (typeof value !== 'string') {
    return 1;
  }
  const fitsOnLine = (text: string): boolean =>
    measureText(text, fontWeight === 'bold') * WIDTH_TOLERANCE_RATIO <=
    lineWidthEms;
  return value
    .split('\n')
    .flatMap(paragraph =>
      fitsOnLine(paragraph) ? paragraph : wrapParagraph(paragraph, fitsOnLine),
    ).length;
}

/**
 * Sets the height that the cell's wrapped text needs, because viewers do not reliably grow a row. Text that is
 * taller than the tallest row gets a smaller font. columnWidth is in characters.
 */
export function fitCellText(
  cell: CellObject,
  columnWidth: number,
): CellObject & { height: number } {
  const { fontSize = DEFAULT_FONT.fontSize } = cell;
  const lineWidthPixels =
    columnWidth * PIXELS_PER_CHARACTER - CELL_PADDING_PIXELS;
  const lineCount = countLines(
    cell,
    lineWidthPixels / (fontSize * PIXELS_PER_POINT),
  );
  const height = Math.round(lineCount * fontSize * LINE_HEIGHT_RATIO);
  return height > MAX_TEXT_HEIGHT && fontSize > MIN_FONT_SIZE
    ? fitCellText({ ...cell, fontSize: fontSize - 1 }, columnWidth)
    : { ...cell, height: Math.min(height, MAX_TEXT_HEIGHT) };
}
