import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { findEditRoute } from '../editRoutes';
import { useDiscardWrite } from '../hooks/useDiscardWrite';
import { FailureDetails } from './FailureDetails';
import { ReturnConflicts } from './ReturnConflicts';
import { WriteRow } from './WriteRow';

export function FailedWriteCard({
  write,
}: {
  write: PendingWrite;
}): ReactElement {
  const { t } = useTranslation(['common', 'syncStatus']);
  const navigation = useAppNavigation();
  const { writeQueue } = useUserServices();
  const { showError } = useAlerts();
  const getErrorMessage = useErrorMessage();
  const discardWrite = useDiscardWrite();
  const { operation, failure } = write;
  const storedLines = failure?.conflictingLines;
  const editRoute = findEditRoute(write);

  const editActions = editRoute
    ? [
        {
          label: storedLines ? t('syncStatus:conflict.review') : t('edit'),
          onPress: () =>
            navigation.dispatch(
              CommonActions.navigate(editRoute.name, editRoute.params),
            ),
        },
      ]
    : [];
  return (
    <>
      <WriteRow write={write} />
      <FailureDetails
        reason={
          Object.values(failure?.fieldErrors ?? {}).includes(
            'unknown_reference',
          )
            ? t('syncStatus:unknownReference')
            : getErrorMessage(failure)
        }
        actions={[
          ...editActions,
          {
            label: t('retry'),
            onPress: () => writeQueue.retryWrites([write.id]).catch(showError),
          },
          { label: t('discard'), onPress: () => discardWrite(write) },
        ]}
      >
        {storedLines && operation.type === 'saveReturnCheck' && (
          <ReturnConflicts operation={operation} storedLines={storedLines} />
        )}
      </FailureDetails>
    </>
  );
}
