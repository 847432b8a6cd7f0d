import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  PhotoRow,
  Text,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import type { ReturnListItem } from '../returnGroups';

export function ReturnListRow({
  item: { saleLine, returnLine, unitCount },
}: {
  item: ReturnListItem;
}): ReactElement {
  const { t } = useTranslation('returns');
  const rowProps = {
    title: saleLine.itemName,
    value: t('list.unitShare', { unitCount, quantity: saleLine.quantity }),
  };
  const note = returnLine?.note ? (
    <Text variant="detail" color="secondaryText" style={styles.note}>
      {returnLine.note}
    </Text>
  ) : null;
  if (!returnLine?.photoKey) {
    return (
      <>
        <PhotoRow photoKey={saleLine.photoKey} {...rowProps} />
        {note}
      </>
    );
  }

  const labeledPhotos = [
    { photoKey: saleLine.photoKey, label: t('outgoingPhoto') },
    { photoKey: returnLine.photoKey, label: t('returnPhoto') },
  ];
  return (
    <>
      <ListRow {...rowProps} />
      {note}
      <View style={styles.photos}>
        {labeledPhotos.map(({ photoKey, label }) => (
          <View key={label} style={styles.photo}>
            <ViewablePhoto
              photoKey={photoKey}
              size={88}
              caption={`${saleLine.itemName} – ${label}`}
            />
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 10,
  },
  photo: { alignItems: 'center', gap: SPACING.xs },
});
