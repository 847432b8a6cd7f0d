import { type ReactElement, useEffect } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';
import { IconTile, ListRow } from '@kulis/app/src/components';
import { type FieldProps, SelectField } from '@kulis/app/src/forms';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { useWarehouseLabel } from '../hooks/useWarehouseLabel';
import { getDefaultWarehouseId } from '../warehouseOptions';

export function WarehouseField<Values extends FieldValues, Output>({
  control,
  name,
  options,
}: Omit<FieldProps<Values, Output>, 'label'> & {
  options: NamedReference[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  const { value, onChange } = useController({ control, name }).field;
  const getWarehouseLabel = useWarehouseLabel();
  const defaultWarehouseId = getDefaultWarehouseId(options);

  // Selects the first warehouse when a manager adds it from this form.
  useEffect(() => {
    if (!value && defaultWarehouseId) {
      onChange(defaultWarehouseId);
    }
  }, [value, defaultWarehouseId, onChange]);

  if (options.length > 0) {
    return (
      <SelectField
        control={control}
        name={name}
        label={t('warehouse.label')}
        options={options.map(option => ({
          id: option.id,
          name: getWarehouseLabel(option),
        }))}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile name="warehouse" tone="amber" />}
      title={t('warehouse.noneYet')}
      subtitle={t(isManager ? 'warehouse.addFirst' : 'warehouse.askManager')}
      onPress={
        isManager ? () => navigation.navigate('WarehouseForm', {}) : undefined
      }
    />
  );
}
