import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';

import { useReferenceData } from './useReferenceData';

/** Returns a function that gives a warehouse's name, marked when the warehouse is archived. */
export function useWarehouseLabel(): (warehouse: NamedReference) => string {
  const { t } = useTranslation('directory');
  const { referenceData } = useReferenceData();
  return ({ id, name }) =>
    referenceData?.archivedWarehouses.some(warehouse => warehouse.id === id)
      ? t('archivedName', { name })
      : name;
}
