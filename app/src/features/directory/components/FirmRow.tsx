import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Firm } from '@kulis/domain';
import { ListRow } from '@kulis/app/src/components';

import { formatTaxDetails } from '../directoryForm';

/** Shows the tax details, which tell similar firms apart. */
export function FirmRow({
  firm,
  onPress,
}: {
  firm: Firm;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('directory');
  const { name, isArchived } = firm;
  return (
    <ListRow
      title={isArchived ? t('archivedName', { name }) : name}
      subtitle={formatTaxDetails(firm)}
      onPress={onPress}
    />
  );
}
