import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListRow,
  ListSection,
  ScreenLayout,
  ScrollContent,
} from '@kulis/app/src/components';
import { useSignOut } from '@kulis/app/src/features/session/hooks/useSignOut';
import { useDiagnosticsSharing } from '@kulis/app/src/logging/useDiagnosticsSharing';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { APP_VERSION } from '@kulis/app/src/utils/appVersion';

import { BackupStatusRow } from '../components/BackupStatusRow';
import { LanguageRow } from '../components/LanguageRow';
import { PendingChangesRow } from '../components/PendingChangesRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'session']);
  const { displayName, username, isManager } = useCurrentUser();
  const signOut = useSignOut();
  const shareDiagnostics = useDiagnosticsSharing();
  const role = t(isManager ? 'role.manager' : 'role.staff');

  return (
    <ScreenLayout title={t('common:tabs.settings')}>
      <ScrollContent>
        <ListSection>
          <ListRow
            leading={<IconTile name="account" tone="accent" size={52} />}
            title={displayName}
            subtitle={`${username} · ${role}`}
            isEmphasized
          />
        </ListSection>
        {isManager && (
          <ListSection title={t('company')}>
            <ListRow
              leading={<IconTile name="warehouse" tone="amber" />}
              title={t('warehouses')}
              onPress={() => navigation.navigate('WarehouseList')}
            />
            <ListRow
              leading={<IconTile name="domain" tone="teal" />}
              title={t('firms')}
              onPress={() => navigation.navigate('FirmList')}
            />
            <ListRow
              leading={
                <IconTile name="card-account-details-outline" tone="violet" />
              }
              title={t('companyProfile')}
              onPress={() => navigation.navigate('CompanyProfileForm')}
            />
            <BackupStatusRow />
          </ListSection>
        )}
        <ListSection title={t('thisPhone')} footer={t('diagnosticsHint')}>
          <LanguageRow />
          <PendingChangesRow />
          <ListRow
            leading={<IconTile name="lifebuoy" tone="neutral" />}
            title={t('common:shareDiagnostics')}
            onPress={shareDiagnostics}
          />
        </ListSection>
        <ListSection
          title={t('account')}
          footer={t('version', { version: APP_VERSION })}
        >
          <ListRow
            leading={<IconTile name="key-outline" tone="neutral" />}
            title={t('changePassword')}
            onPress={() => navigation.navigate('PasswordForm')}
          />
          <ListRow
            leading={<IconTile name="logout" tone="red" />}
            title={t('session:signOut')}
            titleColor="danger"
            onPress={signOut}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
