import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBusinessDate } from '@kulis/domain';
import {
  Badge,
  Chip,
  ChipRow,
  IconButton,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { getOptionPrice } from '@kulis/app/src/features/suggestions/knownItems';
import { useBusinessTimeZone } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { ItemGrid } from '../components/ItemGrid';
import { ItemTile } from '../components/ItemTile';
import { useItemList } from '../hooks/useItemList';

const STAFF_VIEWS = ['recent', 'name'] as const;
const MANAGER_VIEWS = [
  ...STAFF_VIEWS,
  'earnings',
  'unused',
  'retired',
] as const;

export function ItemListScreen({
  navigation,
  route,
}: ScreenProps<'ItemList'>): ReactElement {
  const { t } = useTranslation(['catalog', 'items', 'sales', 'saleLines']);
  const { formatMoney, formatDate } = useFormatters();
  const timeZone = useBusinessTimeZone();
  const views = useCurrentUser().isManager ? MANAGER_VIEWS : STAFF_VIEWS;
  const [search, setSearch] = useState(route.params?.search ?? '');
  const [chosenView, setChosenView] = useState<string>();
  // The manager role can be revoked while one of its views is chosen.
  const view = views.find(name => name === chosenView) ?? 'recent';
  const isRetired = view === 'retired';
  const list = useItemList({
    search,
    sort: isRetired ? 'name' : view,
    isRetired,
  });

  function getCaption(item: LocalItem): string {
    if (view === 'earnings' && item.earnedAmount) {
      return t('earnedAmount', { amount: formatMoney(item.earnedAmount) });
    }
    if (view === 'unused' && !item.outstandingQuantity) {
      return item.lastUsedAt
        ? t('lastUsed', {
            date: formatDate(
              getBusinessDate(new Date(item.lastUsedAt), timeZone),
            ),
          })
        : t('neverUsed');
    }
    const unitPrice = getOptionPrice(item);
    return unitPrice ? formatMoney(unitPrice) : t('saleLines:unpriced');
  }

  function renderTile(item: LocalItem, width: number): ReactElement {
    const quantity = list.getOutstandingQuantity(item);
    return (
      <ItemTile
        item={item}
        width={width}
        caption={getCaption(item)}
        badge={
          quantity > 0 && (
            <Badge
              tone="amber"
              icon="truck-outline"
              label={t('items:outstandingUnits', { quantity })}
            />
          )
        }
        onPress={() =>
          navigation.navigate('ItemDetail', {
            itemId: item.id,
            itemName: item.itemName,
          })
        }
      />
    );
  }

  return (
    <ScreenLayout title={t('title')}>
      <ItemGrid
        list={list}
        isFiltered={search !== '' || isRetired}
        header={
          <>
            <SearchField
              value={search}
              placeholder={t('searchPlaceholder')}
              accessory={
                <IconButton
                  icon="camera-outline"
                  label={t('sales:list.findByPhoto')}
                  onPress={() =>
                    navigation.navigate('PhotoSearch', { isItemSearch: true })
                  }
                />
              }
              onChangeText={setSearch}
            />
            <ChipRow>
              {views.map(name => (
                <Chip
                  key={name}
                  label={t(`views.${name}`)}
                  isSelected={name === view}
                  onPress={() => setChosenView(name)}
                />
              ))}
            </ChipRow>
          </>
        }
        renderTile={renderTile}
      />
    </ScreenLayout>
  );
}
