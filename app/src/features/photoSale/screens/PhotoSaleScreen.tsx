import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import { ViewfinderHeader } from '@kulis/app/src/camera/ViewfinderControls';
import { Button, EmptyState, QueryFallback } from '@kulis/app/src/components';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { SPACING, VIEWFINDER_COLORS } from '@kulis/app/src/theme';

import { PhotoSale } from '../components/PhotoSale';
import { usePhotoDraftDiscard } from '../hooks/usePhotoDraftDiscard';
import { usePhotoDrafts } from '../photoDrafts';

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
      <View style={styles.header}>
        <ViewfinderHeader title={t('title')} onClose={navigation.goBack} />
      </View>
      <ScrollView>
        {sale ? <LockedSale sale={sale} /> : <QueryFallback query={query} />}
      </ScrollView>
    </>
  );
}

function LockedSale({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation(['photoSale', 'saleDetail', 'errors']);
  const photoDrafts = usePhotoDrafts(sale.id);
  const discardDrafts = usePhotoDraftDiscard();
  const count = photoDrafts.length;
  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t('errors:lines_locked')}
      message={
        count > 0 ? t('saleDetail:photoDrafts.count', { count }) : undefined
      }
    >
      {count > 0 && (
        <Button
          variant="plain"
          label={t('discardPhotos')}
          onPress={() => discardDrafts(photoDrafts)}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.sm,
    backgroundColor: VIEWFINDER_COLORS.background,
  },
});
