import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReturnPhotoKeys } from '@kulis/domain';
import {
  ListRow,
  PhotoRow,
  Text,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import type { ReturnListItem } from '../returnGroups';
import { formatLineDetails } from '../returnLines';

interface ReturnListRowProps {
  item: Pick<ReturnListItem, 'saleLine' | 'returnLine'> & {
    unitCount?: number;
  };
}

export function ReturnListRow({
  item: { saleLine, returnLine, unitCount },
}: ReturnListRowProps): ReactElement {
  const { t } = useTranslation('returns');
  const rowProps = {
    title: saleLine.itemName,
    subtitle: formatLineDetails(saleLine),
    value: unitCount
      ? t('list.unitShare', { unitCount, quantity: saleLine.quantity })
      : null,
  };
  const note = returnLine?.note ? (
    <Text variant="detail" color="secondaryText" style={styles.note}>
      {returnLine.note}
    </Text>
  ) : null;
  const returnPhotoKeys = listReturnPhotoKeys(returnLine);
  if (returnPhotoKeys.length === 0) {
    return (
      <>
        <PhotoRow photoKey={saleLine.photoKey} {...rowProps} />
        {note}
      </>
    );
  }

  const labeledPhotos = [
    {
      photoKey: saleLine.photoKey,
      photoKeys: undefined,
      label: t('outgoingPhoto'),
    },
    ...returnPhotoKeys.map(photoKey => ({
      photoKey,
      photoKeys: returnPhotoKeys,
      label: t('returnPhoto'),
    })),
  ];

  return (
    <>
      <ListRow {...rowProps} />
      {note}
      <View style={styles.photos}>
        {labeledPhotos.map(({ photoKey, photoKeys, label }) => (
          <View key={`${label}/${photoKey}`} style={styles.photo}>
            <ViewablePhoto
              photoKey={photoKey}
              photoKeys={photoKeys}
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
