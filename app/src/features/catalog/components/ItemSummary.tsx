import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumQuantities } from '@kulis/domain';
import {
  Badge,
  ListRow,
  ListSection,
  SyncBadge,
  Text,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { SPACING } from '@kulis/app/src/theme';

import type { ItemWithHistory } from '../hooks/useItem';

const PHOTO_SIZE = 132;

interface ItemSummaryProps {
  item: ItemWithHistory;
  onEdit?(): void;
}

/** The photos, name and figures at the top of an item's screen. */
export function ItemSummary({ item, onEdit }: ItemSummaryProps): ReactElement {
  const { itemName, photoKeys, ownedQuantity, listPrice, replacementValue } =
    item;
  const { t } = useTranslation(['catalog', 'recordFields', 'suggestions']);
  const { formatMoney } = useFormatters();
  const earnedAmount = useCurrentUser().isManager
    ? item.earnedAmount
    : undefined;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.photos}
      >
        {photoKeys.map(photoKey => (
          <ViewablePhoto
            key={photoKey}
            photoKey={photoKey}
            photoKeys={photoKeys}
            size={PHOTO_SIZE}
            caption={itemName}
          />
        ))}
      </ScrollView>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {itemName}
        </Text>
        {item.isRetired && (
          <Badge tone="neutral" icon="archive-outline" label={t('retired')} />
        )}
        <SyncBadge syncState={item.syncState} />
      </View>
      <ListSection footer={earnedAmount && t('earnedHint')}>
        {(ownedQuantity !== null || onEdit) && (
          <ListRow
            title={t('recordFields:labels.ownedQuantity')}
            value={
              ownedQuantity === null ? t('notCounted') : String(ownedQuantity)
            }
            onPress={onEdit}
          />
        )}
        <ListRow
          title={t('outstandingQuantity')}
          value={String(sumQuantities(item.outstandingBookings))}
        />
        {listPrice ? (
          <ListRow
            title={t('suggestions:listPrice')}
            value={formatMoney(listPrice)}
          />
        ) : null}
        {replacementValue ? (
          <ListRow
            title={t('recordFields:labels.replacementValue')}
            value={formatMoney(replacementValue)}
          />
        ) : null}
        {earnedAmount ? (
          <ListRow title={t('earned')} value={formatMoney(earnedAmount)} />
        ) : null}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  photos: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  heading: { gap: 6, marginTop: SPACING.md, marginHorizontal: SPACING.lg },
});
