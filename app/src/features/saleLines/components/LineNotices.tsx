import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { usePhotoDrafts } from '@kulis/app/src/features/photoSale/photoDrafts';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useLineFormOpener } from '../hooks/useLineFormOpener';
import { getEditRefusal, isUnpriced } from '../lineRules';

export function LineNotices({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation(['saleLines', 'saleDetail']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const openLineForm = useLineFormOpener();
  const photoDraftCount = usePhotoDrafts(sale.id).length;
  const unpricedLines = sale.lines.filter(isUnpriced);
  const refusal = getEditRefusal(sale);

  if (refusal) {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        message={getErrorMessage(refusal)}
      />
    );
  }
  return (
    <>
      <QuoteSentNotice sale={sale} />
      {photoDraftCount > 0 && (
        <Notice
          tone="amber"
          icon="image-edit-outline"
          message={t('saleDetail:photoDrafts.count', {
            count: photoDraftCount,
          })}
          actionLabel={t('saleDetail:photoDrafts.name')}
          onPress={() => navigation.navigate('PhotoSale', { saleId: sale.id })}
        />
      )}
      {unpricedLines.length > 0 && (
        <Notice
          tone="amber"
          icon="tag-off-outline"
          message={t('unpricedCount', { count: unpricedLines.length })}
          actionLabel={t('enterPrice')}
          onPress={() => openLineForm(unpricedLines[0])}
        />
      )}
    </>
  );
}

export function QuoteSentNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation('saleLines');
  return sale.status === 'QuoteSent' ? (
    <Notice
      tone="blue"
      icon="information-outline"
      message={t('quoteSentWarning')}
    />
  ) : null;
}
