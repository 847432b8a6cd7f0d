import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { usePaymentTermDays } from '../hooks/usePaymentTermDays';

/** Without a payment term, invoices get no due date, so an empty list does not mean that all are paid. */
export function UnpaidEmptyState(): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const paymentTermDays = usePaymentTermDays();
  if (paymentTermDays !== null) {
    return (
      <EmptyState
        icon="check-all"
        title={t('list.unpaidEmpty')}
        message={t('list.unpaidEmptyHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-clock"
      title={t('list.noPaymentTerm')}
      message={t('list.noPaymentTermHint')}
    >
      <Button
        label={t('list.setPaymentTerm')}
        onPress={() => navigation.navigate('CompanyProfileForm')}
      />
    </EmptyState>
  );
}
