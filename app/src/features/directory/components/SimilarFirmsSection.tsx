import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Firm } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useSimilarFirms } from '../hooks/useSimilarFirms';
import { FirmRow } from './FirmRow';

interface SimilarFirmsSectionProps {
  typedName: string;
  editedFirmId: string;
  firms: Firm[];
}

/** Proposes the existing firms that typedName may mean. Choosing one opens its form instead. */
export function SimilarFirmsSection({
  typedName,
  editedFirmId,
  firms,
}: SimilarFirmsSectionProps): ReactElement | null {
  const { t } = useTranslation('directory');
  const navigation = useAppNavigation();
  const otherFirms = useMemo(
    () => firms.filter(firm => firm.id !== editedFirmId),
    [firms, editedFirmId],
  );
  const similarFirms = useSimilarFirms(typedName, otherFirms);
  if (similarFirms.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('firm.similar')} footer={t('firm.similarHint')}>
      {similarFirms.map(firm => (
        <FirmRow
          key={firm.id}
          firm={firm}
          onPress={() => navigation.replace('FirmForm', { firmId: firm.id })}
        />
      ))}
    </ListSection>
  );
}
