import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  foldName,
  type FollowUpKind,
  isRental,
  normalizeName,
} from '@kulis/domain';
import {
  EmptyState,
  GroupedList,
  ListRow,
  SearchField,
  SyncBadge,
} from '@kulis/app/src/components';
import { FollowUpBadge } from '@kulis/app/src/features/sales/components/StatusBadge';
import { useSaleList } from '@kulis/app/src/features/sales/hooks/useSaleList';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import { usePurchaseList } from '../hooks/usePurchaseList';
import type { ProjectChoice } from '../purchaseForm';
import { listRecentProjects } from '../purchaseList';

interface ProjectOption {
  id: string;
  project: ProjectChoice;
  subtitle?: string | null;
  isTyped?: boolean;
  isUnsent?: boolean;
  followUpKind?: FollowUpKind | null;
}

interface ProjectPickerProps {
  selectedProject: ProjectChoice;
  onSelect(project: ProjectChoice): void;
}

export function ProjectPicker({
  selectedProject,
  onSelect,
}: ProjectPickerProps): ReactElement {
  const { t } = useTranslation('purchases', { keyPrefix: 'projectPicker' });
  const { formatDate } = useFormatters();
  const [search, setSearch] = useState('');
  const { sales, query } = useSaleList({ search });
  const { purchases } = usePurchaseList({});
  const typedName = normalizeName(search);

  const recentOptions = listRecentProjects(purchases, typedName).map(
    purchase => ({
      id: purchase.id,
      project: purchase,
      subtitle: purchase.saleId ? purchase.firmName : t('withoutSale'),
    }),
  );
  // A damage charge repeats the firm and the project of its rental.
  const saleOptions = sales.filter(isRental).map(sale => ({
    id: sale.id,
    project: { ...sale, saleId: sale.id },
    subtitle: `${formatSaleCaption(sale)} · ${formatDate(sale.deliveryDate)}`,
    isUnsent: sale.saleNumber === null,
    followUpKind: sale.followUpKind,
  }));
  const isNewName =
    typedName !== '' &&
    recentOptions.every(
      ({ project }) => foldName(project.projectName) !== foldName(typedName),
    );
  const typedOption = {
    id: 'typed',
    project: { saleId: null, projectName: typedName },
    isTyped: true,
  };

  function renderOption({
    project,
    subtitle,
    isTyped,
    isUnsent,
    followUpKind = null,
  }: ProjectOption): ReactElement {
    if (isTyped) {
      return (
        <ListRow
          titleColor="accent"
          title={t('useTypedName', { name: typedName })}
          onPress={() => onSelect(project)}
        />
      );
    }
    return (
      <ListRow
        title={project.projectName}
        subtitle={subtitle}
        isSelected={
          project.saleId === selectedProject.saleId &&
          project.projectName === selectedProject.projectName
        }
        onPress={() => onSelect(project)}
      >
        {(isUnsent || followUpKind) && (
          <>
            <FollowUpBadge kind={followUpKind} />
            {isUnsent && <SyncBadge syncState="pending" />}
          </>
        )}
      </ListRow>
    );
  }

  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        value={search}
        placeholder={t('searchPlaceholder')}
        onChangeText={setSearch}
      />
      <GroupedList<ProjectOption>
        groups={[
          { key: 'typed', items: isNewName ? [typedOption] : [] },
          { key: 'recent', title: t('recentProjects'), items: recentOptions },
          { key: 'sales', title: t('sales'), items: saleOptions },
        ]}
        query={query}
        renderItem={renderOption}
        emptyState={<EmptyState icon="movie-open-outline" title={t('empty')} />}
      />
    </>
  );
}
