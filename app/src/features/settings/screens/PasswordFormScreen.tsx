import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PasswordChangeInput,
  passwordChangeInputSchema,
} from '@kulis/domain';
import { ListSection, Notice } from '@kulis/app/src/components';
import {
  FormLayout,
  PasswordField,
  useRequestForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import {
  useAppServices,
  useCurrentUser,
} from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';

export function PasswordFormScreen({
  navigation,
}: ScreenProps<'PasswordForm'>): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'session']);
  const { sessionManager, device } = useAppServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();

  async function changePassword(input: PasswordChangeInput): Promise<void> {
    await sessionManager.changePassword(user.id, input);
    // The form can be closed while the request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    void device.alerts.showAlert({
      title: t('passwordChanged'),
      buttons: [{ choice: 'ok', label: t('common:ok') }],
    });
  }

  const { form, requestError, submitForm } = useRequestForm({
    schema: passwordChangeInputSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    sendRequest: changePassword,
  });

  return (
    <FormLayout
      title={t('changePassword')}
      hasUnsavedChanges={false}
      isSaving={form.formState.isSubmitting}
      saveError={requestError}
      onSave={submitForm}
    >
      {!isOnline && !requestError && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('passwordNeedsConnection')}
        />
      )}
      <ListSection footer={t('passwordHint')}>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('currentPassword')}
          autoComplete="current-password"
          autoFocus
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('session:newPassword')}
          autoComplete="new-password"
          isLastField
        />
      </ListSection>
    </FormLayout>
  );
}
