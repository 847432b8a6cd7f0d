import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompanyProfile } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import {
  FormLayout,
  hasFields,
  pickChangedFields,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import {
  applyFailedValues,
  useFailedWrite,
} from '@kulis/app/src/sync/useFailedWrite';

import {
  applyCompanyProfileWrites,
  companyProfileFormSchema,
  getCompanyProfileValues,
} from '../companyProfileForm';
import { CompanyProfileFields } from '../components/CompanyProfileFields';
import { createCompanyProfileQuery } from '../queries';

export function CompanyProfileFormScreen({
  route,
}: ScreenProps<'CompanyProfileForm'>): ReactElement {
  const { t } = useTranslation('settings');
  const query = useScreenQuery(
    createCompanyProfileQuery(useUserServices().api),
  );
  if (!query.data) {
    return (
      <ScreenLayout title={t('companyProfile')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <CompanyProfileForm
      serverProfile={query.data}
      failedWriteId={route.params.failedWriteId}
    />
  );
}

interface CompanyProfileFormProps {
  serverProfile: CompanyProfile;
  failedWriteId: string | undefined;
}

function CompanyProfileForm({
  serverProfile,
  failedWriteId,
}: CompanyProfileFormProps): ReactElement {
  const { t } = useTranslation('settings');
  const { writeQueue } = useUserServices();
  const language = useLanguage();
  const failedWrite = useFailedWrite(failedWriteId, 'companyProfile');
  const [baseProfile] = useState(() =>
    applyCompanyProfileWrites(serverProfile, writeQueue.getWrites()),
  );
  const { form, layoutState } = useWriteForm({
    draftKey: 'companyProfileForm',
    failedWriteId: failedWrite?.id,
    schema: companyProfileFormSchema,
    initialValues: getCompanyProfileValues(
      applyFailedValues(baseProfile, failedWrite),
      language,
    ),
    buildWrite(fields) {
      const body = pickChangedFields(baseProfile, fields);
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
