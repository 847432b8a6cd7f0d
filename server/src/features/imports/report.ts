import { normalizeName } from '@kulis/domain';

import type { RowLocation, SheetTable } from './sheetTable';

const OUTCOMES = [
  'created',
  'updated',
  'unchanged',
  'repeated',
  'skipped',
] as const;
const MAX_QUOTED_LENGTH = 120;
const MAX_LISTED_ERROR_COUNT = 100;

export interface RowResult {
  outcome: (typeof OUTCOMES)[number];
  /** The name of the record that the row went to. */
  subject: string;
  /** What the operator should check. */
  warnings: string[];
}

export function quoteText(text: string): string {
  const line = normalizeName(text);
  return line.length > MAX_QUOTED_LENGTH
    ? `"${line.slice(0, MAX_QUOTED_LENGTH)}…"`
    : `"${line}"`;
}

function describeSheet({
  sheetName,
  columns,
  ignoredHeadings,
}: SheetTable<string>): string {
  if (columns.length === 0) {
    return `Sheet ${quoteText(sheetName)}: skipped, because it has no name column`;
  }
  const fields = columns.map(
    ({ heading, field }) => `${quoteText(heading)} as ${field}`,
  );
  const ignoredText =
    ignoredHeadings.length > 0
      ? `; ignored ${ignoredHeadings.map(quoteText).join(', ')}`
      : '';
  return `Sheet ${quoteText(sheetName)}: read ${fields.join(', ')}${ignoredText}`;
}

function describeRow({
  rowNumber,
  outcome,
  subject,
  warnings,
}: RowLocation & RowResult): string[] {
  return [
    `Row ${rowNumber}: ${outcome} ${quoteText(subject)}`,
    ...warnings.map(warning => `Row ${rowNumber}: warning: ${warning}`),
  ];
}

export function formatReport(
  tables: SheetTable<string>[],
  results: (RowLocation & RowResult)[],
  isDryRun: boolean,
): string {
  const sheetLines = tables.flatMap(table => [
    describeSheet(table),
    ...results
      .filter(({ sheetName }) => sheetName === table.sheetName)
      .sort((left, right) => left.rowNumber - right.rowNumber)
      .flatMap(describeRow),
  ]);
  const counts = OUTCOMES.map(
    outcome =>
      `${results.filter(result => result.outcome === outcome).length} ${outcome}`,
  );
  const warnedCount = results.filter(
    ({ warnings }) => warnings.length > 0,
  ).length;
  return [
    ...sheetLines,
    `Rows: ${counts.join(', ')}; ${warnedCount} with a warning.`,
    ...(isDryRun ? ['Dry run: nothing was changed.'] : []),
  ].join('\n');
}

export function formatErrors(
  errors: (RowLocation & { message: string })[],
): string {
  const unlistedCount = errors.length - MAX_LISTED_ERROR_COUNT;
  return [
    ...errors
      .slice(0, MAX_LISTED_ERROR_COUNT)
      .map(
        ({ sheetName, rowNumber, message }) =>
          `Sheet ${quoteText(sheetName)}, row ${rowNumber}: ${message}`,
      ),
    ...(unlistedCount > 0 ? [`… and ${unlistedCount} more.`] : []),
    'Nothing was changed. Correct or delete these rows, and run the command again.',
  ].join('\n');
}
