import { COLORS } from '../colors';
import { FONTS, type FontWeight } from '../fonts';
import { getPrintableText } from '../printableText';
import { wrapParagraph } from '../textWrap';
import { type FontRun, splitFontRuns } from './fontRuns';
import { type Alignment, type Block, getAlignmentOffset } from './layout';
import type { PdfDocument } from './PdfDocument';
import {
  getTextDirection,
  hasRightToLeftLetters,
  type TextDirection,
} from './textDirection';

const LINE_HEIGHT_RATIO = 1.35;
const ASCENT_RATIO = FONTS.regular.ascent / FONTS.regular.unitsPerEm;

export interface TextStyle {
  font?: FontWeight;
  size?: number;
  color?: string;
  alignment?: Alignment;
}

interface LineFormat {
  font: FontWeight;
  size: number;
  direction: TextDirection;
}

type MeasuredRun = FontRun & { width: number };

interface MeasuredLine {
  runs: MeasuredRun[];
  width: number;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.accent },
  total: { font: 'bold', size: 13 },
  headline: { font: 'bold', size: 10.5 },
  caption: { font: 'bold', size: 8, color: COLORS.secondaryText },
  detail: { size: 8.5, color: COLORS.secondaryText },
  footer: { size: 7.5, color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

function measureLine(
  pdf: PdfDocument,
  line: string,
  { font: weight, size, direction }: LineFormat,
): MeasuredLine {
  const runs = splitFontRuns(line, weight, direction).map(({ text, font }) => ({
    text,
    font,
    width: pdf.font(font, size).widthOfString(text),
  }));
  return { runs, width: runs.reduce((sum, run) => sum + run.width, 0) };
}

/** The fonts differ in ascent, so the runs are positioned by their common baseline. */
function drawRuns(
  pdf: PdfDocument,
  runs: MeasuredRun[],
  size: number,
  x: number,
  y: number,
): void {
  let runX = x;
  for (const run of runs) {
    pdf.font(run.font, size).text(run.text, runX, y + size * ASCENT_RATIO, {
      lineBreak: false,
      baseline: 'alphabetic',
      // Without a feature list, PDFKit shapes each word alone and sets the words from left to right.
      features: hasRightToLeftLetters(run.text) ? [] : undefined,
    });
    runX += run.width;
  }
}

/** Null or empty text takes no space. */
export function buildText(text: string | null, style: TextStyle = {}): Block {
  const {
    font = 'regular',
    size = 9.5,
    color = COLORS.text,
    alignment = 'left',
  } = style;
  const lineHeight = size * LINE_HEIGHT_RATIO;
  const paragraphs = text ? getPrintableText(text).split('\n') : [];
  return (pdf, width) => {
    const lines = paragraphs.flatMap(paragraph => {
      const format = { font, size, direction: getTextDirection(paragraph) };
      const singleLine = measureLine(pdf, paragraph, format);
      return singleLine.width <= width
        ? singleLine
        : wrapParagraph(
            paragraph,
            line => measureLine(pdf, line, format).width <= width,
          ).map(line => measureLine(pdf, line, format));
    });
    return {
      height: lines.length * lineHeight,
      items: lines.map((line, index) => ({
        x: getAlignmentOffset(alignment, width - line.width),
        y: index * lineHeight,
        height: lineHeight,
        draw(x, y) {
          drawRuns(pdf.fillColor(color), line.runs, size, x, y);
        },
      })),
    };
  };
}
