import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import {
  ListRow,
  ListSection,
  Notice,
  ScreenLayout,
  ScrollContent,
} from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDraftValue } from '@kulis/app/src/store/hooks';

import { useDraftDiscard } from '../hooks/useDraftDiscard';
import {
  getFormDraftKey,
  getLineDraftKey,
  type LineDraft,
} from '../returnDrafts';
import { ReturnListRow } from './ReturnListRow';

/** Shows the draft of a line that has been taken off the loading list. It stays until the user discards it. */
export function UndispatchedLine({
  saleLine,
}: {
  saleLine: SaleLine;
}): ReactElement {
  const { t } = useTranslation(['returns', 'loadingList']);
  const navigation = useAppNavigation();
  const discardDrafts = useDraftDiscard();
  const { id, saleId } = saleLine;
  const draftKey = getLineDraftKey(saleId, id);
  const draft = useDraftValue<LineDraft>(draftKey);

  async function discardResult(): Promise<void> {
    if (await discardDrafts([draftKey, getFormDraftKey(saleId, id)])) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout title={t('form.title')}>
      <ScrollContent>
        <Notice
          tone="amber"
          message={t('form.undispatched')}
          actionLabel={t('loadingList:title')}
          onPress={() => navigation.navigate('LoadingList', { saleId })}
        />
        <ListSection>
          <ReturnListRow item={{ saleLine, returnLine: draft?.line ?? null }} />
        </ListSection>
        <ListSection>
          <ListRow
            title={t('form.discard')}
            titleColor="danger"
            onPress={discardResult}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
