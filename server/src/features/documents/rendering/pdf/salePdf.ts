import type { Column, Content, ContentStack } from 'pdfmake/interfaces';

import { COLORS } from '../colors';
import type { DocumentData, SaleDocumentData } from '../documentData';
import {
  type DocumentHeading,
  listCompanyLines,
  listSaleBlocks,
  omitNulls,
  type TextBlock,
} from '../documentText';
import { LABELS } from '../labels';
import { readLogo } from '../logo';
import { CONTENT_WIDTH, PAGE_MARGIN, writePdf } from './pdfFile';

// Every width is fixed: pdfmake widens a flexible column to its longest word, even past the page edge.
const COLUMN_GAP = 18;
const COMPANY_WIDTH = 230;
const SALE_BLOCK_WIDTH = (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3;
const FIELD_LABEL_WIDTH = 66;
const FIELD_VALUE_WIDTH = 180;
const PAGE_NUMBER_WIDTH = 80;

interface SalePdf {
  heading: DocumentHeading;
  body: Content[];
  /** The photos in body other than those of the sale's lines. */
  extraPhotoPaths?: (string | null)[];
}

function buildRule(): Content {
  return {
    canvas: [
      {
        type: 'line',
        x1: 0,
        y1: 0,
        x2: CONTENT_WIDTH,
        y2: 0,
        lineWidth: 0.5,
        lineColor: COLORS.border,
      },
    ],
  };
}

export function buildTextBlock({
  caption,
  headline,
  lines,
}: TextBlock): ContentStack {
  return {
    stack: [
      { text: caption, style: 'caption', marginBottom: 4 },
      headline ? { text: headline, style: 'headline', marginBottom: 1 } : [],
      { text: lines.join('\n'), style: 'detail' },
    ],
  };
}

function buildTitleColumn({ title, fields }: DocumentHeading): Column {
  const fieldRows = fields.map(({ label, value }) => ({
    columns: [
      { text: label, width: FIELD_LABEL_WIDTH, color: COLORS.secondaryText },
      { text: value, width: FIELD_VALUE_WIDTH, bold: true },
    ],
    columnGap: 0,
    fontSize: 9,
    marginTop: 3,
  }));
  return {
    width: CONTENT_WIDTH - COMPANY_WIDTH,
    stack: [{ text: title, style: 'title', marginBottom: 7 }, ...fieldRows],
  };
}

async function buildLogo(logoPath: string): Promise<Content> {
  const logo = await readLogo(logoPath);
  return {
    image: `data:image/jpeg;base64,${logo.toString('base64')}`,
    fit: [150, 44],
    marginBottom: 7,
  };
}

async function buildCompanyColumn(data: DocumentData): Promise<Column> {
  const { legalName } = data.company;
  return {
    width: COMPANY_WIDTH,
    alignment: 'right',
    stack: [
      data.logoPath ? await buildLogo(data.logoPath) : [],
      legalName ? { text: legalName, bold: true, marginBottom: 3 } : [],
      { text: listCompanyLines(data).join('\n'), style: 'detail' },
    ],
  };
}

function buildFooter(text: string, pageText: string): Content {
  return {
    style: 'footer',
    margin: [PAGE_MARGIN, 18, PAGE_MARGIN, 0],
    columns: [
      { text, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH },
      { text: pageText, width: PAGE_NUMBER_WIDTH, alignment: 'right' },
    ],
  };
}

/** Adds the letterhead, the sale's details and the page footers to body. */
export async function renderSalePdf(
  data: SaleDocumentData,
  { heading, body, extraPhotoPaths = [] }: SalePdf,
): Promise<Buffer> {
  const { company, sale, lines, language } = data;
  const footerText = omitNulls([heading.reference, company.legalName]).join(
    '  ·  ',
  );
  const content: Content[] = [
    {
      columns: [buildTitleColumn(heading), await buildCompanyColumn(data)],
      marginBottom: 16,
    },
    buildRule(),
    {
      columns: listSaleBlocks(data).map(block => ({
        ...buildTextBlock(block),
        width: SALE_BLOCK_WIDTH,
      })),
      columnGap: COLUMN_GAP,
      marginTop: 14,
      marginBottom: 18,
    },
    ...body,
  ];
  return writePdf(
    {
      language,
      info: {
        title: `${heading.reference} · ${sale.projectName}`,
        author: company.legalName ?? '',
        creator: 'Kulis',
      },
      content,
      footer: (pageNumber, pageCount) =>
        buildFooter(
          footerText,
          `${LABELS[language].page} ${pageNumber} / ${pageCount}`,
        ),
    },
    [...lines.map(line => line.photoPath), ...extraPhotoPaths],
  );
}
