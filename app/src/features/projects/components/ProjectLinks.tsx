import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isOutstanding,
  isUninvoiced,
  type Language,
  type SaleState,
  sumMoney,
} from '@kulis/domain';
import {
  IconTile,
  ListRow,
  ListSection,
  Text,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useDocumentMenu } from '@kulis/app/src/features/documents/hooks/useDocumentMenu';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

interface ProjectLinksProps {
  sales: SaleState[];
  onShareReport(language?: Language): void;
}

/** What can be done for several deliveries at once. Each row shows only while it applies. */
export function ProjectLinks({
  sales,
  onShareReport,
}: ProjectLinksProps): ReactElement | null {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const showDocumentMenu = useDocumentMenu();
  const { isManager } = useCurrentUser();
  const openSale = sales.find(isOutstanding);
  const uninvoicedSales = isManager ? sales.filter(isUninvoiced).reverse() : [];
  if (!openSale && uninvoicedSales.length === 0) {
    return null;
  }
  return (
    <ListSection>
      {openSale && (
        <ListRow
          leading={<IconTile name="clipboard-check-outline" tone="teal" />}
          title={t('startReturn')}
          onPress={() =>
            navigation.navigate('ReturnCheck', {
              saleId: openSale.id,
              isProjectWide: true,
            })
          }
        />
      )}
      {openSale && (
        <ListRow
          leading={<IconTile name="file-pdf-box" tone="accent" />}
          title={t('shareReport')}
          onPress={() =>
            showDocumentMenu([
              {
                label: t('shareReport'),
                isExport: true,
                onPress: onShareReport,
              },
            ])
          }
        />
      )}
      {uninvoicedSales.length > 0 && <UninvoicedRow sales={uninvoicedSales} />}
    </ListSection>
  );
}

function UninvoicedRow({ sales }: { sales: SaleState[] }): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel(sales[0]);
  const [saleId, ...additionalSaleIds] = sales.map(sale => sale.id);
  return (
    <ListRow
      leading={<IconTile name="receipt-text-outline" tone="violet" />}
      title={t('uninvoiced')}
      value={formatMoney(
        sumMoney(sales.flatMap(sale => sale.approvedAmount ?? [])),
      )}
      onPress={() =>
        navigation.navigate('InvoiceForm', { saleId, additionalSaleIds })
      }
    >
      {/* As a subtitle, it would let the amount wrap the title after each word at 320 pt. */}
      <Text variant="detail" color="secondaryText" style={styles.saleCount}>
        {addVatLabel(t('common:saleCount', { count: sales.length }))}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  saleCount: { flexShrink: 1 },
});
