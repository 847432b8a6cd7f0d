import type { Content, TableCell } from 'pdfmake/interfaces';

import {
  formatDate,
  type ReturnSummary,
  type ReturnSummaryLine,
  summarizeReturnCheck,
} from '@kulis/domain';

import { COLORS } from '../colors';
import type { ReturnReportData } from '../documentData';
import { buildHeading } from '../documentText';
import { LABELS, type Labels } from '../labels';
import { buildItemTable, buildPhotoCell, type TableColumn } from './itemTable';
import { renderSalePdf } from './salePdf';

const PHOTO_WIDTH = 76;
const PHOTO_HEIGHT = 68;

interface ReportRow extends ReturnSummaryLine {
  /** The number that the line has on the quote and the handover note. */
  lineNumber: number;
  beforePhotoPath: string | null;
  afterPhotoPath: string | null;
}

/** Lists each line that has damaged, missing or outstanding units once, in the order of the sale. */
function listReportRows(
  { lines, returnPhotoPaths }: ReturnReportData,
  { damaged, missing, outstanding }: ReturnSummary,
): ReportRow[] {
  const affectedLines = new Map(
    [...damaged.lines, ...missing.lines, ...outstanding.lines].map(line => [
      line.saleLine.id,
      line,
    ]),
  );
  return lines.flatMap((line, index) => {
    const affectedLine = affectedLines.get(line.id);
    if (!affectedLine) {
      return [];
    }
    return {
      ...affectedLine,
      lineNumber: index + 1,
      beforePhotoPath: line.photoPath,
      afterPhotoPath: returnPhotoPaths[line.id] ?? null,
    };
  });
}

function buildPhotoColumn(
  header: string,
  getPath: (row: ReportRow) => string | null,
): TableColumn<ReportRow> {
  return {
    header,
    width: PHOTO_WIDTH,
    alignment: 'center',
    buildCell: row => buildPhotoCell(getPath(row), [PHOTO_WIDTH, PHOTO_HEIGHT]),
  };
}

function buildCountColumn(
  header: string,
  getCount: (row: ReportRow) => number,
): TableColumn<ReportRow> {
  return {
    header,
    width: 35,
    alignment: 'right',
    buildCell: row =>
      getCount(row) > 0
        ? { text: String(getCount(row)), bold: true }
        : { text: '–', color: COLORS.secondaryText },
  };
}

function listColumns(labels: Labels): TableColumn<ReportRow>[] {
  return [
    {
      header: '#',
      width: 22,
      buildCell: row => ({
        text: String(row.lineNumber),
        color: COLORS.secondaryText,
      }),
    },
    buildPhotoColumn(labels.photoBefore, row => row.beforePhotoPath),
    buildPhotoColumn(labels.photoAfter, row => row.afterPhotoPath),
    {
      header: labels.item,
      buildCell: ({ saleLine, returnLine }) => ({
        stack: [
          saleLine.itemName,
          returnLine?.note
            ? { text: returnLine.note, style: 'detail', marginTop: 3 }
            : [],
        ],
      }),
    },
    {
      header: labels.sent,
      width: 22,
      alignment: 'right',
      buildCell: row => ({ text: String(row.saleLine.quantity) }),
    },
    buildCountColumn(labels.damaged, row => row.damagedQty),
    buildCountColumn(labels.missing, row => row.missingQty),
    buildCountColumn(labels.outstanding, row => row.outstandingQty),
  ];
}

function buildUnitCell(
  label: string,
  unitCount: number,
  isLoss = false,
): TableCell {
  return {
    stack: [
      { text: label, style: 'caption', marginBottom: 3 },
      {
        text: String(unitCount),
        fontSize: 16,
        bold: true,
        color: isLoss && unitCount > 0 ? COLORS.accent : COLORS.text,
      },
    ],
    fillColor: COLORS.surface,
    margin: [12, 8],
  };
}

function buildUnitTotals(
  { ok, damaged, missing, outstanding }: ReturnSummary,
  labels: Labels,
): Content {
  const sentCount =
    ok.unitCount +
    damaged.unitCount +
    missing.unitCount +
    outstanding.unitCount;
  const cells = [
    buildUnitCell(labels.unitCount, sentCount),
    buildUnitCell(labels.undamaged, ok.unitCount),
    buildUnitCell(labels.damaged, damaged.unitCount, true),
    buildUnitCell(labels.missing, missing.unitCount, true),
    buildUnitCell(labels.outstanding, outstanding.unitCount),
  ];
  return {
    table: { widths: cells.map(() => '*'), body: [cells] },
    layout: 'noBorders',
    marginBottom: 16,
  };
}

export function renderReturnReportPdf(data: ReturnReportData): Promise<Buffer> {
  const { lines, returnCheck, checkDate, language } = data;
  const labels = LABELS[language];
  const summary = summarizeReturnCheck(lines, returnCheck.lines);
  const rows = listReportRows(data, summary);
  const heading = buildHeading(labels.returnReport, data);
  heading.fields.push(
    { label: labels.checkDate, value: formatDate(checkDate, language) },
    { label: labels.checkedBy, value: returnCheck.checkedByName },
  );
  return renderSalePdf(data, {
    heading,
    body: [
      buildUnitTotals(summary, labels),
      rows.length > 0
        ? buildItemTable(listColumns(labels), rows)
        : { text: labels.allReturned, style: 'headline' },
    ],
    extraPhotoPaths: Object.values(data.returnPhotoPaths),
  });
}
