import { COLORS } from '../colors';
import { FONTS, type FontWeight } from '../fonts';
import { getPrintableText } from '../printableText';
import { wrapParagraph } from '../textWrap';
import { type FontRun, splitFontRuns } from './fontRuns';
import { type Alignment, type Block, getAlignmentOffset } from './layout';
import { getTextDirection, hasRightToLeftLetters } from './textDirection';

const LINE_HEIGHT_RATIO = 1.35;
const ASCENT_RATIO = FONTS.regular.ascent / FONTS.regular.unitsPerEm;

export interface TextStyle {
  font?: FontWeight;
  size?: number;
  color?: string;
  alignment?: Alignment;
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

function measureRuns(
  pdf: PDFKit.PDFDocument,
  fontRuns: FontRun[],
  size: number,
): MeasuredLine {
  const runs = fontRuns.map(run => ({
    ...run,
    width: pdf.font(run.font, size).widthOfString(run.text),
  }));
  return { runs, width: runs.reduce((sum, run) => sum + run.width, 0) };
}

/** The fonts differ in ascent, so the runs are positioned by their common baseline. */
function drawRuns(
  pdf: PDFKit.PDFDocument,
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
      const direction = getTextDirection(paragraph);
      const measureText = (line: string): MeasuredLine =>
        measureRuns(pdf, splitFontRuns(line, font, direction), size);
      const singleLine = measureText(paragraph);
      return singleLine.width <= width
        ? singleLine
        : wrapParagraph(
            paragraph,
            line => measureText(line).width <= width,
          ).map(measureText);
    });
    return {
      height: lines.length * lineHeight,
      items: lines.map((line, index) => ({
        x: getAlignmentOffset(alignment, width - line.width),
        y: index * lineHeight,
        height: lineHeight,
        draw: (x, y) => drawRuns(pdf.fillColor(color), line.runs, size, x, y),
      })),
    };
  };
}
