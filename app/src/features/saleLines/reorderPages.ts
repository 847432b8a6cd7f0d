import { groupSaleLines, type LineGroup, type SaleLine } from '@kulis/domain';

/** Sortable.Grid mounts every row, so a long group is reordered a page at a time. */
const PAGE_SIZE = 100;

/** One line, or a whole group. */
export interface ReorderRow {
  id: string;
  title: string;
  photoKey: string | null;
  saleLineIds: string[];
}

interface ReorderPage {
  label: string;
  rows: ReorderRow[];
}

/** A line moves within its group, so each group has its own pages. A first page orders the groups themselves. */
export function listReorderPages(
  lines: SaleLine[],
  labels: { other: string; groups: string },
): ReorderPage[] {
  const groups = groupSaleLines(lines);
  const linePages = groups.flatMap(group =>
    listLinePages(
      group,
      groups.length > 1 ? (group.groupName ?? labels.other) : '',
    ),
  );
  const groupRows = groups.flatMap(({ groupName, lines: groupLines }) =>
    groupName
      ? createRow(
          groupName,
          groupLines.map(({ line }) => line),
        )
      : [],
  );
  return groupRows.length > 1
    ? [
        { label: labels.groups, rows: groupRows.slice(0, PAGE_SIZE) },
        ...linePages,
      ]
    : linePages;
}

function listLinePages(
  { lines }: LineGroup,
  groupLabel: string,
): ReorderPage[] {
  const pageCount = Math.ceil(lines.length / PAGE_SIZE);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const pageLines = lines.slice(
      pageIndex * PAGE_SIZE,
      (pageIndex + 1) * PAGE_SIZE,
    );
    const firstNumber = pageLines[0].lineNumber;
    const range = `${firstNumber}–${firstNumber + pageLines.length - 1}`;
    return {
      label: pageCount > 1 ? `${groupLabel} ${range}`.trim() : groupLabel,
      rows: pageLines.map(({ line }) => createRow(line.itemName, [line])),
    };
  });
}

function createRow(title: string, lines: SaleLine[]): ReorderRow {
  const [{ id, photoKey }] = lines;
  return { id, title, photoKey, saleLineIds: lines.map(line => line.id) };
}
