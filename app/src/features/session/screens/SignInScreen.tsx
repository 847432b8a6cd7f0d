import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type LoginInput, loginInputSchema } from '@kulis/domain';
import { Button, ListSection, Text } from '@kulis/app/src/components';
import { PasswordField, TextField, useRequestForm } from '@kulis/app/src/forms';
import { useAppServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { SignedOutLayout } from '../components/SignedOutLayout';
import { UserQueueNotices } from '../components/UserQueueNotices';
import { NewPasswordScreen } from './NewPasswordScreen';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('session');
  const { sessionManager } = useAppServices();
  const endReason = useAppSelector(state => state.session.endReason);
  const [temporaryCredentials, setTemporaryCredentials] =
    useState<LoginInput | null>(null);
  const { form, requestError, submitForm } = useRequestForm({
    schema: loginInputSchema,
    initialValues: { username: '', password: '' },
    async sendRequest(credentials) {
      const user = await sessionManager.signIn(credentials);
      setTemporaryCredentials(user.mustChangePassword ? credentials : null);
    },
  });

  if (temporaryCredentials) {
    return (
      <NewPasswordScreen
        credentials={temporaryCredentials}
        onCancel={() => setTemporaryCredentials(null)}
      />
    );
  }
  return (
    <SignedOutLayout
      title="Kulis"
      subtitle={t('tagline')}
      error={requestError ?? (endReason && { code: endReason })}
      actions={
        <>
          <Button
            label={t('signIn')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
          <Text variant="caption" color="secondaryText" style={styles.hint}>
            {t('accountHint')}
          </Text>
        </>
      }
    >
      <UserQueueNotices />
      <ListSection>
        <TextField
          control={form.control}
          name="username"
          label={t('username')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </ListSection>
    </SignedOutLayout>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
