import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDispatchedLines, summarizeReturnCheck } from '@kulis/domain';
import { Badge, IconTile, ListRow } from '@kulis/app/src/components';
import { useGroupLabel } from '@kulis/app/src/features/returns/hooks/useGroupLabel';
import {
  RETURN_GROUP_NAMES,
  RETURN_GROUP_STYLES,
} from '@kulis/app/src/features/returns/returnGroups';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

export function ReturnProgressRow({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const getGroupLabel = useGroupLabel();
  const summary = summarizeReturnCheck(
    sale.lines,
    sale.returnCheck?.lines ?? [],
  );
  const lineCount = listDispatchedLines(sale.lines).length;
  const groupNames = RETURN_GROUP_NAMES.filter(
    groupName => groupName !== 'ok' && summary[groupName].lineCount > 0,
  );
  return (
    <ListRow
      leading={<IconTile name="clipboard-check-outline" tone="teal" />}
      title={t('returnProgress.title', {
        checkedCount: lineCount - summary.outstanding.lineCount,
        count: lineCount,
      })}
      onPress={() => navigation.navigate('ReturnList', { saleId: sale.id })}
    >
      {groupNames.length === 0 && (
        <Badge tone="green" label={t('returnProgress.allOk')} />
      )}
      {groupNames.map(groupName => (
        <Badge
          key={groupName}
          tone={RETURN_GROUP_STYLES[groupName].tone}
          label={getGroupLabel(summary, groupName)}
        />
      ))}
    </ListRow>
  );
}
