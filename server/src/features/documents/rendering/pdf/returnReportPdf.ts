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
import { buildBox } from './graphics';
import {
  buildItemTable,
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

function buildItemCell(row: ReportRow): Block {
  const name = buildText(row.itemName);
  return hasLongNote(row) ? name : buildStack([name, buildNote(row)], 2);
}

function buildRowFooter(row: ReportRow): Block {
  return hasLongNote(row) ? buildNote(row) : buildSpacer(0);
}

function listColumns({
  returnPhotoPaths,
  language,
}: ReturnReportData): TableColumn<ReportRow>[] {
  const labels = LABELS[language];
  return [
    LINE_NUMBER_COLUMN,
    buildPhotoColumn(labels.photoBefore, PHOTO_SIZE, row => row.photoPath),
    buildPhotoColumn(
      labels.photoAfter,
      PHOTO_SIZE,
      row => returnPhotoPaths[row.id] ?? null,
    ),
    { header: labels.item, buildCell: buildItemCell },
    buildNumberColumn(labels.sent, 22, row => String(row.quantity)),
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

export function renderReturnReportPdf(data: ReturnReportData): Promise<Buffer> {
  const { lines, returnCheck, checkDate, language } = data;
  const labels = LABELS[language];
  const summary = summarizeReturnCheck(lines, returnCheck.lines);
  const rows = listReportRows(lines, summary);
  const heading = buildHeading(labels.returnReport, data);
  heading.fields.push(
    { label: labels.checkDate, value: formatDate(checkDate, language) },
    { label: labels.checkedBy, value: returnCheck.checkedByName },
  );
  return renderSalePdf(data, heading, [
    { blocks: [buildUnitTotals(summary, labels), buildSpacer(16)] },
    rows.length > 0
      ? buildItemTable(listColumns(data), [{ rows }], buildRowFooter)
      : { blocks: [buildText(labels.allReturned, TEXT_STYLES.headline)] },
  ]);
}
