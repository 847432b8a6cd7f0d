import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleState } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';

import { useStaleOfferMessage } from '../hooks/useStaleOfferMessage';

interface StaleOfferNoticeProps {
  sale: SaleState;
  /** Absent in a form that takes the new amount itself. */
  onPress?(): void;
}

export function StaleOfferNotice({
  sale,
  onPress,
}: StaleOfferNoticeProps): ReactElement | null {
  const { t } = useTranslation('salePricing');
  const message = useStaleOfferMessage(sale);
  return message ? (
    <Notice
      tone="amber"
      icon="sale-outline"
      message={message}
      actionLabel={onPress && t('staleOffer.enter')}
      onPress={onPress}
    />
  ) : null;
}
