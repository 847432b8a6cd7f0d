import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Firm, haveDifferentTaxNumbers } from '@kulis/domain';
import {
  GroupedList,
  NoResults,
  Notice,
  PickerSheet,
  SearchField,
} from '@kulis/app/src/components';
import { FirmRow } from '@kulis/app/src/features/directory/components/FirmRow';
import { useFirms } from '@kulis/app/src/features/directory/hooks/useDirectory';
import { useFirmSearch } from '@kulis/app/src/features/directory/hooks/useFirmSearch';
import { useSimilarFirms } from '@kulis/app/src/features/directory/hooks/useSimilarFirms';
import { useSingleConfirmation } from '@kulis/app/src/hooks/useSingleConfirmation';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

interface MergeSheetProps {
  sourceFirm: Firm;
  onClose(): void;
}

/** Chooses the firm that sourceFirm is merged into, and queues the merge after a confirmation. */
export function MergeSheet({
  sourceFirm,
  onClose,
}: MergeSheetProps): ReactElement {
  const { t } = useTranslation(['firmDetail', 'directory']);
  const confirmAction = useSingleConfirmation();
  const submitWrite = useWriteAction();
  const { firms } = useFirms();
  const [search, setSearch] = useState('');
  const otherFirms = useMemo(
    () => firms.filter(firm => firm.id !== sourceFirm.id),
    [firms, sourceFirm.id],
  );
  const similarFirms = useSimilarFirms(sourceFirm.name, otherFirms);
  const matchingFirms = useFirmSearch(otherFirms, search);

  function confirmMerge(targetFirm: Firm): Promise<boolean> {
    const names = { source: sourceFirm.name, target: targetFirm.name };
    const paragraphs: string[] = [t('merge.confirmationMessage', names)];
    if (haveDifferentTaxNumbers(sourceFirm, targetFirm)) {
      paragraphs.unshift(
        t('merge.taxWarning', {
          source: sourceFirm.taxNo,
          target: targetFirm.taxNo,
        }),
      );
    }
    return confirmAction({
      title: t('merge.confirmationTitle', names),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('merge.confirm'),
      isDestructive: true,
    });
  }

  async function chooseTarget(targetFirm: Firm): Promise<void> {
    if (await confirmMerge(targetFirm)) {
      onClose();
      await submitWrite({
        subject: `${sourceFirm.name} → ${targetFirm.name}`,
        operation: { type: 'mergeFirm', firmId: targetFirm.id, sourceFirm },
      });
    }
  }

  return (
    <PickerSheet title={t('merge.title')} onClose={onClose}>
      <SearchField
        value={search}
        placeholder={t('directory:firm.searchPlaceholder')}
        onChangeText={setSearch}
      />
      <GroupedList
        header={
          <Notice
            tone="blue"
            icon="call-merge"
            message={t('merge.hint', { name: sourceFirm.name })}
          />
        }
        groups={[
          {
            key: 'similar',
            title: t('directory:firm.similar'),
            items: matchingFirms.filter(firm => similarFirms.includes(firm)),
          },
          {
            key: 'other',
            title: t('merge.otherFirms'),
            items: matchingFirms.filter(firm => !similarFirms.includes(firm)),
          },
        ]}
        renderItem={firm => (
          <FirmRow
            firm={firm}
            onPress={() => {
              void chooseTarget(firm);
            }}
          />
        )}
        emptyState={<NoResults />}
      />
    </PickerSheet>
  );
}
