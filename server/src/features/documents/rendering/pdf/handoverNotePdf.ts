import { COLORS } from '../colors';
import type { DocumentLine, SaleDocumentData } from '../documentData';
import { buildHeading } from '../documentText';
import { LABELS } from '../labels';
import { listRowGroups } from '../lineText';
import { buildBox, buildCheckbox } from './graphics';
import { buildItemTable, listLineColumns, type TableColumn } from './itemTable';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import { buildTextBlock, renderSalePdf } from './salePdf';
import { buildText, TEXT_STYLES } from './text';

const BOX_GAP = 18;

function buildSignatureBoxes({
  company,
  firm,
  language,
}: SaleDocumentData): Block {
  const labels = LABELS[language];
  const parties = [
    { caption: labels.deliveredBy, headline: company.legalName, lines: [] },
    { caption: labels.receivedBy, headline: firm.name, lines: [] },
  ];
  const fields = [labels.fullName, labels.date, labels.signature].map(label =>
    buildText(`${label}:`, TEXT_STYLES.detail),
  );
  const box = buildBox(
    buildStack([...fields, buildSpacer(10)], 11),
    'white',
    COLORS.secondaryText,
  );
  const partyColumns = parties.map(party => ({ block: buildTextBlock(party) }));
  return buildStack(
    [
      buildRow(partyColumns, BOX_GAP),
      buildRow([{ block: box }, { block: box }], BOX_GAP),
    ],
    5,
  );
}

export function renderHandoverNotePdf(data: SaleDocumentData): Promise<Buffer> {
  const { lines, language } = data;
  const labels = LABELS[language];
  const unitCount = lines.reduce((sum, line) => sum + line.quantity, 0);
  const countsText = `${labels.lineCount}: ${lines.length}  ·  ${labels.unitCount}: ${unitCount}`;
  const columns: TableColumn<DocumentLine>[] = [
    ...listLineColumns(lines, labels),
    {
      header: labels.checked,
      width: 56,
      headerAlignment: 'right',
      buildCell: buildCheckbox,
    },
  ];
  return renderSalePdf(
    data,
    buildHeading(labels.handoverNote, data),
    [buildItemTable(columns, listRowGroups(lines, labels))],
    {
      summary: buildText(countsText, {
        ...TEXT_STYLES.headline,
        alignment: 'right',
      }),
      signatures: buildStack(
        [buildText(labels.handoverStatement), buildSignatureBoxes(data)],
        14,
      ),
    },
  );
}
