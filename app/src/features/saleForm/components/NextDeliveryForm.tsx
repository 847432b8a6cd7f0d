import { type ReactElement, useState } from 'react';

import { findCachedProject } from '@kulis/app/src/features/sales/localProjects';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import { getProjectDetails } from '../saleForm';
import { NewSaleForm, type NewSaleFormProps } from './NewSaleForm';

/** A new sale with the project and the details of previousSaleId, whose lines need not be on this phone. */
export function NextDeliveryForm({
  previousSaleId,
  initialValues,
  ...formProps
}: NewSaleFormProps & { previousSaleId: string }): ReactElement {
  const { queryClient, writeQueue } = useUserServices();
  const user = useCurrentUser();
  const [project] = useState(() =>
    findCachedProject(
      previousSaleId,
      writeQueue.getWrites(),
      queryClient,
      user,
    ),
  );
  const projectValues = project && {
    firm: { id: project.firmId, name: project.firmName },
    projectName: project.projectName,
    ...getProjectDetails(project, formProps.warehouses),
  };
  return (
    <NewSaleForm
      {...formProps}
      draftKey={`deliveryForm/${previousSaleId}`}
      initialValues={{ ...initialValues, ...projectValues }}
    />
  );
}
