import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useUnsavedText } from '../hooks/useReturnDrafts';

export function UnsavedReturnNotice({
  saleId,
}: {
  saleId: string;
}): ReactElement | null {
  const { t } = useTranslation('returns');
  const navigation = useAppNavigation();
  const unsavedText = useUnsavedText(saleId);
  return unsavedText ? (
    <Notice
      tone="amber"
      icon="clipboard-edit-outline"
      message={`${t('check.title')}: ${unsavedText}`}
      actionLabel={t('review')}
      onPress={() => navigation.navigate('ReturnCheck', { saleId })}
    />
  ) : null;
}
