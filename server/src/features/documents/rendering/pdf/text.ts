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
  if (fitsOnLine(paragraph)) {
    return [paragraph];
  }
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

function measureRun(
  pdf: PDFKit.PDFDocument,
  run: FontRun,
  size: number,
): number {
  return pdf.font(run.font, size).widthOfString(run.text);
}

/** The fonts differ in ascent, so the runs are positioned by their common baseline. */
function drawRuns(
  pdf: PDFKit.PDFDocument,
  runs: FontRun[],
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
    runX += measureRun(pdf, run, size);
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
    const measureLine = (line: string): number =>
      splitFontRuns(line, font).reduce(
        (sum, run) => sum + measureRun(pdf, run, size),
        0,
      );
    const lines = paragraphs.flatMap(paragraph =>
      wrapParagraph(paragraph, line => measureLine(line) <= width),
    );
    return {
      height: lines.length * lineHeight,
      items: lines.map((line, index) => ({
        x: getAlignmentOffset(alignment, width - measureLine(line)),
        y: index * lineHeight,
        height: lineHeight,
        draw: (x, y) =>
          drawRuns(pdf.fillColor(color), splitFontRuns(line, font), size, x, y),
      })),
    };
  };
}
