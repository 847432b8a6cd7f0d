import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { GroupedList, PhotoRow } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { createItemSearchQuery } from '../queries';
import { SearchFallback } from './SearchFallback';

export function ItemMatches({ photoKey }: { photoKey: string }): ReactElement {
  const { t } = useTranslation('photoSearch');
  const navigation = useAppNavigation();
  const query = useScreenQuery(
    createItemSearchQuery(useUserServices(), photoKey),
  );
  // A suggestion without an itemId is a classifier label or a service.
  const items = (query.data?.suggestions ?? []).flatMap(suggestion =>
    suggestion.itemId ? { ...suggestion, id: suggestion.itemId } : [],
  );

  function openItem(itemId: string, itemName: string): void {
    navigation.popTo('Tabs', {
      screen: 'SalesTab',
      params: {
        screen: 'ItemDetail',
        params: { itemId, itemName },
        initial: false,
      },
    });
  }

  return (
    <GroupedList
      groups={[
        {
          key: 'bestMatch',
          title: t('matchKind.bestMatch'),
          items: items.filter(item => item.isLikelyMatch),
        },
        {
          key: 'lookAlike',
          title: t('matchKind.lookAlike'),
          detail: t('uncertainMatch'),
          items: items.filter(item => !item.isLikelyMatch),
        },
      ]}
      renderItem={({ id, itemName, examplePhotoKey }) => (
        <PhotoRow
          isEmphasized
          photoKey={examplePhotoKey}
          title={itemName}
          onPress={() => openItem(id, itemName)}
        />
      )}
      emptyState={
        <SearchFallback
          photoKey={photoKey}
          query={query}
          title={t('noItemTitle')}
          message={t('noItemMessage')}
        />
      }
    />
  );
}
