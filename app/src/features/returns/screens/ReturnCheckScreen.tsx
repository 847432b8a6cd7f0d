import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type LoadedSaleState,
  SaleLoader,
} from '@kulis/app/src/features/sales/components/SaleLoader';
import { openSaleScreenFromModal } from '@kulis/app/src/navigation/openSale';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';

import { Checklist } from '../components/Checklist';
import { ConflictForm } from '../components/ConflictForm';
import { useReturnSave } from '../hooks/useReturnSave';

/** Takes up the sale's rejected save, because it blocks every later one. */
export function ReturnCheckScreen({
  route,
}: ScreenProps<'ReturnCheck'>): ReactElement {
  const { t } = useTranslation('returns');
  const { saleId } = route.params;
  return (
    <SaleLoader saleId={saleId} title={t('check.title')}>
      {saleState => <ReturnCheck key={saleId} {...saleState} />}
    </SaleLoader>
  );
}

function ReturnCheck({ sale, writes, query }: LoadedSaleState): ReactElement {
  const navigation = useAppNavigation();
  const save = useReturnSave(sale, writes);

  // Navigation waits for the render in which the screen stops guarding its unsaved changes.
  useEffect(() => {
    if (save.status === 'saved') {
      openSaleScreenFromModal(navigation, 'ReturnList', sale.id);
    }
  }, [navigation, sale.id, save.status]);

  if (save.conflicts.length === 0) {
    return <Checklist sale={sale} query={query} save={save} />;
  }
  // The key clears the choices when settling meets a new conflict.
  const key = save.conflicts
    .map(({ remote }) => `${remote.saleLineId}/${remote.version}`)
    .join();
  return <ConflictForm key={key} save={save} />;
}
