import { useTranslation } from 'react-i18next';

/** Returns a function that gives a text such as "3 lines · 7 pieces". */
export function useLineCounts(): (lines: { quantity: number }[]) => string {
  const { t } = useTranslation('signatures');
  return lines => {
    const unitCount = lines.reduce((sum, line) => sum + line.quantity, 0);
    return `${t('lineCount', { count: lines.length })} · ${t('unitCount', { count: unitCount })}`;
  };
}
