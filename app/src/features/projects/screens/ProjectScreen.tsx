import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  canDeleteSale,
  isOutstanding,
  isRental,
  type ProjectReference,
} from '@kulis/domain';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  GroupedList,
  Notice,
  QueryFallback,
  ScreenLayout,
  Text,
} from '@kulis/app/src/components';
import { FirmLink } from '@kulis/app/src/features/directory/components/FirmLink';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import {
  type ProjectState,
  useProject,
} from '@kulis/app/src/features/sales/hooks/useProject';
import { listProjects } from '@kulis/app/src/features/sales/localProjects';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { SPACING } from '@kulis/app/src/theme';

import { CallChip, ReminderChip } from '../components/ContactChips';
import { ProjectItemRow } from '../components/ProjectItemRow';
import { ProjectLinks } from '../components/ProjectLinks';
import { ProjectNotices } from '../components/ProjectNotices';
import { useOutstandingReport } from '../hooks/useOutstandingReport';
import {
  PROJECT_LIST_NAMES,
  type ProjectListName,
  useProjectLists,
} from '../hooks/useProjectLists';

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactElement {
  const { t } = useTranslation('projects');
  const state = useProject(route.params.saleId);
  if (!state.project) {
    return (
      <ScreenLayout title={t('title')}>
        <QueryFallback query={state.query} />
      </ScreenLayout>
    );
  }
  // A queued write names the project by one of its sales, and a Draft can be deleted meanwhile.
  const permanentSale = state.sales
    .filter(sale => !canDeleteSale(sale.status))
    .at(-1);
  return (
    <Project
      {...state}
      project={state.project}
      saleId={permanentSale?.id ?? route.params.saleId}
    />
  );
}

function Project({
  saleId,
  project,
  sales,
  openSales,
  unloadedCount,
  isLoading,
  fetchUnloaded,
  query,
}: ProjectState & { saleId: string; project: ProjectReference }): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const lists = useProjectLists(project, sales, openSales);
  const report = useOutstandingReport(saleId, sales);
  const [chosenListName, setChosenListName] = useState<ProjectListName>();
  const listName =
    chosenListName ??
    (sales.some(isOutstanding) ? 'outstanding' : 'deliveries');
  const latestRental = listProjects(sales.filter(isRental)).at(0);
  const isIncomplete = listName === 'outstanding' && unloadedCount > 0;

  return (
    <ScreenLayout
      title={t('title')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('rename.title'),
          onPress: () => navigation.navigate('ProjectForm', { saleId }),
        },
      ]}
      footer={
        <Button
          icon="plus"
          label={t('nextDelivery')}
          onPress={() =>
            navigation.navigate('SaleForm', {
              previousSaleId: latestRental?.id ?? saleId,
            })
          }
        />
      }
    >
      <GroupedList
        groups={lists[listName].groups}
        query={{ ...query, data: query.error ? query.data : sales }}
        header={
          <>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {project.projectName}
              </Text>
              <FirmLink firmId={project.firmId} firmName={project.firmName} />
            </View>
            <ChipRow>
              {latestRental && <CallChip sale={latestRental} />}
              {openSales.length > 0 && unloadedCount === 0 && (
                <ReminderChip openSales={openSales.map(({ sale }) => sale)} />
              )}
            </ChipRow>
            <ProjectNotices sales={sales} openSales={openSales} />
            <ProjectLinks sales={sales} onShareReport={report.shareReport} />
            <View style={styles.listChips}>
              <ChipRow>
                {PROJECT_LIST_NAMES.map(name => (
                  <Chip
                    key={name}
                    label={`${t(`lists.${name}`)} · ${lists[name].count}`}
                    isSelected={name === listName}
                    onPress={() => setChosenListName(name)}
                  />
                ))}
              </ChipRow>
            </View>
            {isIncomplete && (
              <Notice
                tone={isLoading ? 'neutral' : 'amber'}
                message={t('unloaded', { count: unloadedCount })}
                actionLabel={t(isLoading ? 'common:loading' : 'common:retry')}
                onPress={fetchUnloaded}
              />
            )}
          </>
        }
        renderItem={item => <ProjectItemRow item={item} />}
        emptyState={
          isIncomplete ? undefined : (
            <EmptyState
              icon="movie-open-outline"
              tone="neutral"
              title={t(`empty.${listName}`)}
            />
          )
        }
      />
      <DocumentProgressOverlay progress={report.progress} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
  listChips: { marginTop: SPACING.md, marginBottom: -SPACING.sm },
});
