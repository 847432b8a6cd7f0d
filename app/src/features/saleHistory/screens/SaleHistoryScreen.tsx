import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleEvent } from '@kulis/domain';
import { GroupedList, Notice, ScreenLayout } from '@kulis/app/src/components';
import { useBusinessTimeZone } from '@kulis/app/src/hooks/useToday';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { SaleEventRow } from '../components/SaleEventRow';
import { useSaleLog } from '../hooks/useSaleLog';

export function SaleHistoryScreen({
  route,
}: ScreenProps<'SaleHistory'>): ReactElement {
  const { t } = useTranslation('saleHistory');
  const timeZone = useBusinessTimeZone();
  const { items, query, hasUnsentWrites } = useSaleLog<SaleEvent>(
    route.params.saleId,
    'history',
  );
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  return (
    <ScreenLayout title={t('title')}>
      <GroupedList
        groups={[{ key: 'events', items }]}
        query={query}
        header={
          hasUnsentWrites && (
            <Notice
              tone="neutral"
              icon="cloud-upload-outline"
              message={t('unsentWrites')}
            />
          )
        }
        renderItem={event => (
          <SaleEventRow
            event={event}
            timeZone={timeZone}
            isExpanded={expandedIds.includes(event.id)}
            onExpand={() => setExpandedIds([...expandedIds, event.id])}
          />
        )}
      />
    </ScreenLayout>
  );
}
