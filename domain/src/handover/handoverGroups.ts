import type { HandoverLine } from './signatures';

interface GroupLabels {
  addedItems: string;
  /** The heading of the lines without a group, when other lines have one. */
  otherGroup: string;
}

interface HandoverGroup<Line> {
  key: string;
  heading: string | undefined;
  lines: Line[];
}

/** Returns the groups of the signing screen and of the handover note. */
export function groupHandoverLines<Line extends HandoverLine>(
  lines: Line[],
  labels: GroupLabels,
): HandoverGroup<Line>[] {
  const groups = new Map<string, HandoverGroup<Line>>();
  for (const line of lines) {
    const key = `${line.addedSale?.id ?? ''}/${line.groupName ?? ''}`;
    const defaultHeading = groups.size > 0 ? labels.otherGroup : undefined;
    const group: HandoverGroup<Line> = groups.get(key) ?? {
      key,
      heading: formatHeading(line, labels) ?? defaultHeading,
      lines: [],
    };
    group.lines.push(line);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function formatHeading(
  { addedSale, groupName }: HandoverLine,
  { addedItems }: GroupLabels,
): string | null | undefined {
  if (!addedSale) {
    return groupName;
  }
  const saleName = addedSale.saleNumber
    ? `${addedItems} #${addedSale.saleNumber}`
    : addedItems;
  return groupName ? `${saleName} · ${groupName}` : saleName;
}
