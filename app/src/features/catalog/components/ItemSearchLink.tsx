import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

/** Continues a search of the sales in Items. */
export function ItemSearchLink({ search }: { search: string }): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  return (
    <ListSection>
      <ListRow
        leading={<IconTile name="view-grid-outline" tone="accent" />}
        title={t('searchLink', { search })}
        onPress={() => navigation.navigate('ItemList', { search })}
      />
    </ListSection>
  );
}
