import type { Feature, FileContent } from 'write-excel-file/node';

import type { SheetImage } from './images';

const EMUS_PER_PIXEL = 9525;
const RELATIONSHIPS_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function getImageFileName(sheetIndex: number, imageIndex: number): string {
  return `sheet${sheetIndex + 1}-image${imageIndex + 1}.jpeg`;
}

function buildAnchorXml(
  { anchor, width, height, offsetX, offsetY }: SheetImage,
  imageIndex: number,
): string {
  const imageId = imageIndex + 1;
  return [
    '<xdr:oneCellAnchor><xdr:from>',
    `<xdr:col>${anchor.column - 1}</xdr:col><xdr:colOff>${offsetX * EMUS_PER_PIXEL}</xdr:colOff>`,
    `<xdr:row>${anchor.row - 1}</xdr:row><xdr:rowOff>${offsetY * EMUS_PER_PIXEL}</xdr:rowOff>`,
    `</xdr:from><xdr:ext cx="${width * EMUS_PER_PIXEL}" cy="${height * EMUS_PER_PIXEL}"/>`,
    `<xdr:pic><xdr:nvPicPr><xdr:cNvPr id="${imageId}" name="Picture ${imageId}"/>`,
    '<xdr:cNvPicPr><a:picLocks noChangeAspect="1"/></xdr:cNvPicPr></xdr:nvPicPr>',
    `<xdr:blipFill><a:blip xmlns:r="${RELATIONSHIPS_NAMESPACE}" r:embed="rId${imageId}"/>`,
    '<a:stretch><a:fillRect/></a:stretch></xdr:blipFill>',
    '<xdr:spPr><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></xdr:spPr>',
    '</xdr:pic><xdr:clientData/></xdr:oneCellAnchor>',
  ].join('');
}

function buildRelationshipXml(sheetIndex: number, imageIndex: number): string {
  return `<Relationship Id="rId${imageIndex + 1}" Type="${RELATIONSHIPS_NAMESPACE}/image" Target="../media/${getImageFileName(sheetIndex, imageIndex)}"/>`;
}

/**
 * Places the files of getImageFiles on their sheets. The images option of write-excel-file takes quadratic time,
 * because it copies its map of files once per image.
 */
export function createImageFeature(
  imagesBySheet: SheetImage[][],
): Feature<FileContent | string> {
  return {
    files: {
      transform: {
        '[Content_Types].xml': {
          insert: () => '<Default Extension="jpeg" ContentType="image/jpeg"/>',
        },
        'xl/drawings/drawing{id}.xml': {
          insert: (_options, { sheetIndex }) =>
            imagesBySheet[sheetIndex].map(buildAnchorXml).join(''),
        },
        'xl/drawings/_rels/drawing{id}.xml.rels': {
          insert: (_options, { sheetIndex }) =>
            imagesBySheet[sheetIndex]
              .map((_image, imageIndex) =>
                buildRelationshipXml(sheetIndex, imageIndex),
              )
              .join(''),
        },
      },
    },
  };
}

/** Returns each image's content by its path in the archive. */
export function getImageFiles(
  imagesBySheet: SheetImage[][],
): Map<string, Buffer> {
  return new Map(
    imagesBySheet.flatMap((images, sheetIndex) =>
      images.map(
        ({ content }, imageIndex) =>
          [
            `xl/media/${getImageFileName(sheetIndex, imageIndex)}`,
            content,
          ] as const,
      ),
    ),
  );
}
