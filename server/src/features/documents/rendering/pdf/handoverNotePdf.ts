import {
  buildHandoverContent,
  formatMoney,
  formatTimestamp,
  groupHandoverLines,
  type HandoverContent,
  type HandoverLine,
  hasRepeatedUnits,
  type QuantityCorrection,
  type SignedHandover,
} from '@kulis/domain';

import { COLORS } from '../colors';
import type { HandoverNoteData } from '../documentData';
import { getDeliveryBlock } from '../documentText';
import { buildHandoverHeading, HANDOVER_LABELS } from '../handoverText';
import { buildBox, buildCheckbox } from './graphics';
import {
  buildItemTable,
  buildNumberColumn,
  LINE_NUMBER_COLUMN,
  listLineColumns,
  type TableColumn,
} from './itemTable';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import type { Closing, Section } from './pdfFile';
import { buildTerms, buildTextBlock, renderSalePdf } from './salePdf';
import { buildSignatureBoxes } from './signatureBoxes';
import { buildText, TEXT_STYLES } from './text';

const BLOCK_GAP = 14;

type HandoverRow = HandoverLine & { photoPath: string | null };
type CorrectionRow = HandoverLine & QuantityCorrection;

/** Prints the corrections, each signature below its own lines and terms, and then the lines that still need one. */
export function renderHandoverNotePdf(
  data: HandoverNoteData,
): Promise<Uint8Array> {
  const sections = [
    buildCorrectionSection(data),
    ...data.handover.signatures.map((signature, index) =>
      buildSignedSection(data, signature, index),
    ),
    buildUnsignedSection(data),
  ];
  return renderSalePdf(data, buildHandoverHeading(data), sections);
}

function buildCorrectionSection(data: HandoverNoteData): Section {
  const labels = HANDOVER_LABELS[data.language];
  const { signatures, corrections } = data.handover;
  const signedLines = Object.fromEntries(
    signatures.flatMap(({ lines }) =>
      lines.map(line => [line.saleLineId, line]),
    ),
  );
  const columns: TableColumn<CorrectionRow>[] = [
    LINE_NUMBER_COLUMN,
    { header: labels.item, buildCell: row => buildText(row.itemName) },
    buildNumberColumn(
      labels.signedQuantity,
      60,
      row => `${row.signedQuantity}`,
    ),
    buildNumberColumn(labels.sent, 60, row => `${row.dispatchedQuantity}`),
  ];
  const rows = corrections.map(correction => ({
    ...signedLines[correction.saleLineId],
    ...correction,
  }));
  return addTitle(
    buildGroupedTable(data, columns, rows),
    labels.correctionsTitle,
    labels.correctionsExplanation,
  );
}

function buildSignedSection(
  data: HandoverNoteData,
  signature: SignedHandover,
  index: number,
): Section {
  const labels = HANDOVER_LABELS[data.language];
  const earlierSignatures = data.handover.signatures.slice(0, index);
  return addTitle(
    buildLineSection(data, signature, signature),
    labels.formatSignedTitle(
      signature.signerName,
      formatSigningTime(data, signature),
    ),
    hasRepeatedUnits(signature, earlierSignatures)
      ? labels.repeatedUnits
      : null,
  );
}

function buildUnsignedSection(data: HandoverNoteData): Section {
  const { sale, handover, company, language } = data;
  const labels = HANDOVER_LABELS[language];
  const section = buildLineSection(
    data,
    buildHandoverContent(sale, handover.unsignedLines, company.terms),
  );
  return handover.signatures.length > 0
    ? addTitle(section, labels.unsignedTitle, labels.unsignedExplanation)
    : section;
}

/** The title is repeated on each page, so that no page leaves open whether its lines are signed for. */
function addTitle(
  { header = buildSpacer(0), ...section }: Section,
  title: string,
  explanation: string | null,
): Section {
  const text = buildStack([
    buildText(title, TEXT_STYLES.headline),
    buildText(explanation, TEXT_STYLES.detail),
  ]);
  return {
    ...section,
    header: buildStack([
      buildSpacer(BLOCK_GAP),
      buildBox(text, COLORS.surface),
      header,
    ]),
  };
}

function buildGroupedTable<Row extends HandoverLine>(
  { language }: HandoverNoteData,
  columns: TableColumn<Row>[],
  rows: Row[],
): Section {
  const groups = groupHandoverLines(rows, HANDOVER_LABELS[language]);
  return buildItemTable(
    columns,
    groups.map(({ heading, lines }) => ({ heading, rows: lines })),
  );
}

/** Without a signature, the section has tick boxes and blank signature boxes for a pen. */
function buildLineSection(
  data: HandoverNoteData,
  content: HandoverContent,
  signature?: SignedHandover,
): Section {
  const { language, photoPaths } = data;
  const labels = HANDOVER_LABELS[language];
  const rows = content.lines.map(line => ({
    ...line,
    photoPath: line.photoKey ? photoPaths[line.photoKey] : null,
  }));
  const columns: TableColumn<HandoverRow>[] = listLineColumns(rows, labels);
  if (rows.some(row => row.replacementValue)) {
    columns.push(
      buildNumberColumn(labels.replacementValue, 76, ({ replacementValue }) =>
        replacementValue ? formatMoney(replacementValue, language) : '–',
      ),
    );
  }
  if (!signature) {
    columns.push({
      header: labels.checked,
      width: 56,
      headerAlignment: 'right',
      buildCell: buildCheckbox,
    });
  }
  return {
    ...buildGroupedTable(data, columns, rows),
    closing: buildClosing(data, content, signature),
  };
}

function buildClosing(
  data: HandoverNoteData,
  content: HandoverContent,
  signature: SignedHandover | undefined,
): Closing {
  const { company, language } = data;
  const { lines, depositAmount, terms = null } = content;
  const labels = HANDOVER_LABELS[language];
  const unitCount = lines.reduce((sum, line) => sum + line.quantity, 0);
  const counts = buildText(
    `${labels.lineCount}: ${lines.length}  ·  ${labels.unitCount}: ${unitCount}`,
    { ...TEXT_STYLES.headline, alignment: 'right' },
  );
  const facts: Block[] = [];
  // The dates at the top of the note are the present ones.
  if (signature) {
    const period = { ...content, deliveryAddress: null };
    facts.push(buildTextBlock(getDeliveryBlock(period, language)));
  }
  if (depositAmount) {
    const headline = formatMoney(depositAmount, language);
    facts.push(
      buildTextBlock({ caption: labels.deposit, headline, lines: [] }),
    );
  }
  return {
    summary: buildRow([
      ...facts.map(block => ({ block, width: 130 })),
      { block: counts },
    ]),
    terms: buildTerms({ ...data, company: { ...company, terms } }),
    signatures: buildStack(
      [buildText(labels.handoverStatement), buildParties(data, signature)],
      BLOCK_GAP,
    ),
  };
}

function buildParties(
  data: HandoverNoteData,
  signature: SignedHandover | undefined,
): Block {
  const labels = HANDOVER_LABELS[data.language];
  const dateText = signature && formatSigningTime(data, signature);
  const deliverer = {
    caption: labels.deliveredBy,
    companyName: data.company.legalName,
    fullName: signature?.authorName,
    dateText,
  };
  const recipient = {
    caption: labels.receivedBy,
    companyName: signature?.firmName ?? data.firm.name,
    fullName: signature?.signerName,
    dateText,
    signaturePath: signature?.path,
  };
  return buildSignatureBoxes([deliverer, recipient], labels);
}

function formatSigningTime(
  { language, timeZone }: HandoverNoteData,
  { signedAt }: SignedHandover,
): string {
  return formatTimestamp(signedAt, language, timeZone);
}
