import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines, isRental } from '@kulis/domain';
import {
  EmptyState,
  GroupedList,
  ScreenLayout,
} from '@kulis/app/src/components';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { useSaleDocuments } from '@kulis/app/src/features/documents/hooks/useSaleDocuments';
import { useLineAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import { SaleShortcuts } from '@kulis/app/src/features/projects/components/SaleShortcuts';
import { GroupedLineCount } from '@kulis/app/src/features/saleLines/components/GroupedLineCount';
import { SaleLineRow } from '@kulis/app/src/features/saleLines/components/SaleLineRow';
import { useLineGroups } from '@kulis/app/src/features/saleLines/hooks/useLineGroups';
import {
  type LoadedSaleState,
  SaleLoader,
} from '@kulis/app/src/features/sales/components/SaleLoader';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { getSyncState } from '@kulis/app/src/sync/pendingWrite';

import { DeliverySection } from '../components/DeliverySection';
import { HandoverSection } from '../components/HandoverSection';
import { SaleAmounts } from '../components/SaleAmounts';
import { SaleFooter } from '../components/SaleFooter';
import { SaleHeading } from '../components/SaleHeading';
import { FooterLinks, SaleLinks } from '../components/SaleLinks';
import { SaleNotices } from '../components/SaleNotices';
import { useSaleActionContext } from '../hooks/useSaleActionContext';
import { useSaleActions } from '../hooks/useSaleActions';
import { getCameraShortcut, getNextAction } from '../saleActions';

export function SaleDetailScreen({
  route,
}: ScreenProps<'SaleDetail'>): ReactElement {
  const { t } = useTranslation('saleDetail');
  return (
    <SaleLoader saleId={route.params.saleId} title={t('unnumberedTitle')}>
      {saleState => <SaleDetail key={saleState.sale.id} {...saleState} />}
    </SaleLoader>
  );
}

function SaleDetail({ sale, writes, query }: LoadedSaleState): ReactElement {
  const { t } = useTranslation(['saleDetail', 'sales', 'common']);
  const navigation = useAppNavigation();
  const context = useSaleActionContext(sale);
  const nextAction = getNextAction(context);
  const documents = useSaleDocuments(sale.id);
  const { runAction, openMenu } = useSaleActions(context, documents);
  const groups = useLineGroups(sale.lines, writes);
  const getWarning = useLineAvailability(sale);

  return (
    <ScreenLayout
      title={
        sale.saleNumber
          ? t('title', { saleNumber: sale.saleNumber })
          : t('unnumberedTitle')
      }
      actions={[
        {
          icon: 'pencil-outline',
          label: t('sales:editSale'),
          onPress: () => navigation.navigate('SaleForm', { saleId: sale.id }),
        },
        {
          icon: 'dots-horizontal',
          label: t('common:moreActions'),
          onPress: openMenu,
        },
      ]}
      footer={
        nextAction && (
          <SaleFooter
            cameraAction={getCameraShortcut(context)}
            action={nextAction}
            isDisabled={documents.progress !== null}
            onPress={runAction}
            onPickItems={
              nextAction === 'photoSale' && isRental(sale)
                ? () => navigation.navigate('ItemPicker', { saleId: sale.id })
                : undefined
            }
          />
        )
      }
    >
      <GroupedList
        groups={groups}
        // The server does not have an unnumbered sale, so there is nothing to refresh.
        query={sale.saleNumber ? query : undefined}
        header={
          <>
            <SaleHeading sale={sale} syncState={getSyncState(writes)} />
            <SaleShortcuts sale={sale} />
            <SaleNotices sale={sale} writes={writes} />
            <DeliverySection sale={sale} />
            <HandoverSection
              sale={sale}
              onShareNote={documents.shareHandoverNote}
            />
            <SaleAmounts sale={sale} openDocument={documents.openDocument} />
            <SaleLinks sale={sale} />
          </>
        }
        footer={
          <>
            <GroupedLineCount lines={sale.lines} />
            <FooterLinks sale={sale} />
          </>
        }
        renderItem={({ line, lineNumber, syncState }) => (
          <SaleLineRow
            line={line}
            lineNumber={lineNumber}
            syncState={syncState}
            warning={getWarning(line)}
            isEditable={canEditLines(sale.status)}
          />
        )}
        emptyState={
          <EmptyState
            icon="camera-outline"
            title={t('noLines')}
            message={nextAction === 'photoSale' ? t('noLinesHint') : undefined}
          />
        }
      />
      <DocumentProgressOverlay progress={documents.progress} />
    </ScreenLayout>
  );
}
