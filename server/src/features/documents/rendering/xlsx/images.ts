import sharp from 'sharp';
import type { Image } from 'write-excel-file/node';

const SCREEN_DPI = 96;
const PIXELS_PER_POINT = SCREEN_DPI / 72;
const PIXELS_PER_CHARACTER = 7;
const PADDING_PIXELS = 5;

interface ImageArea {
  anchor: Image['anchor'];
  /** In characters. */
  columnWidth: number;
  /** In points. */
  rowHeight: number;
  align: 'center' | 'right';
}

/** Scales a JPEG to fit its cell without cropping it. */
export async function fitImage(
  content: Buffer,
  area: ImageArea,
): Promise<Image> {
  const source = await sharp(content).metadata();
  const areaWidth = area.columnWidth * PIXELS_PER_CHARACTER;
  const areaHeight = area.rowHeight * PIXELS_PER_POINT;
  const scale = Math.min(
    (areaWidth - 2 * PADDING_PIXELS) / source.width,
    (areaHeight - 2 * PADDING_PIXELS) / source.height,
  );
  const width = Math.ceil(source.width * scale);
  const height = Math.ceil(source.height * scale);
  return {
    content,
    contentType: 'image/jpeg',
    width,
    height,
    dpi: SCREEN_DPI,
    anchor: area.anchor,
    offsetX:
      area.align === 'right'
        ? areaWidth - width - PADDING_PIXELS
        : Math.round((areaWidth - width) / 2),
    offsetY: Math.round((areaHeight - height) / 2),
  };
}
