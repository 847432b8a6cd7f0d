import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildHandoverContent,
  type HandoverContent,
  type SignatureInput,
} from '@kulis/domain';
import {
  Button,
  EmptyState,
  ListRow,
  ListSection,
  Notice,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { getDraftFields } from '@kulis/app/src/storage/draftHandler';
import type { Draft } from '@kulis/app/src/storage/draftsSlice';

import { HandoverReview } from '../components/HandoverReview';
import { SignatureForm } from '../components/SignatureForm';
import { getSignatureDraftKey } from '../draftHandlers';
import { useHandover } from '../hooks/useHandover';
import { useLineCounts } from '../hooks/useLineCounts';

export function HandoverScreen({
  route,
}: ScreenProps<'Handover'>): ReactElement {
  const { t } = useTranslation('signatures');
  return (
    <SaleLoader saleId={route.params.saleId} title={t('title')}>
      {({ sale }) => <HandoverSteps sale={sale} />}
    </SaleLoader>
  );
}

/** The review follows the sale. Sign fixes its content, so that no refresh changes what is being signed. */
function HandoverSteps({ sale }: { sale: LocalSale }): ReactElement {
  const { store } = useUserServices();
  const [restoredContent] = useState(() =>
    findSignedContent(store.getState().drafts[getSignatureDraftKey(sale.id)]),
  );
  const [content, setContent] = useState(restoredContent);
  if (!content) {
    return <ReviewStep sale={sale} onSign={setContent} />;
  }
  return (
    <SignatureForm
      sale={sale}
      content={content}
      // The next signer has not seen the restored content.
      onClear={content === restoredContent ? () => setContent(null) : undefined}
    />
  );
}

function findSignedContent(draft: Draft | undefined): HandoverContent | null {
  return draft && getDraftFields<SignatureInput>(draft).path
    ? (draft.baseRecord as HandoverContent)
    : null;
}

interface ReviewStepProps {
  sale: LocalSale;
  onSign(content: HandoverContent): void;
}

function ReviewStep({ sale, onSign }: ReviewStepProps): ReactElement {
  const { t } = useTranslation('signatures');
  const formatCounts = useLineCounts();
  const { signatures, unsignedLines, areLinkedSalesLoaded } = useHandover(sale);
  const terms = useReferenceData().referenceData?.terms ?? null;
  const content = buildHandoverContent(sale, unsignedLines, terms);
  if (unsignedLines.length === 0) {
    return (
      <ScreenLayout title={t('title')}>
        <EmptyState icon="check" tone="green" title={t('nothingToSign')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <Button
          icon="draw-pen"
          label={t('sign')}
          onPress={() => onSign(content)}
        />
      }
    >
      <HandoverReview
        content={content}
        header={
          <>
            <ListSection footer={t('instruction')}>
              <ListRow
                isEmphasized
                title={formatCounts(unsignedLines)}
                subtitle={`${sale.projectName} · ${sale.firmName}`}
              />
            </ListSection>
            {signatures.length > 0 && (
              <Notice
                tone="blue"
                icon="information-outline"
                message={t('onlyUnsigned')}
              />
            )}
            {!areLinkedSalesLoaded && (
              <Notice tone="amber" message={t('incomplete')} />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
