import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

import { useLineFormOpener } from '../hooks/useLineFormOpener';
import { listLinesToPrice } from '../lineRules';
import { PhotoDraftNotice } from './PhotoDraftNotice';

export function LineNotices({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('errors');
  return (
    <>
      {!canEditLines(sale.status) && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t('lines_locked')}
        />
      )}
      <QuoteSentNotice sale={sale} />
      <PhotoDraftNotice sale={sale} />
      <UnpricedLineNotice sale={sale} />
    </>
  );
}

export function UnpricedLineNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation('saleLines');
  const openLineForm = useLineFormOpener();
  const unpricedLines = listLinesToPrice(sale);
  if (unpricedLines.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="tag-off-outline"
      message={t('unpricedCount', { count: unpricedLines.length })}
      actionLabel={t('enterPrice')}
      onPress={() => openLineForm(unpricedLines[0])}
    />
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
