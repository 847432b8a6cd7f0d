import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeReturnCheck } from '@kulis/domain';
import { Badge, IconTile, ListRow } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

export function ReturnProgressRow({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const { damaged, missing, outstanding, ok } = summarizeReturnCheck(
    sale.lines,
    sale.returnCheck?.lines ?? [],
  );
  return (
    <ListRow
      leading={<IconTile name="clipboard-check-outline" tone="teal" />}
      title={t('returnProgress.title', {
        checkedCount: sale.lines.length - outstanding.lineCount,
        count: sale.lines.length,
      })}
      onPress={() => navigation.navigate('ReturnList', { saleId: sale.id })}
    >
      {ok.lineCount === sale.lines.length && (
        <Badge tone="green" label={t('returnProgress.allOk')} />
      )}
      {outstanding.lineCount > 0 && (
        <Badge
          tone="neutral"
          label={t('returnProgress.outstanding', {
            count: outstanding.lineCount,
          })}
        />
      )}
      {damaged.lineCount > 0 && (
        <Badge
          tone="amber"
          label={t('returnProgress.damaged', { count: damaged.lineCount })}
        />
      )}
      {missing.lineCount > 0 && (
        <Badge
          tone="red"
          label={t('returnProgress.missing', { count: missing.lineCount })}
        />
      )}
    </ListRow>
  );
}
