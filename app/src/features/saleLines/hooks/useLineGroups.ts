import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateGroupSubtotal,
  formatMoney,
  groupSaleLines,
  hasNamedGroup,
  type SaleLine,
} from '@kulis/domain';
import type { ItemGroup } from '@kulis/app/src/components';
import {
  buildLineItems,
  type LineItem,
} from '@kulis/app/src/features/sales/pendingLines';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { countUnits } from '../lineRules';

interface NumberedLineItem extends LineItem {
  /** Undefined for a line whose creation failed. */
  lineNumber?: number;
}

/** Returns the sections of Sale detail and Edit lines. */
export function useLineGroups(
  lines: SaleLine[],
  writes: PendingWrite[],
): ItemGroup<NumberedLineItem>[] {
  const { t } = useTranslation(['saleLines', 'common']);
  const language = useLanguage();
  return useMemo(() => {
    const items = buildLineItems(lines, writes);
    const syncStates = new Map(items.map(item => [item.id, item.syncState]));
    const groups = groupSaleLines(lines);
    const isGrouped = hasNamedGroup(groups);
    const sections = groups.map(group => {
      const unitCount = countUnits(group.lines.map(({ line }) => line));
      return {
        key: `group/${group.groupName ?? ''}`,
        title: isGrouped
          ? (group.groupName ?? t('groups.other'))
          : t('common:lineCount', { count: lines.length }),
        detail: [
          unitCount > 0 && t('common:unitCount', { count: unitCount }),
          isGrouped && formatMoney(calculateGroupSubtotal(group), language),
        ]
          .filter(Boolean)
          .join(' · '),
        items: group.lines.map(({ line, lineNumber }) => ({
          id: line.id,
          line,
          lineNumber,
          syncState: syncStates.get(line.id) ?? 'synced',
        })),
      };
    });
    return [...sections, { key: 'failed', items: items.slice(lines.length) }];
  }, [lines, writes, t, language]);
}
