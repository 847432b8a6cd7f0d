import sharp, { type OverlayOptions } from 'sharp';

export interface Tile {
  label: string;
  image: Buffer;
}

const GAP = 12;
const LABEL_HEIGHT = 26;
/** A row that would start below this starts a new column. */
const MAX_ROW_TOP = 1900;

function drawLabel(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text y="19" font-family="sans-serif" font-size="15" fill="#fff">${label}</text>
    </svg>`,
  );
}

export async function writeSheet(
  filePath: string,
  rows: Tile[][],
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let sheetWidth = 0;
  let sheetHeight = 0;
  let columnLeft = GAP;
  let top = 0;
  for (const row of rows) {
    if (top > MAX_ROW_TOP) {
      columnLeft = sheetWidth + GAP;
      top = 0;
    }
    let left = columnLeft;
    let rowHeight = 0;
    for (const { label, image } of row) {
      const { width, height } = await sharp(image).metadata();
      overlays.push(
        { input: drawLabel(label, width), left, top },
        { input: image, left, top: top + LABEL_HEIGHT },
      );
      left += width + GAP;
      rowHeight = Math.max(rowHeight, height);
    }
    sheetWidth = Math.max(sheetWidth, left);
    top += LABEL_HEIGHT + rowHeight + GAP;
    sheetHeight = Math.max(sheetHeight, top);
  }
  await sharp({
    create: {
      width: sheetWidth,
      height: sheetHeight,
      channels: 3,
      background: '#5b6470',
    },
  })
    .composite(overlays)
    .toFile(filePath);
}
