import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type LoginInput, passwordChangeInputSchema } from '@kulis/domain';
import { Button, ListSection } from '@kulis/app/src/components';
import { PasswordField, useRequestForm } from '@kulis/app/src/forms';
import { useAppServices } from '@kulis/app/src/services/contexts';

import { SignedOutLayout } from '../components/SignedOutLayout';

interface NewPasswordScreenProps {
  /** The username and its temporary password. */
  credentials: LoginInput;
  onCancel(): void;
}

export function NewPasswordScreen({
  credentials,
  onCancel,
}: NewPasswordScreenProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { sessionManager } = useAppServices();
  const { form, requestError, submitForm } = useRequestForm({
    schema: passwordChangeInputSchema,
    initialValues: { currentPassword: credentials.password, newPassword: '' },
    sendRequest: ({ newPassword }) =>
      sessionManager.replaceTemporaryPassword(credentials, newPassword),
  });

  return (
    <SignedOutLayout
      title={t('newPasswordTitle')}
      subtitle={t('newPasswordMessage')}
      error={requestError}
      actions={
        <>
          <Button
            label={t('saveAndContinue')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
          <Button
            variant="plain"
            label={t('common:cancel')}
            onPress={onCancel}
          />
        </>
      }
    >
      <ListSection>
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('newPassword')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </ListSection>
    </SignedOutLayout>
  );
}
