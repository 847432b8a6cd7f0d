import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** PDFKit also accepts a parsed font; @types/pdfkit lacks this overload. */
      registerFont(name: string, font: Font): this;
    }
  }
}

const FONT_DIRECTORY = path.join(__dirname, '../../../../../assets/fonts');

function openFont(fileName: string): Font {
  return create(readFileSync(path.join(FONT_DIRECTORY, fileName))) as Font;
}

// Parsed once per thread, so that documents share the decoded glyph tables.
export const FONTS = {
  regular: openFont('Roboto-Regular.ttf'),
  bold: openFont('Roboto-Medium.ttf'),
  emoji: openFont('NotoEmoji-Regular.ttf'),
};

export type FontName = keyof typeof FONTS;

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(FONTS)) {
    pdf.registerFont(name, font);
  }
}
