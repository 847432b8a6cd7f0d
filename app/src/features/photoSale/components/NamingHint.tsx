import { ScrollView } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@kulis/app/src/components';

export function NamingHint(): ReactElement {
  const { t } = useTranslation('photoSale');
  return (
    <ScrollView>
      <EmptyState
        icon="tag-text-outline"
        title={t('hintTitle')}
        message={t('hintMessage')}
      />
    </ScrollView>
  );
}
