import { StyleSheet, View } from 'react-native';
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconTile, ListRow } from '@kulis/app/src/components';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useLabel } from '@kulis/app/src/i18n/useLabel';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { DraftGroup } from '@kulis/app/src/storage/draftHandler';
import { SPACING, useColors } from '@kulis/app/src/theme';

import { findProjectName } from '../projectName';
import { THUMBNAIL_SIZE } from './WriteRow';

/** Opens the screen that finishes the drafts. Discard is for those whose record no longer exists. */
export function DraftGroupRow({ group }: { group: DraftGroup }): ReactElement {
  const { t } = useTranslation(['syncStatus', 'common']);
  const getLabel = useLabel();
  const colors = useColors();
  const navigation = useAppNavigation();
  const services = useUserServices();
  const { confirmAction, showError } = useAlerts();
  const { route, partitionKey, drafts } = group;
  const label =
    getLabel(group.labelKey) + (drafts.length > 1 ? ` (${drafts.length})` : '');
  const projectName = partitionKey && findProjectName(services, partitionKey);
  const [title = label, ...details] = new Set(
    [group.subject || projectName, label, projectName].filter(Boolean),
  );

  async function discardDrafts(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title', { subject: title }),
      message: `${label}\n\n${t('discard.irreversible')}`,
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const draftKeys = drafts.flatMap(({ draftKey, partKeys = [] }) => [
        draftKey,
        ...partKeys,
      ]);
      await services.draftStore.changeDrafts(
        Object.fromEntries(draftKeys.map(draftKey => [draftKey, null])),
      );
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={title}
          subtitle={details.join(' · ')}
          leading={
            <IconTile
              name="pencil-outline"
              tone="amber"
              size={THUMBNAIL_SIZE}
            />
          }
          onPress={() =>
            navigation.dispatch(
              CommonActions.navigate(route.name, route.params),
            )
          }
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        color={colors.secondaryText}
        label={t('discard.label', { subject: title })}
        onPress={() => {
          discardDrafts().catch(showError);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  link: { flex: 1 },
});
