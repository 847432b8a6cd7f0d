import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@kulis/app/src/components';
import { useAppServices } from '@kulis/app/src/services/contexts';
import { appOutdatedChanged } from '@kulis/app/src/sync/connectionSlice';
import { APP_VERSION } from '@kulis/app/src/utils/appVersion';

import { SignedOutLayout } from '../components/SignedOutLayout';

/** Replaces the whole app, which stops the user's services and leaves the session, queue and drafts stored. */
export function UpdateScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { store } = useAppServices();
  return (
    <SignedOutLayout
      title={t('updateTitle')}
      subtitle={t('updateMessage', { version: APP_VERSION })}
      error={null}
      actions={
        <Button
          label={t('common:retry')}
          variant="secondary"
          onPress={() => store.dispatch(appOutdatedChanged(false))}
        />
      }
    >
      <Notice tone="amber" message={t('updateKeepsChanges')} />
    </SignedOutLayout>
  );
}
