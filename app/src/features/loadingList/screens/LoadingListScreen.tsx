import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  applyLoadingList,
  groupSaleLines,
  hasNamedGroup,
  setDispatchedQuantities,
} from '@kulis/domain';
import {
  GroupedList,
  ListRow,
  ListSection,
  Notice,
} from '@kulis/app/src/components';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import {
  FormFrame,
  RestoredDraftNotice,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import type { WriteFailure } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { LoadingRow } from '../components/LoadingRow';
import {
  createLoadingFormSchema,
  findInvalidLine,
  getLoadingCounts,
  listCountableLines,
  listLoadingCounts,
  type LoadingCounts,
} from '../loadingForm';

export function LoadingListScreen({
  route,
}: ScreenProps<'LoadingList'>): ReactElement {
  const { t } = useTranslation('loadingList');
  return (
    <SaleLoader saleId={route.params.saleId} title={t('title')}>
      {({ sale }) => <LoadingList key={sale.id} sale={sale} />}
    </SaleLoader>
  );
}

function LoadingList({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation(['loadingList', 'saleLines']);
  const user = useCurrentUser();
  const failedWrite = useFailedWrite(sale.id, ['saveLoadingList']);
  const lines = listCountableLines(sale);
  const savedCounts = getLoadingCounts(lines);
  const { form, layoutState } = useWriteForm({
    draftKey: `loadingList/${sale.id}`,
    failedWrite,
    baseRecord: savedCounts,
    schema: createLoadingFormSchema(lines),
    initialValues: getLoadingCounts(
      setDispatchedQuantities(lines, failedWrite?.operation.body.lines ?? []),
    ),
    buildWrite(values, pickChanges) {
      const now = new Date();
      const body = {
        lines: listLoadingCounts(lines, pickChanges(values)),
        occurredAt: now.toISOString(),
      };
      if (body.lines.length === 0) {
        return null;
      }
      // Throws what the server would answer, so that the form shows it offline too.
      applyLoadingList(sale, body, { user, now });
      return {
        subject: sale.projectName,
        operation: { type: 'saveLoadingList', saleId: sale.id, body },
      };
    },
  });
  const counts = useWatch({ control: form.control }) as LoadingCounts;
  const invalidLine = findInvalidLine(lines, counts);
  const conflictingCounts = (layoutState.saveError as WriteFailure | null)
    ?.currentValues as LoadingCounts | undefined;
  const groups = useMemo(() => {
    const lineGroups = groupSaleLines(sale.lines);
    const defaultTitle = hasNamedGroup(lineGroups)
      ? t('saleLines:groups.other')
      : undefined;
    return lineGroups.map(group => ({
      key: `group/${group.groupName ?? ''}`,
      title: group.groupName ?? defaultTitle,
      items: group.lines
        .filter(({ line }) => !line.isService)
        .map(numberedLine => ({ ...numberedLine, id: numberedLine.line.id })),
    }));
  }, [sale.lines, t]);

  return (
    <FormFrame title={t('title')} {...layoutState}>
      {invalidLine && (
        <Notice
          tone="red"
          message={t('invalidCount', {
            itemName: invalidLine.itemName,
            quantity: invalidLine.quantity,
          })}
        />
      )}
      <GroupedList
        groups={groups}
        header={
          <>
            {layoutState.isDraftRestored && <RestoredDraftNotice />}
            <ListSection>
              <ListRow title={formatSaleName(sale)} subtitle={t('hint')} />
            </ListSection>
          </>
        }
        renderItem={({ id, line, lineNumber }) => (
          <LoadingRow
            line={line}
            lineNumber={lineNumber}
            count={id in savedCounts ? (counts[id] ?? NaN) : null}
            conflictingCount={conflictingCounts?.[id]}
            onChange={form.setValue}
          />
        )}
      />
    </FormFrame>
  );
}
