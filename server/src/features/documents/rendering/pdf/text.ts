import { COLORS } from '../colors';
import { type FontRun, splitFontRuns, splitGraphemes } from './fontRuns';
import { type FontName, FONTS } from './fonts';
import { type Alignment, type Block, getAlignmentOffset } from './layout';

const LINE_HEIGHT_RATIO = 1.35;
const ASCENT_RATIO = FONTS.regular.ascent / FONTS.regular.unitsPerEm;

interface TextStyle {
  font?: FontName;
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

/** Breaks at spaces, and inside a word only when the word alone is too wide. */
function wrapParagraph(
  paragraph: string,
  fitsOnLine: (text: string) => boolean,
): string[] {
  const fragments = paragraph
    .split(/(?<= )/)
    .flatMap(word =>
      fitsOnLine(word.trimEnd()) ? [word] : splitGraphemes(word),
    );
  const lines = [''];
  for (const fragment of fragments) {
    const extendedLine = lines[lines.length - 1] + fragment;
    if (fitsOnLine(extendedLine.trimEnd())) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(fragment);
    }
  }
  return lines.map(line => line.trimEnd());
}

function measureLine(
  pdf: PDFKit.PDFDocument,
  text: string,
  font: FontName,
  size: number,
): MeasuredLine {
  const runs = splitFontRuns(text, font).map(run => ({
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
  // The font has no glyph for a tab.
  const paragraphs = text
    ? text.replaceAll('\t', ' ').split(/[\n\u2028\u2029]/)
    : [];
  return (pdf, width) => {
    const measureText = (line: string): MeasuredLine =>
      measureLine(pdf, line, font, size);
    const lines = paragraphs.flatMap(paragraph => {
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
