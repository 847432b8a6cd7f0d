import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  isSameProject,
  projectChangesSchema,
  type ProjectReference,
} from '@kulis/domain';
import {
  ListSection,
  Notice,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useFirmProjects } from '@kulis/app/src/features/sales/hooks/useFirmProjects';
import { useProjectSales } from '@kulis/app/src/features/sales/hooks/useProjectSales';
import type { ProjectOperation } from '@kulis/app/src/features/sales/operations';
import { FormLayout, TextField, useWriteForm } from '@kulis/app/src/forms';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

const projectFormSchema = projectChangesSchema.pick({ projectName: true });

export function ProjectFormScreen({
  route,
}: ScreenProps<'ProjectForm'>): ReactElement {
  const { saleId } = route.params;
  const { t } = useTranslation('projects');
  const { project, sales, query } = useProjectSales(saleId);
  if (!project) {
    return (
      <ScreenLayout title={t('rename.title')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const { firmId, firmName, projectName } = project;
  return (
    <ProjectForm
      saleId={saleId}
      otherSaleIds={sales.map(sale => sale.id).filter(id => id !== saleId)}
      project={{ firmId, firmName, projectName }}
    />
  );
}

function ProjectForm({
  saleId,
  otherSaleIds,
  project,
}: Omit<ProjectOperation, 'type' | 'body'>): ReactElement {
  const { t } = useTranslation(['projects', 'sales']);
  const { confirmAction } = useAlerts();
  const { projects } = useFirmProjects(project);
  const failedWrite = useFailedWrite(saleId, ['renameProject']);

  function findJoinedProject(
    projectName: string,
  ): ProjectReference | undefined {
    return projects.find(
      other =>
        isSameProject(other, { ...project, projectName }) &&
        !isSameProject(other, project),
    );
  }

  function formatJoinNotice({
    firmName,
    projectName,
  }: ProjectReference): string {
    return t('rename.joinNotice', { firmName, projectName });
  }

  async function confirmJoin(projectName: string): Promise<boolean> {
    const joinedProject = findJoinedProject(projectName);
    return (
      !joinedProject ||
      confirmAction({
        title: t('rename.joinTitle'),
        message: formatJoinNotice(joinedProject),
        confirmLabel: t('rename.join'),
      })
    );
  }

  function buildWrite(typedName: string): NewWrite<ProjectOperation> | null {
    if (typedName === project.projectName) {
      return null;
    }
    const joinedProject = findJoinedProject(typedName);
    const body = {
      projectName: joinedProject?.projectName ?? typedName,
      occurredAt: new Date().toISOString(),
      // The server rejects a join that the user was not asked about.
      isJoinAllowed: joinedProject !== undefined,
    };
    return {
      subject: body.projectName,
      operation: { type: 'renameProject', saleId, otherSaleIds, project, body },
    };
  }

  const { form, layoutState } = useWriteForm({
    draftKey: `projectForm/${saleId}`,
    failedWrite,
    schema: projectFormSchema,
    baseRecord: { projectName: project.projectName },
    initialValues: {
      projectName: (failedWrite?.operation.body ?? project).projectName,
    },
    confirmSave: ({ projectName }) => confirmJoin(projectName),
    buildWrite: ({ projectName }) => buildWrite(projectName),
  });
  const { control } = form;
  const joinedProject = findJoinedProject(
    useWatch({ control, name: 'projectName' }),
  );

  return (
    <FormLayout title={t('rename.title')} {...layoutState}>
      <ListSection footer={t('rename.hint')}>
        <TextField
          control={control}
          name="projectName"
          label={t('sales:fields.projectName')}
          autoCapitalize="words"
          autoFocus
          isLastField
        />
      </ListSection>
      {joinedProject && (
        <Notice
          tone="amber"
          icon="call-merge"
          message={formatJoinNotice(joinedProject)}
        />
      )}
    </FormLayout>
  );
}
