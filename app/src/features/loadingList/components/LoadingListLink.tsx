import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateAgreedShare, getUndispatchedQuantity } from '@kulis/domain';
import { IconTile, ListRow, Text } from '@kulis/app/src/components';
import { UndispatchedBadge } from '@kulis/app/src/features/sales/components/UndispatchedBadge';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

export function LoadingListLink({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('loadingList');
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const undispatchedUnits = sale.lines
    .filter(line => getUndispatchedQuantity(line) > 0)
    .map(line => ({ ...line, quantity: getUndispatchedQuantity(line) }));
  return (
    <ListRow
      leading={<IconTile name="dolly" tone="amber" />}
      title={t('title')}
      onPress={() => navigation.navigate('LoadingList', { saleId: sale.id })}
    >
      {undispatchedUnits.length > 0 && (
        <>
          <UndispatchedBadge unitCount={sale.undispatchedUnitCount} />
          <Text variant="detail" color="secondaryText" style={styles.value}>
            {t('undispatchedValue', {
              amount: formatMoney(
                calculateAgreedShare(sale, undispatchedUnits),
              ),
            })}
          </Text>
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
