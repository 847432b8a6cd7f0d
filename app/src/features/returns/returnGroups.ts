import type { ReturnSummary, ReturnSummaryLine } from '@kulis/domain';
import type { IconName } from '@kulis/app/src/components';
import type { Tone } from '@kulis/app/src/theme';

export type ReturnGroupName = keyof ReturnSummary;

/** What needs attention comes first, because most lines of a return are ok. */
export const RETURN_GROUP_NAMES: ReturnGroupName[] = [
  'damaged',
  'missing',
  'outstanding',
  'ok',
];

export const RETURN_GROUP_STYLES: Record<
  ReturnGroupName,
  { tone: Tone; icon: IconName; outlineIcon: IconName }
> = {
  damaged: {
    tone: 'amber',
    icon: 'alert-circle',
    outlineIcon: 'alert-circle-outline',
  },
  missing: {
    tone: 'red',
    icon: 'close-circle',
    outlineIcon: 'close-circle-outline',
  },
  outstanding: { tone: 'neutral', icon: 'truck', outlineIcon: 'truck-outline' },
  ok: {
    tone: 'green',
    icon: 'check-circle',
    outlineIcon: 'check-circle-outline',
  },
};

/** Returns the groups in which the line has units; never none. */
export function listLineGroups(line: ReturnSummaryLine): ReturnGroupName[] {
  return RETURN_GROUP_NAMES.filter(groupName => line[`${groupName}Qty`] > 0);
}

export interface ReturnListItem extends ReturnSummaryLine {
  id: string;
  /** The line's units in the group that lists it. */
  unitCount: number;
}

/** A line in several groups shows its note and return photo in the first only. */
export function listGroupItems(
  summary: ReturnSummary,
  groupName: ReturnGroupName,
): ReturnListItem[] {
  return summary[groupName].lines.map(line => ({
    ...line,
    id: line.saleLine.id,
    returnLine: listLineGroups(line)[0] === groupName ? line.returnLine : null,
    unitCount: line[`${groupName}Qty`],
  }));
}
