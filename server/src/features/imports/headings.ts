import type { Row } from 'read-excel-file/node';

import { normalizeName, splitSearchTerms } from '@kulis/domain';

/** A title or a letterhead can take this many filled rows above the headings. */
const MAX_TITLE_ROW_COUNT = 30;

export interface TableFormat<Field extends string> {
  /** The accepted headings of each field, the preferred one first. Case, diacritics and punctuation are ignored. */
  headings: Record<Field, string[]>;
  /** A sheet without this column holds no table. */
  nameField: Field;
  /** A formula that refers to an empty cell gives 0. Set this when no field can be 0. */
  isZeroBlank?: boolean;
}

export interface Column<Field extends string> {
  field: Field;
  index: number;
  heading: string;
  /** The index of the heading among those of its field. */
  rank: number;
}

export function splitHeadings(text: string): string[] {
  return text.split(',').map(heading => heading.trim());
}

function foldHeading(heading: string): string {
  return splitSearchTerms(heading).join('');
}

/** "Telefon 2 (iş)" and "Telefon / Phone" fall back to "Telefon". */
function listHeadingKeys(heading: string): string[] {
  const keys = [heading, ...heading.split(/[/(\n]/)].map(foldHeading);
  return [...keys, ...keys.map(key => key.replace(/\d$/, ''))];
}

/** Recognises the heading rows of one table format. */
export class HeadingMatcher<Field extends string> {
  private readonly nameField: Field;
  private readonly fieldsByKey = new Map<
    string,
    { field: Field; rank: number }
  >();

  constructor({ headings, nameField }: TableFormat<Field>) {
    this.nameField = nameField;
    for (const field of Object.keys(headings) as Field[]) {
      headings[field].forEach((heading, rank) =>
        this.fieldsByKey.set(foldHeading(heading), { field, rank }),
      );
    }
  }

  /** Returns the columns by preference, or none when row lacks the name's heading. */
  findColumns(row: Row): Column<Field>[] {
    const columns = row
      .flatMap((cell, index) => this.findColumn(cell, index) ?? [])
      .sort((left, right) => left.rank - right.rank);
    // Beside a better name column, "Ünvan" or "Name" is about the contact person.
    const nameColumn = columns.find(({ field }) => field === this.nameField);
    const otherColumns = columns.filter(
      ({ field }) => field !== this.nameField,
    );
    return nameColumn ? [nameColumn, ...otherColumns] : [];
  }

  /** Returns the index of the first row with the most headings, because a title can be a heading too; -1 without one. */
  findHeadingRowIndex(rows: Row[]): number {
    const topRows = rows
      .filter(row => row.some(cell => cell !== null))
      .slice(0, MAX_TITLE_ROW_COUNT + 1);
    const columnCounts = topRows.map(row => this.findColumns(row).length);
    return rows.indexOf(
      topRows[columnCounts.indexOf(Math.max(1, ...columnCounts))],
    );
  }

  findColumn(cell: Row[number], index: number): Column<Field> | undefined {
    if (typeof cell !== 'string') {
      return undefined;
    }
    const [match] = listHeadingKeys(cell).flatMap(
      key => this.fieldsByKey.get(key) ?? [],
    );
    return match && { ...match, index, heading: normalizeName(cell) };
  }
}
