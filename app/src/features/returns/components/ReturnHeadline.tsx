import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listDispatchedLines,
  type ReturnGroup,
  type ReturnSummary,
} from '@kulis/domain';
import {
  Icon,
  ListRow,
  ListSection,
  SyncBadge,
  Text,
} from '@kulis/app/src/components';
import { StatusBadge } from '@kulis/app/src/features/sales/components/StatusBadge';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import {
  RETURN_GROUP_NAMES,
  RETURN_GROUP_STYLES,
  type ReturnGroupName,
} from '../returnGroups';

interface ReturnHeadlineProps {
  sale: LocalSale;
  summary: ReturnSummary;
  syncState: SyncState;
}

export function ReturnHeadline({
  sale,
  summary,
  syncState,
}: ReturnHeadlineProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const formatTimestamp = useTimestampFormatter();
  const { returnCheck } = sale;
  const footer = returnCheck
    ? t('list.checkedBy', {
        name: returnCheck.checkedByName,
        time: formatTimestamp(returnCheck.checkedAt),
      })
    : undefined;
  return (
    <ListSection footer={footer}>
      <ListRow
        isEmphasized
        title={sale.projectName}
        subtitle={`${sale.firmName} · ${t('common:lineCount', { count: listDispatchedLines(sale.lines).length })}`}
      >
        <StatusBadge status={sale.status} />
        <SyncBadge syncState={syncState} />
      </ListRow>
      <View style={styles.tiles}>
        {RETURN_GROUP_NAMES.filter(
          groupName => summary[groupName].lineCount > 0,
        ).map(groupName => (
          <CountTile
            key={groupName}
            groupName={groupName}
            group={summary[groupName]}
          />
        ))}
      </View>
    </ListSection>
  );
}

function CountTile({
  groupName,
  group: { lineCount, unitCount },
}: {
  groupName: ReturnGroupName;
  group: ReturnGroup;
}): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const { tone, icon } = RETURN_GROUP_STYLES[groupName];
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <View style={styles.title}>
        <Icon name={icon} color={foreground} size={20} />
        <Text variant="headline" style={[styles.count, { color: foreground }]}>
          {t(`counts.${groupName}`, { count: lineCount })}
        </Text>
      </View>
      {unitCount !== lineCount && (
        <Text
          variant="caption"
          style={{ color: foreground }}
        >{`${t('common:lineCount', { count: lineCount })}, ${t('common:unitCount', { count: unitCount })}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    justifyContent: 'center',
    padding: 10,
    borderRadius: RADIUS.control,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { flexShrink: 1 },
});
