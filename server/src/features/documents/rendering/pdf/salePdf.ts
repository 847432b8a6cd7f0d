import { COLORS } from '../colors';
import type { DocumentData, SaleDocumentData } from '../documentData';
import {
  type DocumentHeading,
  getTermsBlock,
  listCompanyLines,
  listSaleBlocks,
  omitNulls,
  type TextBlock,
} from '../documentText';
import { readLogo } from '../imageFiles';
import { buildLogo, buildRule } from './graphics';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import { type Closing, type Section, writePdf } from './pdfFile';
import { buildText, TEXT_STYLES } from './text';

const COLUMN_GAP = 18;
const COMPANY_WIDTH = 230;
const FIELD_LABEL_WIDTH = 68;
const LOGO_HEIGHT = 40;

export function buildTextBlock({ caption, headline, lines }: TextBlock): Block {
  return buildStack(
    [
      buildText(caption, TEXT_STYLES.caption),
      buildText(headline, TEXT_STYLES.headline),
      buildText(lines.join('\n'), TEXT_STYLES.detail),
    ],
    2,
  );
}

/** Returns undefined when the company has no terms. */
export function buildTerms(data: DocumentData): Block | undefined {
  const termsBlock = getTermsBlock(data);
  return termsBlock && buildTextBlock(termsBlock);
}

function buildTitle({ title, fields }: DocumentHeading): Block {
  const fieldRows = fields.map(({ label, value }) =>
    buildRow([
      {
        block: buildText(label, { size: 9, color: COLORS.secondaryText }),
        width: FIELD_LABEL_WIDTH,
      },
      { block: buildText(value, { size: 9, font: 'bold' }) },
    ]),
  );
  return buildStack(
    [buildText(title, TEXT_STYLES.title), buildStack(fieldRows, 2)],
    6,
  );
}

async function buildCompany(data: DocumentData): Promise<Block> {
  const details = buildStack(
    [
      buildText(data.company.legalName, { font: 'bold', alignment: 'right' }),
      buildText(listCompanyLines(data).join('\n'), {
        ...TEXT_STYLES.detail,
        alignment: 'right',
      }),
    ],
    2,
  );
  const logo = data.logoPath && (await readLogo(data.logoPath));
  return logo
    ? buildStack([buildLogo(logo, LOGO_HEIGHT), details], 8)
    : details;
}

interface DocumentContent {
  heading: DocumentHeading;
  /** Follows the reference in the file's title. */
  subject: string;
  /** Side by side below the letterhead. */
  textBlocks: TextBlock[];
  sections: Section[];
  closing?: Closing;
}

/** Adds the letterhead and the page footers. */
export async function renderLetterheadPdf(
  data: DocumentData,
  { heading, subject, textBlocks, sections, closing = {} }: DocumentContent,
): Promise<Uint8Array> {
  const letterheadColumns = [
    { block: buildTitle(heading) },
    { block: await buildCompany(data), width: COMPANY_WIDTH },
  ];
  const textColumns = textBlocks.map(textBlock => ({
    block: buildTextBlock(textBlock),
  }));
  const openingBlocks = [
    buildRow(letterheadColumns, COLUMN_GAP),
    buildSpacer(14),
    buildRule(),
    buildSpacer(14),
    buildRow(textColumns, COLUMN_GAP),
    buildSpacer(18),
  ];
  return writePdf({
    title: `${heading.reference} · ${subject}`,
    language: data.language,
    issueDate: data.issueDate,
    sections: [{ blocks: openingBlocks }, ...sections],
    closing,
    footerText: omitNulls([heading.reference, data.company.legalName]).join(
      '  ·  ',
    ),
  });
}

/** Adds the letterhead, the sale's details and the page footers to sections. */
export function renderSalePdf(
  data: SaleDocumentData,
  heading: DocumentHeading,
  sections: Section[],
  closing?: Closing,
): Promise<Uint8Array> {
  return renderLetterheadPdf(data, {
    heading,
    subject: data.sale.projectName,
    textBlocks: heading.blocks ?? listSaleBlocks(data),
    sections,
    closing,
  });
}
