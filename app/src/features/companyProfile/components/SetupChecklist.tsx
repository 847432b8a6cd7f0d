import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { applyCompanyProfileWrites } from '../companyProfileForm';
import { createCompanyProfileQuery } from '../queries';

/** What a manager sets before the first sale. It disappears once everything is set. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation('companyProfile');
  const navigation = useAppNavigation();
  const writes = usePendingWrites();
  const { referenceData } = useReferenceData();
  const { data } = useScreenQuery(
    createCompanyProfileQuery(useUserServices().api),
  );
  if (!referenceData || !data) {
    return null;
  }
  const profile = applyCompanyProfileWrites(data, writes);
  const steps = [
    {
      name: 'warehouse',
      icon: 'warehouse',
      isDone: referenceData.warehouses.length > 0,
      openForm: () => navigation.navigate('WarehouseForm', {}),
    },
    {
      name: 'letterhead',
      icon: 'file-document-outline',
      isDone: Boolean(profile.legalName),
      openForm: () => navigation.navigate('CompanyProfileForm'),
    },
    {
      name: 'vatRate',
      icon: 'percent-outline',
      isDone: Boolean(profile.vatRate),
      openForm: () =>
        navigation.navigate('CompanyProfileForm', { isVatFocused: true }),
    },
  ] as const;
  if (steps.every(step => step.isDone)) {
    return null;
  }
  return (
    <ListSection title={t('setup.title')}>
      {steps.map(({ name, icon, isDone, openForm }) => (
        <ListRow
          key={name}
          leading={
            <IconTile
              name={isDone ? 'check' : icon}
              tone={isDone ? 'green' : 'accent'}
            />
          }
          title={t(`setup.${name}`)}
          subtitle={t(isDone ? 'setup.done' : `setup.${name}Hint`)}
          onPress={isDone ? undefined : openForm}
        />
      ))}
    </ListSection>
  );
}
