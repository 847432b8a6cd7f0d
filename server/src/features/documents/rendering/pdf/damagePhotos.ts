import type { PhotoPaths } from '../documentData';
import { readEnlargedPhoto } from '../imageFiles';
import { buildPhoto } from './graphics';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import type { Section } from './pdfFile';
import { buildText, TEXT_STYLES } from './text';

const COLUMN_COUNT = 2;
const PHOTO_GAP = 12;
/** Three rows fit on a page. A photo is 88 mm wide, or 74 mm tall when it is upright. */
const PHOTO_HEIGHT = 210;
/** Later photos are printed from their thumbnails, which bounds the rendering time and the file size. */
const MAX_ENLARGED_PHOTO_COUNT = 40;
/** The enlarged photos share it equally. One that exceeds its share is scaled down. */
const PHOTO_BYTE_BUDGET = 5_000_000;

export interface DamagePhoto extends PhotoPaths {
  caption: string;
}

async function buildPhotoCell(
  { caption, originalPath, thumbnailPath }: DamagePhoto,
  isEnlarged: boolean,
  maxUnchangedBytes: number,
): Promise<Block> {
  const content = isEnlarged
    ? await readEnlargedPhoto(originalPath, maxUnchangedBytes)
    : null;
  return buildStack(
    [
      buildPhoto(content ?? thumbnailPath, PHOTO_HEIGHT, 'bottom'),
      buildText(caption, { ...TEXT_STYLES.detail, alignment: 'center' }),
    ],
    4,
  );
}

export async function buildDamagePhotoSection(
  title: string,
  photos: DamagePhoto[],
): Promise<Section> {
  const maxUnchangedBytes =
    PHOTO_BYTE_BUDGET / Math.min(photos.length, MAX_ENLARGED_PHOTO_COUNT);
  const blocks: Block[] = [];
  for (let index = 0; index < photos.length; index += COLUMN_COUNT) {
    const cells = await Promise.all(
      photos
        .slice(index, index + COLUMN_COUNT)
        .map(photo =>
          buildPhotoCell(
            photo,
            index < MAX_ENLARGED_PHOTO_COUNT,
            maxUnchangedBytes,
          ),
        ),
    );
    const columns = Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => ({
      block: cells[columnIndex] ?? buildSpacer(0),
    }));
    blocks.push(
      buildStack([buildSpacer(PHOTO_GAP / 2), buildRow(columns, PHOTO_GAP)]),
    );
  }
  return {
    header: buildStack([
      buildSpacer(PHOTO_GAP),
      buildText(title, TEXT_STYLES.headline),
    ]),
    blocks,
  };
}
