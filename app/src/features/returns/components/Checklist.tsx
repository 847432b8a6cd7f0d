import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { indexReturnLines, matchesSearch, type SaleLine } from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import {
  Chip,
  EmptyState,
  GroupedList,
  type HeaderAction,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { useDraftEdit } from '../hooks/useDraftEdit';
import type { ReturnSave } from '../hooks/useReturnSave';
import {
  buildLineDraftDeletions,
  buildLineStates,
  countChangedLines,
  findLineDrafts,
  getCurrentLine,
} from '../returnDrafts';
import { isChecked } from '../returnLines';
import { ChecklistFooter } from './ChecklistFooter';
import { ChecklistHint, ChecklistProgress } from './ChecklistProgress';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistProps {
  sale: LocalSale;
  query: QueryStatus;
  save: ReturnSave;
}

export function Checklist({ sale, query, save }: ChecklistProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const { store } = useUserServices();
  const { confirmAction } = useAlerts();
  const editDrafts = useDraftEdit();
  const hasDrafts = useAppSelector(
    state => countChangedLines(state.drafts, sale.id) > 0,
  );
  const savedLines = useMemo(
    () => indexReturnLines(sale.returnCheck),
    [sale.returnCheck],
  );
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [search, setSearch] = useState('');
  // A snapshot from when the filter was turned on, so that a line stays in place after it is checked in.
  const [outstandingLines, setOutstandingLines] = useState<SaleLine[] | null>(
    null,
  );

  const groups = useMemo(() => {
    // A search hides the filter's chip, so it covers every line.
    const items = search
      ? sale.lines.filter(line => matchesSearch(line.itemName, search))
      : (outstandingLines ?? sale.lines);
    return [{ key: 'lines', items }];
  }, [outstandingLines, sale.lines, search]);

  const renderRow = useCallback(
    (saleLine: SaleLine) => (
      <ChecklistRow
        saleLine={saleLine}
        savedLine={savedLines.get(saleLine.id) ?? null}
      />
    ),
    [savedLines],
  );

  function listOutstandingLines(): SaleLine[] {
    return buildLineStates(
      sale.lines,
      savedLines,
      findLineDrafts(store.getState().drafts, sale.id),
    )
      .filter(lineState => !isChecked(getCurrentLine(lineState)))
      .map(({ saleLine }) => saleLine);
  }

  async function discardDrafts(): Promise<void> {
    const confirmation = {
      title: t('common:form.discardTitle'),
      message: t('check.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) {
      await editDrafts(
        buildLineDraftDeletions(store.getState().drafts, sale.id),
      );
    }
  }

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
        onPress: discardDrafts,
      };

  return (
    <ScreenLayout
      title={t('check.title')}
      actions={hasDrafts ? [headerAction] : undefined}
      footer={<ChecklistFooter sale={sale} save={save} />}
    >
      <ChecklistProgress sale={sale} />
      <SearchField
        value={search}
        placeholder={t('searchPlaceholder')}
        accessory={
          <Chip
            label={t('condition.outstanding')}
            trailingIcon="filter-variant"
            isSelected={outstandingLines !== null}
            onPress={() =>
              setOutstandingLines(
                outstandingLines ? null : listOutstandingLines(),
              )
            }
          />
        }
        onChangeText={setSearch}
      />
      {/* The key starts a new search or filter at its first row. */}
      <GroupedList
        key={`${search !== ''}/${outstandingLines !== null}`}
        groups={groups}
        query={query}
        renderItem={renderRow}
        header={!search && <ChecklistHint />}
        emptyState={
          search ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('common:noResults')}
            />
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
