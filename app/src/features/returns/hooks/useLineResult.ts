import { useTranslation } from 'react-i18next';

import {
  type ReturnLine,
  type SaleLine,
  summarizeReturnLine,
} from '@kulis/domain';

import { listLineGroups, type ReturnGroupName } from '../returnGroups';

interface LineResult {
  /** Such as "2 damaged · 1 missing · 7 OK". */
  resultText: string;
  /** The parts of resultText. */
  counts: string[];
  /** The first group in which the line has units; a line that never left has none. */
  groupName: ReturnGroupName;
}

export function useLineResult(
  saleLine: SaleLine,
  line: ReturnLine | null,
): LineResult {
  const { t } = useTranslation('returns');
  const summary = summarizeReturnLine(saleLine, line);
  const groupNames = listLineGroups(summary);
  const counts = groupNames.map(name =>
    t(`counts.${name}`, { count: summary[`${name}Qty`] }),
  );
  return {
    resultText: counts.join(' · '),
    counts,
    groupName: groupNames.at(0) ?? 'outstanding',
  };
}
