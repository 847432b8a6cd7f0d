import { ScrollView } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import { ViewfinderHeader } from '@kulis/app/src/camera/ViewfinderControls';
import { EmptyState, QueryFallback } from '@kulis/app/src/components';
import { PhotoDraftNotice } from '@kulis/app/src/features/saleLines/components/PhotoDraftNotice';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { PhotoSale } from '../components/PhotoSale';

export function PhotoSaleScreen({
  route,
  navigation,
}: ScreenProps<'PhotoSale'>): ReactElement {
  const { t } = useTranslation('photoSale');
  const { sale, writes, query } = useSale(route.params.saleId);
  if (sale && canEditLines(sale.status)) {
    return <PhotoSale key={sale.id} sale={sale} writes={writes} />;
  }
  return (
    <>
      <ViewfinderHeader
        isOpaque
        title={t('title')}
        onClose={navigation.goBack}
      />
      <ScrollView>
        {sale ? <LockedSale sale={sale} /> : <QueryFallback query={query} />}
      </ScrollView>
    </>
  );
}

function LockedSale({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('errors');
  return (
    <>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('lines_locked')}
      />
      <PhotoDraftNotice sale={sale} />
    </>
  );
}
