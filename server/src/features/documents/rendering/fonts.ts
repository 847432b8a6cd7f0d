import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

const FONT_DIRECTORY = path.join(__dirname, '../../../../assets/fonts');

function openFont(fileName: string): Font {
  return create(readFileSync(path.join(FONT_DIRECTORY, fileName))) as Font;
}

// Parsed once per thread, so that documents share the decoded glyph tables.
export const FONTS = {
  regular: openFont('Roboto-Regular.ttf'),
  bold: openFont('Roboto-Medium.ttf'),
  emoji: openFont('NotoEmoji-Regular.ttf'),
  arimo: openFont('Arimo-Regular.ttf'),
  arimoBold: openFont('Arimo-Bold.ttf'),
  dejaVu: openFont('DejaVuSans.ttf'),
  dejaVuBold: openFont('DejaVuSans-Bold.ttf'),
};

export type FontName = keyof typeof FONTS;
export type FontWeight = 'regular' | 'bold';
