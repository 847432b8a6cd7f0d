import { useTranslation } from 'react-i18next';

import type { ReturnSummary } from '@kulis/domain';

import type { ReturnGroupName } from '../returnGroups';

/** Returns a function that counts a group's lines, and its units where they differ: "3 missing (13 pieces)". */
export function useGroupLabel(): (
  summary: ReturnSummary,
  groupName: ReturnGroupName,
) => string {
  const { t } = useTranslation(['returns', 'common']);
  return (summary, groupName) => {
    const { lineCount, unitCount } = summary[groupName];
    const label = t(`counts.${groupName}`, { count: lineCount });
    return unitCount === lineCount
      ? label
      : `${label} (${t('common:unitCount', { count: unitCount })})`;
  };
}
