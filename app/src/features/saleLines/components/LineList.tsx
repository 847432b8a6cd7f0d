import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import { Button, EmptyState, GroupedList } from '@kulis/app/src/components';
import { useLineAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import type { LoadedSaleState } from '@kulis/app/src/features/sales/components/SaleLoader';

import type { LineActions } from '../hooks/useLineActions';
import { useLineGroups } from '../hooks/useLineGroups';
import { GroupedLineCount } from './GroupedLineCount';
import { LineNotices } from './LineNotices';
import { SaleLineRow } from './SaleLineRow';

interface LineListProps extends LoadedSaleState {
  actions: LineActions;
  /** Null outside selection mode. */
  selectedIds: Set<string> | null;
  onAddLine(): void;
}

export function LineList({
  sale,
  writes,
  query,
  actions,
  selectedIds,
  onAddLine,
}: LineListProps): ReactElement {
  const { t } = useTranslation(['saleLines', 'saleDetail']);
  const isEditable = canEditLines(sale.status);
  const groups = useLineGroups(sale.lines, writes);
  const getWarning = useLineAvailability(sale);
  return (
    <GroupedList
      groups={groups}
      // The server does not have an unnumbered sale, so there is nothing to refresh.
      query={sale.saleNumber ? query : undefined}
      header={<LineNotices sale={sale} />}
      footer={<GroupedLineCount lines={sale.lines} />}
      renderItem={({ line, lineNumber, syncState }) => (
        <SaleLineRow
          line={line}
          lineNumber={lineNumber}
          isSelected={lineNumber ? selectedIds?.has(line.id) : undefined}
          syncState={syncState}
          warning={getWarning(line)}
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
