import { SIGNATURE_CANVAS } from '@kulis/domain';

import { COLORS } from '../colors';
import { type Block, translateItems } from './layout';
import type { PdfDocument } from './PdfDocument';

const LINE_WIDTH = 0.5;
const CORNER_RADIUS = 3;
const BOX_PADDING = 12;
const CHECKBOX_SIZE = 12;

type DrawGraphic = (
  pdf: PdfDocument,
  x: number,
  y: number,
  width: number,
) => void;

function buildGraphic(height: number, drawGraphic: DrawGraphic): Block {
  return (pdf, width) => ({
    height,
    items: [
      { x: 0, y: 0, height, draw: (x, y) => drawGraphic(pdf, x, y, width) },
    ],
  });
}

export function buildRule(color = COLORS.border): Block {
  return buildGraphic(LINE_WIDTH, (pdf, x, y, width) =>
    pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(LINE_WIDTH)
      .stroke(color),
  );
}

export function buildLogo(content: Buffer, height: number): Block {
  return buildGraphic(height, (pdf, x, y, width) =>
    pdf.image(content, x, y, {
      fit: [width, height],
      align: 'right',
      valign: 'center',
    }),
  );
}

/** Scales a JPEG, or the thumbnail at a path, to fit without cropping it. An unreadable file leaves its space empty. */
export function buildPhoto(
  photo: Buffer | string,
  height: number,
  verticalAlignment: 'center' | 'bottom' = 'center',
): Block {
  return buildGraphic(height, (pdf, x, y, width) => {
    const image = typeof photo === 'string' ? pdf.openThumbnail(photo) : photo;
    if (image) {
      pdf.image(image, x, y, {
        fit: [width, height],
        align: 'center',
        valign: verticalAlignment,
      });
    }
  });
}

/** path is in the units of SIGNATURE_CANVAS. */
export function buildSignature(path: string, height: number): Block {
  return buildGraphic(height, (pdf, x, y) =>
    pdf
      .save()
      .translate(x, y)
      .scale(height / SIGNATURE_CANVAS.height)
      .rect(0, 0, SIGNATURE_CANVAS.width, SIGNATURE_CANVAS.height)
      .clip()
      .path(path)
      .lineWidth(SIGNATURE_CANVAS.strokeWidth)
      .lineCap('round')
      .lineJoin('round')
      .stroke(COLORS.text)
      .restore(),
  );
}

export function buildCheckbox(): Block {
  return buildGraphic(CHECKBOX_SIZE, (pdf, x, y, width) =>
    pdf
      .rect(x + width - CHECKBOX_SIZE, y, CHECKBOX_SIZE, CHECKBOX_SIZE)
      .lineWidth(LINE_WIDTH)
      .stroke(COLORS.secondaryText),
  );
}

export function buildBox(
  content: Block,
  fillColor: string,
  borderColor = fillColor,
): Block {
  return (pdf, width) => {
    const contentLayout = content(pdf, width - 2 * BOX_PADDING);
    const height = contentLayout.height + 2 * BOX_PADDING;
    const draw = (x: number, y: number): void => {
      pdf
        .roundedRect(x, y, width, height, CORNER_RADIUS)
        .lineWidth(LINE_WIDTH)
        .fillAndStroke(fillColor, borderColor);
    };
    return {
      height,
      items: [
        { x: 0, y: 0, height, draw },
        ...translateItems(contentLayout, BOX_PADDING, BOX_PADDING),
      ],
    };
  };
}
