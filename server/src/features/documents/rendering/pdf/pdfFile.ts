import type { StyleDictionary, TDocumentDefinitions } from 'pdfmake/interfaces';

import { COLORS } from '../colors';

export const PAGE_MARGIN = 42;
const A4_WIDTH = 595.28;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;

const FONT_PATHS = {
  normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
};

const STYLES: StyleDictionary = {
  title: { fontSize: 22, bold: true, color: COLORS.accent },
  headline: { fontSize: 10.5, bold: true, lineHeight: 1.15 },
  caption: { fontSize: 8, bold: true, color: COLORS.secondaryText },
  detail: { fontSize: 8.5, lineHeight: 1.2, color: COLORS.secondaryText },
  footer: { fontSize: 7.5, color: COLORS.secondaryText },
};

/** The definition can read no URL, and no file except photoPaths. */
export async function writePdf(
  definition: TDocumentDefinitions,
  photoPaths: (string | null)[],
): Promise<Buffer> {
  // A dependency of pdfmake has no CommonJS entry, so a static import fails under tsx/cjs.
  const { default: pdfmake } = await import('pdfmake');
  const readablePaths = new Set([...Object.values(FONT_PATHS), ...photoPaths]);
  // These settings are global to the thread, which renders one document at a time.
  pdfmake.setFonts({ Roboto: FONT_PATHS });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(filePath => readablePaths.has(filePath));
  return pdfmake
    .createPdf({
      pageSize: 'A4',
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 56],
      defaultStyle: { fontSize: 9.5, color: COLORS.text },
      styles: STYLES,
      ...definition,
    })
    .getBuffer();
}
