import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import {
  Button,
  EmptyState,
  ScreenLayout,
  SearchField,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { AvailabilityBadge } from '@kulis/app/src/features/items/components/AvailabilityBadge';
import { useAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { QuoteSentNotice } from '@kulis/app/src/features/saleLines/components/LineNotices';
import { RunningTotal } from '@kulis/app/src/features/saleLines/components/RunningTotal';
import {
  countUnits,
  isUnpriced,
} from '@kulis/app/src/features/saleLines/lineRules';
import { FailedWritesNotice } from '@kulis/app/src/features/sales/components/FailedWritesNotice';
import {
  type LoadedSaleState,
  SaleLoader,
} from '@kulis/app/src/features/sales/components/SaleLoader';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';

import { ItemGrid } from '../components/ItemGrid';
import { ItemTile } from '../components/ItemTile';
import { PickedCount } from '../components/PickedCount';
import { useItemList } from '../hooks/useItemList';
import { useNewLines } from '../hooks/useNewLines';
import { usePickedLines } from '../hooks/usePickedLines';
import { listItemLines } from '../localCatalog';

/** The server is asked for the availability of two blocks of this many tiles: the first visible one and the next. */
const AVAILABILITY_BLOCK_SIZE = 25;

export function ItemPickerScreen({
  route,
}: ScreenProps<'ItemPicker'>): ReactElement {
  const { t } = useTranslation(['catalog', 'errors']);
  return (
    <SaleLoader saleId={route.params.saleId} title={t('pickItems')}>
      {saleState =>
        canEditLines(saleState.sale.status) ? (
          <ItemPicker {...saleState} />
        ) : (
          <ScreenLayout title={t('pickItems')}>
            <FailedWritesNotice writes={saleState.writes} />
            <EmptyState
              icon="lock-outline"
              tone="neutral"
              title={t('errors:lines_locked')}
            />
          </ScreenLayout>
        )
      }
    </SaleLoader>
  );
}

function ItemPicker({ sale, writes }: LoadedSaleState): ReactElement {
  const { t } = useTranslation(['catalog', 'common', 'saleLines']);
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [search, setSearch] = useState('');
  // In the order of recent use, a picked item would move away from under the finger.
  const list = useItemList({ search, sort: 'name' });
  const [blockStartIndex, setBlockStartIndex] = useState(0);
  const getWarning = useAvailability(
    sale,
    list.items
      .slice(blockStartIndex, blockStartIndex + 2 * AVAILABILITY_BLOCK_SIZE)
      .map(item => item.itemName),
  );
  // The first pick turns a sent quote into a Draft, and the tiles move up as its notice goes.
  const haveTilesJustMoved = useHasJustChanged(sale.status);
  const buildNewLine = useNewLines(sale);
  const { addUnit, removeUnit } = usePickedLines(sale.id);

  function renderTile(item: LocalItem, width: number): ReactElement {
    const lines = listItemLines(sale, item);
    const quantity = countUnits(lines);
    const newLine = buildNewLine(item);
    const pricedLine = lines.at(-1) ?? newLine;
    const warning = getWarning(item.itemName, quantity === 0 ? 1 : 0);
    return (
      <ItemTile
        item={item}
        width={width}
        caption={
          isUnpriced(pricedLine)
            ? t('saleLines:unpriced')
            : formatMoney(pricedLine.unitPrice)
        }
        badge={warning && <AvailabilityBadge {...warning} />}
        control={
          quantity > 0 && (
            <PickedCount
              itemName={item.itemName}
              quantity={quantity}
              onRemove={() => removeUnit(item)}
            />
          )
        }
        onPress={() => addUnit(item, newLine)}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('pickItems')}
      footer={
        <>
          <RunningTotal sale={sale} />
          <Button label={t('common:done')} onPress={navigation.goBack} />
        </>
      }
    >
      <TapGuard isActive={haveTilesJustMoved}>
        <ItemGrid
          list={list}
          isFiltered={search !== ''}
          header={
            <>
              <SearchField
                value={search}
                placeholder={t('searchPlaceholder')}
                onChangeText={setSearch}
              />
              <FailedWritesNotice writes={writes} />
              <QuoteSentNotice sale={sale} />
            </>
          }
          renderTile={renderTile}
          onScrollToIndex={index =>
            setBlockStartIndex(index - (index % AVAILABILITY_BLOCK_SIZE))
          }
        />
      </TapGuard>
    </ScreenLayout>
  );
}
