import { unzipSync } from 'fflate';
import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeExcelFile, {
  type Feature,
  type FileContent,
  type Row,
  type SheetOptions,
} from 'write-excel-file/node';
import { insertElementMarkupAccordingToOrderOfSiblings } from 'write-excel-file/utility';

import type { Language } from '@kulis/domain';

import { LABELS } from '../labels';
import { createImageFeature, getImageFiles } from './imageFeature';
import type { SheetImage } from './images';
import { DEFAULT_FONT } from './textFit';
import { writeZipArchive } from './zipArchive';

const SHEET_FILE = 'xl/worksheets/sheet{id}.xml';
const A4_PAPER_SIZE = 9;
const LAST_COLUMN_INDEX = 16_383;

export interface Worksheet extends Pick<
  SheetOptions<FileContent>,
  'autoFilter' | 'stickyRowsCount'
> {
  name: string;
  rows: Row[];
  images?: SheetImage[];
  /** In characters. */
  columnWidths: number[];
  /** The 1-based row that is repeated on every printed page. */
  headerRowNumber: number;
  /** The 1-based rows that start a new printed page. */
  pageStartRowNumbers?: number[];
  pageOrientation: 'portrait' | 'landscape';
}

function buildRowBreaks(pageStartRowNumbers: number[]): string {
  const breaks = pageStartRowNumbers.map(
    rowNumber =>
      `<brk id="${rowNumber - 1}" max="${LAST_COLUMN_INDEX}" man="1"/>`,
  );
  return `<rowBreaks count="${breaks.length}" manualBreakCount="${breaks.length}">${breaks.join('')}</rowBreaks>`;
}

function insertPageSetup(sheetXml: string, sheet: Worksheet): string {
  const elements = [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    '<pageMargins left="0.6" right="0.6" top="0.6" bottom="0.8" header="0.3" footer="0.4"/>',
    `<pageSetup paperSize="${A4_PAPER_SIZE}" orientation="${sheet.pageOrientation}" fitToWidth="1" fitToHeight="0"/>`,
  ];
  if (sheet.pageStartRowNumbers?.length) {
    elements.push(buildRowBreaks(sheet.pageStartRowNumbers));
  }
  return elements.reduce(
    (xml, element) =>
      insertElementMarkupAccordingToOrderOfSiblings(
        xml,
        SHEET_FILE,
        'worksheet',
        element,
      ),
    sheetXml,
  );
}

function buildPrintTitle(
  { name, headerRowNumber }: Worksheet,
  sheetIndex: number,
): string {
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${sheetIndex}">'${name}'!$${headerRowNumber}:$${headerRowNumber}</definedName>`;
}

/** write-excel-file has no option for fit-to-width or repeated rows; a feature is its extension point. */
function createPrintSetupFeature(
  sheets: Worksheet[],
): Feature<FileContent | string> {
  return {
    files: {
      transform: {
        [SHEET_FILE]: {
          transform: (xml, _options, { sheetIndex }) =>
            insertPageSetup(xml, sheets[sheetIndex]),
        },
        'xl/workbook.xml': {
          transformElementContent: (tagName, content) =>
            tagName === 'definedNames'
              ? (content ?? '') + sheets.map(buildPrintTitle).join('')
              : content,
        },
      },
    },
  };
}

/** footerText is parsed for "&" codes, so it must not hold users' text. */
export async function writeXlsx(
  sheets: Worksheet[],
  footerText: string,
  language: Language,
): Promise<Uint8Array> {
  const imagesBySheet = sheets.map(sheet => sheet.images ?? []);
  const archive = await writeExcelFile(
    sheets.map(sheet => ({
      sheet: sheet.name,
      data: sheet.rows,
      columns: sheet.columnWidths.map(width => ({ width })),
      autoFilter: sheet.autoFilter,
      stickyRowsCount: sheet.stickyRowsCount,
      showGridLines: false,
      printedPageFooter: {
        left: footerText,
        right: `${LABELS[language].page} &P / &N`,
      },
    })),
    {
      ...DEFAULT_FONT,
      features: [
        printedPageHeaderFooter,
        createPrintSetupFeature(sheets),
        createImageFeature(imagesBySheet),
      ],
    },
  ).toBuffer();
  return writeZipArchive([
    ...Object.entries(unzipSync(archive)),
    ...getImageFiles(imagesBySheet),
  ]);
}
