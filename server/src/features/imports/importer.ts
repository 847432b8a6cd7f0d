import type { Pool, PoolClient } from 'pg';
import type { z } from 'zod';

import {
  collectFieldErrors,
  FIELD_ERROR_DESCRIPTIONS,
  foldName,
} from '@kulis/domain';

import { runTransaction } from '../../db/transaction';
import type { TableFormat } from './headings';
import {
  formatErrors,
  formatReport,
  quoteText,
  type RowResult,
} from './report';
import {
  readSheetTable,
  type RowLocation,
  type SheetTable,
  type TableCell,
  type TableRow,
} from './sheetTable';
import { readWorkbookFile } from './workbookFile';

/** The rows are saved in one transaction, for which the phones' writes may have to wait. */
const MAX_ROW_COUNT = 50_000;

/** The filled cells of a row. */
export type CellValues<Field extends string> = Partial<
  Record<Field, string | number>
>;

/** What is particular to one kind of record. */
export interface Importer<
  Field extends string,
  Input,
> extends TableFormat<Field> {
  /** Returns the input of schema. Throws a CellError for a value that it cannot convert. */
  convertCells(
    values: CellValues<Field>,
    addWarning: (warning: string) => void,
  ): unknown;
  schema: z.ZodType<Input>;
  /** Returns one result per input, in order. A second call with the same inputs must change nothing. */
  saveRecords(client: PoolClient, inputs: Input[]): Promise<RowResult[]>;
}

/** Its message continues a sentence that starts with the heading and value of the field's cell. */
export class CellError extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

interface ParsedRow<Input> extends RowLocation {
  input: Input;
  warnings: string[];
}

interface ParsedFile<Input> {
  tables: SheetTable<string>[];
  rows: ParsedRow<Input>[];
}

/** Rejects, naming each invalid row, unless the whole file can be imported. Needs no database. */
export async function parseImportFile<Field extends string, Input>(
  importer: Importer<Field, Input>,
  filePath: string,
  sheetName?: string,
): Promise<ParsedFile<Input>> {
  const tables = await readTables(importer, filePath, sheetName);
  const tableRows = tables
    .flatMap(table => table.rows)
    .filter(row => row.footerText === null);
  if (tableRows.length === 0 || tableRows.length > MAX_ROW_COUNT) {
    throw new Error(
      `${filePath} has ${tableRows.length} rows below its headings. An import takes 1 to ${MAX_ROW_COUNT} rows.`,
    );
  }
  const rows: ParsedRow<Input>[] = [];
  const errors = [];
  for (const row of tableRows) {
    try {
      rows.push(parseRow(importer, row));
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      errors.push({
        ...row,
        message: `${describeCell(row, error.field)} ${error.message}`,
      });
    }
  }
  if (errors.length > 0) {
    throw new Error(formatErrors(errors));
  }
  return { tables, rows };
}

/** Saves every row or none, and returns the report. A dry run does the same work and rolls it back. */
export async function saveImportFile<Field extends string, Input>(
  pool: Pool,
  importer: Importer<Field, Input>,
  { tables, rows }: ParsedFile<Input>,
  isDryRun = false,
): Promise<string> {
  const results = await runTransaction(pool, async client => {
    await client.query('SAVEPOINT before_import');
    const savedResults = await importer.saveRecords(
      client,
      rows.map(row => row.input),
    );
    if (isDryRun) {
      await client.query('ROLLBACK TO SAVEPOINT before_import');
    }
    return savedResults;
  });
  const recordResults = rows.map((row, index) => ({
    ...row,
    ...results[index],
    warnings: [...row.warnings, ...results[index].warnings],
  }));
  const footerResults = tables
    .flatMap(table => table.rows)
    .flatMap(row =>
      row.footerText === null
        ? []
        : {
            ...row,
            outcome: 'skipped' as const,
            subject: row.footerText,
            warnings: [],
          },
    );
  return formatReport(tables, [...recordResults, ...footerResults], isDryRun);
}

async function readTables<Field extends string>(
  format: TableFormat<Field>,
  filePath: string,
  sheetName: string | undefined,
): Promise<SheetTable<Field>[]> {
  const sheets = await readWorkbookFile(filePath);
  const tables = sheets
    .filter(
      ({ sheet }) =>
        sheetName === undefined || foldName(sheet) === foldName(sheetName),
    )
    .map(sheet => readSheetTable(sheet, format));
  if (tables.length === 0) {
    const sheetNames = sheets.map(({ sheet }) => quoteText(sheet));
    throw new Error(
      `${filePath} has no sheet "${sheetName}". Its sheets are ${sheetNames.join(', ')}.`,
    );
  }
  if (tables.every(table => table.columns.length === 0)) {
    throw new Error(
      `${filePath} has no name column. Put one of these headings above the names: ${format.headings[format.nameField].join(', ')}.`,
    );
  }
  return tables;
}

function parseRow<Field extends string, Input>(
  importer: Importer<Field, Input>,
  { sheetName, rowNumber, cells }: TableRow<Field>,
): ParsedRow<Input> {
  const values: CellValues<Field> = {};
  for (const [field, { value }] of Object.entries(cells) as [
    Field,
    TableCell,
  ][]) {
    if (typeof value !== 'string' && typeof value !== 'number') {
      throw new CellError(
        field,
        'holds a date or TRUE/FALSE; format the cell as text and type it again',
      );
    }
    values[field] = value;
  }
  const warnings: string[] = [];
  const result = importer.schema.safeParse(
    importer.convertCells(values, warning => warnings.push(warning)),
  );
  if (!result.success) {
    const [[field, errorCode]] = Object.entries(
      collectFieldErrors(result.error),
    );
    throw new CellError(field, FIELD_ERROR_DESCRIPTIONS[errorCode]);
  }
  return { sheetName, rowNumber, input: result.data, warnings };
}

function describeCell({ cells }: TableRow<string>, field: string): string {
  const cell = cells[field];
  if (!cell) {
    return field;
  }
  return typeof cell.value === 'object'
    ? cell.heading
    : `${cell.heading} ${quoteText(String(cell.value))}`;
}
