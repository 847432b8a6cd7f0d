import { useTranslation } from 'react-i18next';

import { sumQuantities } from '@kulis/domain';

/** Returns a function that gives a text such as "3 lines · 7 pieces". */
export function useLineCounts(): (lines: { quantity: number }[]) => string {
  const { t } = useTranslation();
  return lines => {
    const unitCount = sumQuantities(lines);
    return `${t('lineCount', { count: lines.length })} · ${t('unitCount', { count: unitCount })}`;
  };
}
