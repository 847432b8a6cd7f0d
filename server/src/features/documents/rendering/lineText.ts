import { groupSaleLines, hasNamedGroup, type SaleLine } from '@kulis/domain';

import { omitNulls } from './documentText';
import type { Labels } from './labels';

/** Returns the text below a line's name; empty when there is none. */
export function formatLineDetails(
  { isService, note = null }: Pick<SaleLine, 'isService' | 'note'>,
  labels: Labels,
): string {
  return omitNulls([isService ? labels.service : null, note]).join(' · ');
}

/** A sale without groups gives one group without a heading. */
export function listRowGroups<Line extends Pick<SaleLine, 'groupName'>>(
  lines: Line[],
  labels: Labels,
): { heading?: string; rows: Line[] }[] {
  const groups = groupSaleLines(lines);
  if (!hasNamedGroup(groups)) {
    return [{ rows: lines }];
  }
  return groups.map(group => ({
    heading: group.groupName ?? labels.otherGroup,
    rows: group.lines.map(({ line }) => line),
  }));
}
