import {
  formatDate,
  type ReturnSummary,
  type ReturnSummaryLine,
  summarizeReturnCheck,
} from '@kulis/domain';

import { COLORS } from '../colors';
import type { DocumentLine, ReturnReportData } from '../documentData';
import { buildHeading } from '../documentText';
import { LABELS, type Labels } from '../labels';
import { listRowGroups } from '../lineText';
import { buildDamagePhotoSection, type DamagePhoto } from './damagePhotos';
import { buildBox } from './graphics';
import {
  buildItemTable,
  buildLineDescription,
  buildNumberColumn,
  buildPhotoColumn,
  LINE_NUMBER_COLUMN,
  type TableColumn,
} from './itemTable';
import {
  type Block,
  buildRow,
  buildSpacer,
  buildStack,
  type Column,
} from './layout';
import { renderSalePdf } from './salePdf';
import { buildSignatureBoxes } from './signatureBoxes';
import { buildText, TEXT_STYLES } from './text';

const PHOTO_SIZE = { width: 76, height: 68 };
const COUNT_COLUMN_WIDTH = 36;
/** About what fits beside the photos. */
const MAX_CELL_NOTE_LENGTH = 120;

type ReportRow = DocumentLine & ReturnSummaryLine;

/** Lists each line that has damaged, missing or outstanding units once, in the order of the sale. */
function listReportRows(
  lines: DocumentLine[],
  { damaged, missing, outstanding }: ReturnSummary,
): ReportRow[] {
  const affectedLines = new Map(
    [...damaged.lines, ...missing.lines, ...outstanding.lines].map(line => [
      line.saleLine.id,
      line,
    ]),
  );
  return lines.flatMap(line => {
    const affectedLine = affectedLines.get(line.id);
    return affectedLine ? [{ ...line, ...affectedLine }] : [];
  });
}

function buildCountColumn(
  header: string,
  getCount: (row: ReportRow) => number,
): TableColumn<ReportRow> {
  return buildNumberColumn(
    header,
    COUNT_COLUMN_WIDTH,
    row => String(getCount(row) || '–'),
    'bold',
  );
}

function hasLongNote({ returnLine }: ReportRow): boolean {
  return (returnLine?.note?.length ?? 0) > MAX_CELL_NOTE_LENGTH;
}

function buildNote({ returnLine }: ReportRow): Block {
  return buildText(returnLine?.note ?? null, TEXT_STYLES.detail);
}

function buildItemCell(row: ReportRow, labels: Labels): Block {
  const name = buildLineDescription(row, labels);
  return hasLongNote(row) ? name : buildStack([name, buildNote(row)], 2);
}

function buildRowFooter(row: ReportRow): Block {
  return hasLongNote(row) ? buildNote(row) : buildSpacer(0);
}

function listColumns({
  returnPhotos,
  language,
}: ReturnReportData): TableColumn<ReportRow>[] {
  const labels = LABELS[language];
  return [
    LINE_NUMBER_COLUMN,
    buildPhotoColumn(labels.photoBefore, PHOTO_SIZE, row => row.photoPath),
    buildPhotoColumn(
      labels.photoAfter,
      PHOTO_SIZE,
      row => returnPhotos[row.id]?.at(0)?.thumbnailPath ?? null,
    ),
    { header: labels.item, buildCell: row => buildItemCell(row, labels) },
    buildNumberColumn(labels.sent, COUNT_COLUMN_WIDTH, row =>
      String(row.saleLine.quantity),
    ),
    buildCountColumn(labels.damaged, row => row.damagedQty),
    buildCountColumn(labels.missing, row => row.missingQty),
    buildCountColumn(labels.outstanding, row => row.outstandingQty),
  ];
}

function buildUnitTotal(
  label: string,
  unitCount: number,
  isLoss = false,
): Column {
  const color = isLoss && unitCount > 0 ? COLORS.accent : COLORS.text;
  return {
    block: buildStack(
      [
        buildText(label, TEXT_STYLES.caption),
        buildText(String(unitCount), { ...TEXT_STYLES.total, color }),
      ],
      2,
    ),
  };
}

function buildUnitTotals(
  { ok, damaged, missing, outstanding }: ReturnSummary,
  labels: Labels,
): Block {
  const sentCount =
    ok.unitCount +
    damaged.unitCount +
    missing.unitCount +
    outstanding.unitCount;
  const columns = [
    buildUnitTotal(labels.unitCount, sentCount),
    buildUnitTotal(labels.undamaged, ok.unitCount),
    buildUnitTotal(labels.damaged, damaged.unitCount, true),
    buildUnitTotal(labels.missing, missing.unitCount, true),
    buildUnitTotal(labels.outstanding, outstanding.unitCount),
  ];
  return buildBox(buildRow(columns), COLORS.surface);
}

function listDamagePhotos(
  rows: ReportRow[],
  { returnPhotos }: ReturnReportData,
): DamagePhoto[] {
  return rows
    .filter(row => row.damagedQty > 0)
    .flatMap(({ id, lineNumber, itemName }) =>
      (returnPhotos[id] ?? []).map(paths => ({
        ...paths,
        caption: `${lineNumber}. ${itemName}`,
      })),
    );
}

function buildSignatures({ company, firm, language }: ReturnReportData): Block {
  const labels = LABELS[language];
  const parties = [
    { caption: labels.returnedBy, companyName: firm.name },
    { caption: labels.receivedBy, companyName: company.legalName },
  ];
  return buildStack(
    [buildText(labels.returnStatement), buildSignatureBoxes(parties, labels)],
    14,
  );
}

export async function renderReturnReportPdf(
  data: ReturnReportData,
): Promise<Uint8Array> {
  const { lines, returnCheck, checkDate, language } = data;
  const labels = LABELS[language];
  const summary = summarizeReturnCheck(lines, returnCheck.lines);
  const rows = listReportRows(lines, summary);
  const heading = buildHeading(labels.returnReport, data);
  heading.fields.push(
    { label: labels.checkDate, value: formatDate(checkDate, language) },
    { label: labels.checkedBy, value: returnCheck.checkedByName },
  );
  const exclusions = data.addedSaleNumbers.map(saleNumber =>
    buildText(labels.formatExcludedSale(saleNumber)),
  );
  const totals = buildStack(
    [buildUnitTotals(summary, labels), ...exclusions],
    6,
  );
  const sections = [
    { blocks: [totals, buildSpacer(16)] },
    rows.length > 0
      ? buildItemTable(
          listColumns(data),
          listRowGroups(rows, labels),
          buildRowFooter,
        )
      : { blocks: [buildText(labels.allReturned, TEXT_STYLES.headline)] },
  ];
  const damagePhotos = listDamagePhotos(rows, data);
  if (damagePhotos.length > 0) {
    sections.push(
      await buildDamagePhotoSection(labels.damagePhotos, damagePhotos),
    );
  }
  return renderSalePdf(data, heading, sections, {
    signatures: buildSignatures(data),
  });
}
