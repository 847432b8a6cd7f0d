import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import {
  EmptyState,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import type { ModalParams } from '@kulis/app/src/navigation/modalRoutes';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { EditLineForm } from '../components/EditLineForm';
import { NewLineForm } from '../components/NewLineForm';
import { findUnsavedLine } from '../lineForm';
import { getAdditionRejection, getEditRejection } from '../lineRules';

export function SaleLineFormScreen({
  route,
}: ScreenProps<'SaleLineForm'>): ReactElement {
  const { t } = useTranslation('saleLines');
  const { sale: currentSale, query } = useSale(route.params.saleId);
  // A sale that is locked or deleted meanwhile does not close the form.
  const sale = useFirstLoadedValue(currentSale);
  if (!sale) {
    return (
      <ScreenLayout title={t('editLine')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <LineForm
      sale={sale}
      currentLines={currentSale?.lines ?? []}
      {...route.params}
    />
  );
}

function LineForm({
  sale,
  currentLines,
  saleLineId,
}: ModalParams['SaleLineForm'] & {
  sale: LocalSale;
  currentLines: SaleLine[];
}): ReactElement {
  const failedWrite = useFailedWrite(saleLineId, [
    'addSaleLine',
    'updateSaleLine',
  ]);
  const { store } = useUserServices();
  const [unsavedLine] = useState(
    () =>
      saleLineId &&
      findUnsavedLine(
        sale.id,
        saleLineId,
        failedWrite,
        store.getState().drafts,
      ),
  );
  const isNewLine = !saleLineId || failedWrite?.isCreation;
  const rejection = isNewLine
    ? getAdditionRejection(sale)
    : getEditRejection(sale);
  const listedLine = [...currentLines, ...sale.lines].find(
    ({ id }) => id === saleLineId,
  );
  const line = listedLine ?? unsavedLine;

  // The values of a rejected write stay readable even when they cannot be saved.
  if (rejection && !failedWrite) {
    return <FormRejection error={rejection} />;
  }
  if (isNewLine) {
    return <NewLineForm sale={sale} failedWrite={failedWrite} />;
  }
  if (!line) {
    return <FormRejection error={{ code: 'not_found' }} />;
  }
  return (
    <EditLineForm
      sale={sale}
      line={line}
      isListed={Boolean(listedLine)}
      failedWrite={failedWrite}
    />
  );
}

function FormRejection({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('saleLines');
  const getErrorMessage = useErrorMessage();
  return (
    <ScreenLayout title={t('editLine')}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={getErrorMessage(error)}
      />
    </ScreenLayout>
  );
}
