import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Firm } from '@kulis/domain';
import {
  Button,
  Chip,
  EmptyState,
  GroupedList,
  ScreenLayout,
  SyncBadge,
  Text,
} from '@kulis/app/src/components';
import { buildFirmRestoration } from '@kulis/app/src/features/directory/directoryForm';
import { useFirms } from '@kulis/app/src/features/directory/hooks/useDirectory';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { resolveFirmId } from '@kulis/app/src/features/directory/mergedFirms';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { useDocumentMenu } from '@kulis/app/src/features/documents/hooks/useDocumentMenu';
import { UnpaidInvoiceRow } from '@kulis/app/src/features/invoices/components/UnpaidInvoiceRow';
import { ProjectRow } from '@kulis/app/src/features/sales/components/ProjectRow';
import { MissingRecordScreen } from '@kulis/app/src/forms';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import type { LocalRecord } from '@kulis/app/src/sync/pendingRecords';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';
import { SPACING } from '@kulis/app/src/theme';

import { FirmDetails } from '../components/FirmDetails';
import { FirmSaleRow } from '../components/FirmSaleRow';
import { FirmTotals } from '../components/FirmTotals';
import { MergeSheet } from '../components/MergeSheet';
import { useCloseAfterDeletion } from '../hooks/useCloseAfterDeletion';
import {
  FIRM_LIST_NAMES,
  type FirmListName,
  type FirmLists,
  useFirmLists,
} from '../hooks/useFirmLists';
import { useStatementExport } from '../hooks/useStatementExport';

type FirmListItem = FirmLists[FirmListName]['items'][number];

const LIST_LABEL_KEYS = {
  unpaid: 'invoices:payment.unpaid',
  uninvoiced: 'projects:uninvoiced',
  outstanding: 'projects:lists.outstanding',
  projects: 'projects:searchResults',
} as const;

/** After a merge the screen shows the firm that remains. */
export function FirmDetailScreen({
  route,
}: ScreenProps<'FirmDetail'>): ReactElement {
  const { t } = useTranslation('sales');
  const { firms, query } = useFirms();
  const firmId = resolveFirmId(
    useReferenceData().referenceData,
    route.params.firmId,
  );
  const firm = firms.find(({ id }) => id === firmId);
  useCloseAfterDeletion(firmId);
  return firm ? (
    <FirmDetail key={firm.id} firm={firm} />
  ) : (
    <MissingRecordScreen title={t('fields.firm')} listQuery={query} />
  );
}

function FirmDetail({ firm }: { firm: LocalRecord<Firm> }): ReactElement {
  const { t } = useTranslation([
    'firmDetail',
    'common',
    'directory',
    'invoices',
    'projects',
    'sales',
  ]);
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const showDocumentMenu = useDocumentMenu();
  const submitWrite = useWriteAction();
  const { progress, shareStatement } = useStatementExport(firm);
  const lists = useFirmLists(firm);
  const [isMerging, setIsMerging] = useState(false);
  const [chosenListName, setChosenListName] = useState<FirmListName>();
  const hasItems = (name: FirmListName): boolean =>
    lists[name].items.length > 0;
  const listName =
    chosenListName ?? FIRM_LIST_NAMES.find(hasItems) ?? 'projects';
  const { items, query } = lists[listName];
  const queries = FIRM_LIST_NAMES.map(name => lists[name].query);
  const openForm = (): void =>
    navigation.navigate('FirmForm', { firmId: firm.id });

  function showMenu(): void {
    const restoration = {
      label: t('directory:restore'),
      onPress: () =>
        submitWrite({
          subject: firm.name,
          operation: buildFirmRestoration(firm.id, { name: firm.name }),
        }),
    };
    showActionMenu([
      { label: t('merge.action'), onPress: () => setIsMerging(true) },
      ...(firm.isArchived ? [restoration] : []),
    ]);
  }

  return (
    <ScreenLayout
      title={t('sales:fields.firm')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('directory:firm.edit'),
          onPress: openForm,
        },
        {
          icon: 'dots-horizontal',
          label: t('common:moreActions'),
          onPress: showMenu,
        },
      ]}
      footer={
        <Button
          icon="file-pdf-box"
          label={t('shareStatement')}
          onPress={() =>
            showDocumentMenu([
              {
                label: t('statement'),
                isExport: true,
                onPress: shareStatement,
              },
            ])
          }
        />
      }
    >
      <GroupedList<FirmListItem>
        groups={[{ key: listName, items }]}
        query={{
          ...query,
          // The totals come from the other lists too.
          error:
            query.error ?? queries.find(({ error }) => error)?.error ?? null,
          refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
        }}
        header={
          <>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {firm.isArchived
                  ? t('directory:archivedName', { name: firm.name })
                  : firm.name}
              </Text>
              <SyncBadge syncState={firm.syncState} />
            </View>
            <FirmTotals {...lists} />
            <FirmDetails firm={firm} onEdit={openForm} />
            <View style={styles.listChips}>
              {FIRM_LIST_NAMES.filter(
                name => name === listName || hasItems(name),
              ).map(name => (
                <Chip
                  key={name}
                  label={[t(LIST_LABEL_KEYS[name]), lists[name].items.length]
                    .filter(Boolean)
                    .join(' · ')}
                  isSelected={name === listName}
                  onPress={() => setChosenListName(name)}
                />
              ))}
            </View>
          </>
        }
        renderItem={renderListItem}
        emptyState={
          <EmptyState
            icon="domain"
            tone="neutral"
            title={t(`empty.${listName}`)}
          />
        }
      />
      {isMerging && (
        <MergeSheet sourceFirm={firm} onClose={() => setIsMerging(false)} />
      )}
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}

function renderListItem(item: FirmListItem): ReactElement {
  if ('invoiceNo' in item) {
    return <UnpaidInvoiceRow invoice={item} />;
  }
  return 'project' in item ? (
    <ProjectRow project={item.project} />
  ) : (
    <FirmSaleRow sale={item} />
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'flex-start',
    gap: 6,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
  listChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
