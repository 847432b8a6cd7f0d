import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import {
  Chip,
  EmptyState,
  GroupedList,
  type HeaderAction,
  NoResults,
  Notice,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { buildChecklistGroups, type ChecklistItem } from '../checklistGroups';
import { useDraftDiscard } from '../hooks/useDraftDiscard';
import type { ReturnSave } from '../hooks/useReturnSave';
import { useShownLines } from '../hooks/useShownLines';
import { findChangeKeys } from '../returnDrafts';
import type { ReturnScope } from '../returnScope';
import { BulkCheckInButton } from './BulkCheckInButton';
import { ChecklistFooter } from './ChecklistFooter';
import { ChecklistHint, ChecklistProgress } from './ChecklistProgress';
import { ChecklistRow } from './ChecklistRow';
import { DeliveryRow } from './DeliveryRow';

export interface ChecklistProps {
  scope: ReturnScope;
  query: QueryStatus;
  unloadedCount: number;
  save: ReturnSave;
}

export function Checklist({
  scope,
  query,
  unloadedCount,
  save,
}: ChecklistProps): ReactElement {
  const { t } = useTranslation(['returns', 'common', 'saleLines']);
  const { store } = useUserServices();
  const discardDrafts = useDraftDiscard();
  const hasDrafts = useAppSelector(
    state => findChangeKeys(state.drafts, ...scope.saleIds).length > 0,
  );
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [search, setSearch] = useState('');
  const { shownLines, shownListedLines, isFiltered, toggleFilter } =
    useShownLines(scope, search);
  const groups = useMemo(
    () => buildChecklistGroups(scope, shownLines, t('saleLines:groups.other')),
    [scope, shownLines, t],
  );

  const renderRow = useCallback(
    (item: ChecklistItem) =>
      'sale' in item ? (
        <DeliveryRow item={item} scope={scope} search={search} />
      ) : (
        <ChecklistRow
          saleLine={item}
          savedLine={scope.savedLines.get(item.id) ?? null}
        />
      ),
    [scope, search],
  );

  const bulkButton = (
    <BulkCheckInButton scope={scope} lines={shownListedLines} search={search} />
  );
  const header = (
    <>
      {unloadedCount > 0 && (
        <Notice
          tone="amber"
          icon="cloud-off-outline"
          message={t('check.unloaded', { count: unloadedCount })}
        />
      )}
      {!search && shownLines.length > 0 && <ChecklistHint />}
      {!search && bulkButton}
    </>
  );

  // The keyboard covers the footer, and raising the footer would leave a small phone no room for the rows.
  const headerAction: HeaderAction = isKeyboardVisible
    ? {
        label: t('common:save'),
        isEmphasized: true,
        isLoading: save.status !== 'editing',
        onPress: save.saveDrafts,
      }
    : {
        icon: 'delete-outline',
        label: t('check.discard'),
        onPress: () =>
          discardDrafts(
            findChangeKeys(store.getState().drafts, ...scope.saleIds),
          ),
      };

  return (
    <ScreenLayout
      title={t('check.title')}
      actions={hasDrafts ? [headerAction] : undefined}
      footer={<ChecklistFooter scope={scope} save={save} />}
    >
      <ChecklistProgress scope={scope} />
      <SearchField
        value={search}
        placeholder={t('searchPlaceholder')}
        accessory={
          <Chip
            label={t('condition.outstanding')}
            trailingIcon="filter-variant"
            isSelected={isFiltered}
            onPress={toggleFilter}
          />
        }
        onChangeText={setSearch}
      />
      {/* The key starts a new search or filter at its first row. */}
      <GroupedList
        key={`${search !== ''}/${isFiltered}`}
        groups={groups}
        query={query}
        renderItem={renderRow}
        header={header}
        footer={search !== '' && bulkButton}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="check-all"
              tone="green"
              title={t('check.nothingOutstanding')}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
