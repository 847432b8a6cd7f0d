import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canRequestSignature, isAddedSale } from '@kulis/domain';
import {
  Badge,
  IconTile,
  ListRow,
  ListSection,
  SyncBadge,
} from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { useHandover } from '../hooks/useHandover';
import { useLineCounts } from '../hooks/useLineCounts';
import { SignatureDrawing } from './SignatureDrawing';

interface SignatureSectionProps {
  sale: LocalSale;
  onShareNote(): void;
  /** Shares the section with the signatures. */
  leadingRow: ReactElement | null;
}

export function SignatureSection(
  props: SignatureSectionProps,
): ReactElement | null {
  const { sale, leadingRow } = props;
  // A quote that is being edited must not rebuild its handover after every line.
  return canRequestSignature(sale) || isAddedSale(sale) || sale.signatures ? (
    <SignatureRows {...props} />
  ) : (
    leadingRow && <ListSection>{leadingRow}</ListSection>
  );
}

function SignatureRows({
  sale,
  onShareNote,
  leadingRow,
}: SignatureSectionProps): ReactElement | null {
  const { t } = useTranslation('signatures');
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormatter();
  const formatCounts = useLineCounts();
  const writes = usePendingWrites();
  const handover = useHandover(sale);
  const { signatures, unsignedLines, corrections } = handover;
  const canSign =
    canRequestSignature(sale) &&
    handover.areSignaturesLoaded &&
    unsignedLines.length > 0;
  if (!leadingRow && !canSign && signatures.length === 0) {
    return null;
  }
  return (
    <ListSection
      footer={
        handover.areLinkedSalesLoaded && corrections.length > 0
          ? t('corrected', { count: corrections.length })
          : undefined
      }
    >
      {leadingRow}
      {signatures.map(({ id, path, signerName, signedAt, lines }) => (
        <ListRow
          key={id}
          leading={
            <SignatureDrawing
              path={path}
              strokeWidth={24}
              style={styles.thumbnail}
            />
          }
          title={t('signedBy', { name: signerName })}
          subtitle={`${formatTimestamp(signedAt)}\n${formatCounts(lines)}`}
          onPress={onShareNote}
        >
          {writes.some(write => write.entityId === id) && (
            <SyncBadge syncState="pending" />
          )}
        </ListRow>
      ))}
      {canSign && (
        <ListRow
          leading={<IconTile name="draw-pen" tone="blue" />}
          title={t('getSignature')}
          onPress={() => navigation.navigate('Handover', { saleId: sale.id })}
        >
          {signatures.length > 0 && (
            <Badge
              tone="amber"
              label={t('unsigned', { counts: formatCounts(unsignedLines) })}
            />
          )}
        </ListRow>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, marginHorizontal: -8 },
});
