import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutstanding, type Language, type SaleState } from '@kulis/domain';
import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { useDocumentMenu } from '@kulis/app/src/features/documents/hooks/useDocumentMenu';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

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

  const openSale = sales.find(isOutstanding);

  if (!openSale) {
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
    </ListSection>
  );
}
