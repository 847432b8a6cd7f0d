import type { Column, Content } from 'pdfmake/interfaces';

import { COLORS } from '../colors';
import type { DocumentLine, SaleDocumentData } from '../documentData';
import { buildHeading } from '../documentText';
import { LABELS, type Labels } from '../labels';
import { buildItemTable, listLineColumns, type TableColumn } from './itemTable';
import { CONTENT_WIDTH } from './pdfFile';
import { renderSalePdf } from './salePdf';

const BOX_PADDING = 12;
const BOX_BORDER_WIDTH = 0.5;
const BOX_TEXT_WIDTH =
  (CONTENT_WIDTH - 3 * BOX_BORDER_WIDTH) / 2 - 2 * BOX_PADDING;

function buildCheckboxColumn(labels: Labels): TableColumn<DocumentLine> {
  return {
    header: labels.checked,
    width: 56,
    alignment: 'right',
    buildCell: () => ({
      canvas: [
        {
          type: 'rect',
          x: 0,
          y: 0,
          w: 11,
          h: 11,
          r: 2,
          lineWidth: 0.6,
          lineColor: COLORS.secondaryText,
        },
      ],
    }),
  };
}

function buildSignatory(role: string, name: string | null): Column {
  return {
    stack: [
      { text: role, style: 'caption', marginBottom: 4 },
      { text: name ?? '', bold: true },
    ],
    marginTop: BOX_PADDING,
  };
}

function buildSignatureFields(labels: Labels): Column {
  return {
    stack: [labels.fullName, labels.date, labels.signature].map(label => ({
      text: `${label}:`,
      style: 'detail',
      marginTop: 9,
    })),
    marginBottom: 28,
  };
}

function buildSignatureBoxes({
  company,
  firm,
  language,
}: SaleDocumentData): Content {
  const labels = LABELS[language];
  return {
    table: {
      widths: [BOX_TEXT_WIDTH, BOX_TEXT_WIDTH],
      body: [
        [
          buildSignatory(labels.deliveredBy, company.legalName),
          buildSignatory(labels.receivedBy, firm.name),
        ],
        [buildSignatureFields(labels), buildSignatureFields(labels)],
      ],
    },
    layout: {
      hLineWidth: lineIndex => (lineIndex === 1 ? 0 : BOX_BORDER_WIDTH),
      vLineWidth: () => BOX_BORDER_WIDTH,
      hLineColor: () => COLORS.secondaryText,
      vLineColor: () => COLORS.secondaryText,
      paddingLeft: () => BOX_PADDING,
      paddingRight: () => BOX_PADDING,
    },
  };
}

export function renderHandoverNotePdf(data: SaleDocumentData): Promise<Buffer> {
  const { lines, language } = data;
  const labels = LABELS[language];
  const unitCount = lines.reduce((sum, line) => sum + line.quantity, 0);
  const columns = [
    ...listLineColumns(lines, labels),
    buildCheckboxColumn(labels),
  ];
  const closingContent: Content = [
    {
      text: `${labels.lineCount}: ${lines.length}  ·  ${labels.unitCount}: ${unitCount}`,
      style: 'headline',
      alignment: 'right',
      marginTop: 10,
    },
    { text: labels.handoverStatement, marginTop: 18, marginBottom: 10 },
    buildSignatureBoxes(data),
  ];
  return renderSalePdf(data, {
    heading: buildHeading(labels.handoverNote, data),
    body: [buildItemTable(columns, lines, closingContent)],
  });
}
