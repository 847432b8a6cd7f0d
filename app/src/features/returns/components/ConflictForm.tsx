import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  GroupedList,
  Notice,
  ScreenLayout,
} from '@kulis/app/src/components';

import { useDeliveryLabel } from '../hooks/useDeliveryLabel';
import type { ReturnSave } from '../hooks/useReturnSave';
import type { ConflictChoices } from '../rejectedSaves';
import type { ReturnScope } from '../returnScope';
import { ConflictCard } from './ConflictCard';

/** The rejected save stays in the queue until every line is resolved, so leaving loses nothing. */
export function ConflictForm({
  scope,
  save,
}: {
  scope: ReturnScope;
  save: ReturnSave;
}): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const [choices, setChoices] = useState<ConflictChoices>({});
  const getDeliveryLabel = useDeliveryLabel(scope);
  const groups = save.conflicts.map(conflict => ({
    key: conflict.saleLine.id,
    title: getDeliveryLabel(conflict.saleLine.saleId),
    items: [{ id: conflict.saleLine.id, conflict }],
  }));
  const openCount = groups.filter(({ key }) => !choices[key]).length;

  return (
    <ScreenLayout
      title={t('conflict.title')}
      footer={
        <Button
          label={
            openCount > 0
              ? t('conflict.openCount', { count: openCount })
              : t('common:save')
          }
          isDisabled={openCount > 0}
          isLoading={save.status !== 'editing'}
          onPress={() => save.resolveConflicts(choices)}
        />
      }
    >
      <GroupedList
        groups={groups}
        header={
          <Notice
            tone="amber"
            icon="account-multiple-outline"
            message={t('conflict.message')}
          />
        }
        renderItem={({ id, conflict }) => (
          <ConflictCard
            conflict={conflict}
            choice={choices[id]}
            onChoose={choice => setChoices({ ...choices, [id]: choice })}
          />
        )}
      />
    </ScreenLayout>
  );
}
