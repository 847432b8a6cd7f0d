import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import { Button, EmptyState, GroupedList } from '@kulis/app/src/components';
import type { LoadedSaleState } from '@kulis/app/src/features/sales/components/SaleLoader';
import { buildLineItems } from '@kulis/app/src/features/sales/pendingLines';

import type { LineActions } from '../hooks/useLineActions';
import { LineNotices } from './LineNotices';
import { SaleLineRow } from './SaleLineRow';

interface LineListProps extends LoadedSaleState {
  actions: LineActions;
  onAddLine(): void;
}

export function LineList({
  sale,
  writes,
  query,
  actions,
  onAddLine,
}: LineListProps): ReactElement {
  const { t } = useTranslation(['saleLines', 'saleDetail']);
  const isEditable = canEditLines(sale.status);
  const groups = useMemo(
    () => [
      {
        key: 'lines',
        title: t('saleDetail:lineCount', { count: sale.lines.length }),
        items: buildLineItems(sale.lines, writes),
      },
    ],
    [sale.lines, writes, t],
  );
  return (
    <GroupedList
      groups={groups}
      // The server does not have an unnumbered sale, so there is nothing to refresh.
      query={sale.saleNumber ? query : undefined}
      header={<LineNotices sale={sale} />}
      renderItem={({ line, syncState }) => (
        <SaleLineRow
          line={line}
          syncState={syncState}
          isEditable={isEditable}
          actions={isEditable ? actions : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon="camera-outline"
          title={t('saleDetail:noLines')}
          message={isEditable ? t('saleDetail:noLinesHint') : undefined}
        >
          {isEditable && (
            <Button
              variant="plain"
              label={t('addWithoutPhoto')}
              onPress={onAddLine}
            />
          )}
        </EmptyState>
      }
    />
  );
}
