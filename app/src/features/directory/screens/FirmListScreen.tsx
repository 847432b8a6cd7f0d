import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  NoResults,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { DirectoryList } from '../components/DirectoryList';
import { buildFirmRestoration } from '../directoryForm';
import { useFirms } from '../hooks/useDirectory';
import { useFirmSearch } from '../hooks/useFirmSearch';

export function FirmListScreen({
  navigation,
}: ScreenProps<'FirmList'>): ReactElement {
  const { t } = useTranslation(['directory', 'settings']);
  const { firms, query } = useFirms();
  const [search, setSearch] = useState('');
  const matchingFirms = useFirmSearch(firms, search);
  const openForm = (): void => navigation.navigate('FirmForm', {});

  return (
    <ScreenLayout
      title={t('settings:firms')}
      actions={[{ icon: 'plus', label: t('firm.new'), onPress: openForm }]}
    >
      <DirectoryList
        records={matchingFirms}
        query={query}
        header={
          <SearchField
            value={search}
            placeholder={t('firm.searchPlaceholder')}
            onChangeText={setSearch}
          />
        }
        getSubtitle={firm => firm.phone ?? firm.email ?? ''}
        buildRestoration={buildFirmRestoration}
        canOpenArchived
        onOpen={firmId => navigation.navigate('FirmDetail', { firmId })}
        emptyState={
          firms.length > 0 ? (
            <NoResults message={t('firm.noMatchesHint')} />
          ) : (
            <EmptyState
              icon="domain"
              tone="teal"
              title={t('firm.empty')}
              message={t('firm.emptyHint')}
            >
              <Button icon="plus" label={t('firm.add')} onPress={openForm} />
            </EmptyState>
          )
        }
      />
    </ScreenLayout>
  );
}
