import { useTranslation } from 'react-i18next';

import { type SaleLine, sumQuantities } from '@kulis/domain';
import type { Confirmation } from '@kulis/app/src/hooks/useAlerts';
import { useSingleConfirmation } from '@kulis/app/src/hooks/useSingleConfirmation';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { buildBulkCheckIn } from '../draftEdits';
import { buildLineStates, hasNoResult } from '../lineStates';
import type { ReturnScope } from '../returnScope';
import { useDeliveryLabel } from './useDeliveryLabel';
import { useDraftEdit } from './useDraftEdit';

export interface BulkSelection {
  scope: ReturnScope;
  /** The listed lines that the search and the filter show, of all deliveries or of one. */
  lines: SaleLine[];
  search: string;
}

interface BulkCheckIn {
  isAvailable: boolean;
  confirmAndCheckIn(): Promise<void>;
}

/** "Mark the rest as back": checks in those of `lines` about which nothing is recorded. */
export function useBulkCheckIn({
  scope,
  lines,
  search,
}: BulkSelection): BulkCheckIn {
  const { t } = useTranslation('returns');
  const { store, device } = useUserServices();
  const confirmAction = useSingleConfirmation();
  const editDrafts = useDraftEdit();
  const getDeliveryLabel = useDeliveryLabel(scope);
  const isAvailable = useAppSelector(({ drafts }) =>
    lines.some(line => hasNoResult(line, scope.savedLines, drafts)),
  );

  function selectRemainingLines(candidateLines: SaleLine[]): SaleLine[] {
    const { drafts } = store.getState();
    return candidateLines.filter(line =>
      hasNoResult(line, scope.savedLines, drafts),
    );
  }

  function buildConfirmation(remainingLines: SaleLine[]): Confirmation {
    const saleCount = new Set(remainingLines.map(line => line.saleId)).size;
    const unitCount = sumQuantities(remainingLines);
    const paragraphs = [
      saleCount > 1
        ? t('bulk.deliveries', { count: saleCount })
        : getDeliveryLabel(remainingLines[0].saleId),
      search && t('bulk.search', { search }),
      t('bulk.message', { count: unitCount }),
    ];
    return {
      title: t('bulk.title', { count: remainingLines.length }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('bulk.confirm'),
    };
  }

  async function confirmAndCheckIn(): Promise<void> {
    const remainingLines = selectRemainingLines(lines);
    if (remainingLines.length === 0) {
      return;
    }
    const isConfirmed = await confirmAction(buildConfirmation(remainingLines));
    if (isConfirmed) {
      device.haptics.triggerFeedback('success');
      await editDrafts(
        buildBulkCheckIn(
          buildLineStates(
            selectRemainingLines(remainingLines),
            scope.savedLines,
            [],
          ),
        ),
      );
    }
  }

  return { isAvailable, confirmAndCheckIn };
}
