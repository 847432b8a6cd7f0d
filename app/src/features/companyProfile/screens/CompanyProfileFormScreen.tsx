import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CompanyProfile, hasFields } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import { FormLayout, useWriteForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import {
  applyCompanyProfileWrites,
  companyProfileFormSchema,
  getCompanyProfileValues,
} from '../companyProfileForm';
import { CompanyProfileFields } from '../components/CompanyProfileFields';
import { createCompanyProfileQuery } from '../queries';
import { COMPANY_PROFILE_ID } from '../writeHandlers';

export function CompanyProfileFormScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useScreenQuery({
    ...createCompanyProfileQuery(useUserServices().api),
    staleTime: 0,
  });
  if (!query.data) {
    return (
      <ScreenLayout title={t('companyProfile')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <CompanyProfileForm serverProfile={query.data} />;
}

function CompanyProfileForm({
  serverProfile,
}: {
  serverProfile: CompanyProfile;
}): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const failedWrite = useFailedWrite(COMPANY_PROFILE_ID, [
    'updateCompanyProfile',
  ]);
  const baseProfile = applyCompanyProfileWrites(
    serverProfile,
    usePendingWrites(),
  );
  const { form, layoutState } = useWriteForm({
    draftKey: 'companyProfileForm',
    failedWrite,
    baseRecord: baseProfile,
    schema: companyProfileFormSchema,
    initialValues: getCompanyProfileValues(
      { ...baseProfile, ...failedWrite?.operation.body },
      language,
    ),
    buildWrite(fields, pickChanges) {
      const body = pickChanges(fields);
      return hasFields(body)
        ? {
            subject: t('companyProfile'),
            operation: { type: 'updateCompanyProfile', body },
          }
        : null;
    },
  });

  return (
    <FormLayout title={t('companyProfile')} {...layoutState}>
      <CompanyProfileFields control={form.control} />
    </FormLayout>
  );
}
