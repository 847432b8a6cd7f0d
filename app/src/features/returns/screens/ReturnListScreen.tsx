import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildChargeLines, summarizeReturnCheck } from '@kulis/domain';
import {
  Button,
  GroupedList,
  Notice,
  ScreenLayout,
} from '@kulis/app/src/components';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { useSaleDocuments } from '@kulis/app/src/features/documents/hooks/useSaleDocuments';
import { DepositReturnSection } from '@kulis/app/src/features/salePricing/components/DepositReturnSection';
import {
  type LoadedSaleState,
  SaleLoader,
} from '@kulis/app/src/features/sales/components/SaleLoader';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { getSyncState } from '@kulis/app/src/sync/pendingWrite';

import { AddedSaleSection } from '../components/AddedSaleSection';
import { ChargeSection } from '../components/ChargeSection';
import { OverchargeNotices } from '../components/OverchargeNotices';
import { ReturnHeadline } from '../components/ReturnHeadline';
import { ReturnListRow } from '../components/ReturnListRow';
import { UnsavedReturnNotice } from '../components/UnsavedReturnNotice';
import { useChargeCreation } from '../hooks/useChargeCreation';
import { useCharges } from '../hooks/useCharges';
import { findRejectedSave } from '../rejectedSaves';
import {
  listGroupItems,
  RETURN_GROUP_NAMES,
  type ReturnListItem,
} from '../returnGroups';

export function ReturnListScreen({
  route,
}: ScreenProps<'ReturnList'>): ReactElement {
  const { t } = useTranslation('returns');
  const { saleId } = route.params;
  return (
    <SaleLoader saleId={saleId} title={t('list.title')}>
      {saleState => <ReturnList key={saleId} {...saleState} />}
    </SaleLoader>
  );
}

function ReturnList({ sale, writes, query }: LoadedSaleState): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { progress, shareReturnReport } = useSaleDocuments(sale.id);
  const language = useLanguage();
  const { charges, chargedLines, overcharges, isEveryChargeLoaded } =
    useCharges(sale);
  const createCharge = useChargeCreation(sale);
  const summary = useMemo(
    () => summarizeReturnCheck(sale.lines, sale.returnCheck?.lines ?? []),
    [sale.lines, sale.returnCheck],
  );
  const groups = useMemo(
    () =>
      RETURN_GROUP_NAMES.map(groupName => ({
        key: groupName,
        title: t(`condition.${groupName}`),
        detail: t('common:unitCount', { count: summary[groupName].unitCount }),
        items: listGroupItems(summary, groupName),
      })),
    [summary, t],
  );
  const rejectedSave = findRejectedSave(writes, sale.id);
  const hasDamageOrLoss =
    summary.damaged.lineCount + summary.missing.lineCount > 0;
  const unchargedLines = isEveryChargeLoaded
    ? buildChargeLines(sale, language, chargedLines)
    : null;
  const isComplete = summary.outstanding.lineCount === 0;

  const openCheck = (): void =>
    navigation.navigate('ReturnCheck', { saleId: sale.id });

  function renderMainAction(): ReactElement | null {
    if (!isComplete) {
      return <Button label={t('list.continueReturn')} onPress={openCheck} />;
    }
    return unchargedLines?.length ? (
      <Button label={t('list.charge')} onPress={createCharge} />
    ) : null;
  }

  return (
    <ScreenLayout
      title={t('list.title')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('list.correctReturn'),
          onPress: openCheck,
        },
        {
          icon: 'share-variant-outline',
          label: t('list.share'),
          onPress: shareReturnReport,
        },
      ]}
      footer={renderMainAction()}
    >
      <GroupedList
        groups={groups}
        query={query}
        renderItem={renderRow}
        header={
          <>
            {rejectedSave && (
              <Notice
                tone="red"
                icon="cloud-alert-outline"
                message={getErrorMessage(rejectedSave.failure)}
                actionLabel={t('review')}
                onPress={openCheck}
              />
            )}
            <OverchargeNotices charges={charges} overcharges={overcharges} />
            <UnsavedReturnNotice saleId={sale.id} />
            <ReturnHeadline
              sale={sale}
              summary={summary}
              syncState={getSyncState(
                writes.filter(
                  write => write.operation.type === 'saveReturnCheck',
                ),
              )}
            />
            {(hasDamageOrLoss || charges.length > 0) && (
              <ChargeSection
                charges={charges}
                unchargedLines={unchargedLines}
                onCharge={createCharge}
              />
            )}
            <AddedSaleSection sale={sale} />
            <DepositReturnSection sale={sale} />
          </>
        }
      />
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}

function renderRow(item: ReturnListItem): ReactElement {
  return <ReturnListRow item={item} />;
}
