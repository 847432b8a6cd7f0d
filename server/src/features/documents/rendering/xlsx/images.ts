import { imageMeta } from 'image-meta';

import { PIXELS_PER_CHARACTER, PIXELS_PER_POINT } from './textFit';

const PADDING_PIXELS = 5;

/** Lengths are in pixels, and offsets are from the top left corner of the anchor cell. */
export interface SheetImage {
  content: Buffer;
  /** Both numbers start at 1. */
  anchor: { row: number; column: number };
  width: number;
  height: number;
  offsetX: number;
  offsetY: number;
}

interface ImageArea {
  anchor: SheetImage['anchor'];
  /** In characters. */
  columnWidth: number;
  /** In points. */
  rowHeight: number;
  align: 'center' | 'right';
}

/** Scales a JPEG to fit its cell without cropping it. */
export function fitImage(content: Buffer, area: ImageArea): SheetImage {
  const source = imageMeta(content);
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
    width,
    height,
    anchor: area.anchor,
    offsetX:
      area.align === 'right'
        ? areaWidth - width - PADDING_PIXELS
        : Math.round((areaWidth - width) / 2),
    offsetY: Math.round((areaHeight - height) / 2),
  };
}
