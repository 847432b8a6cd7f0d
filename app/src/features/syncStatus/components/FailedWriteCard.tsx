import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type {
  PendingWrite,
  WriteFailure,
} from '@kulis/app/src/sync/pendingWrite';
import { getWrittenValues } from '@kulis/app/src/sync/useFailedWrite';

import { useDiscardWrite } from '../hooks/useDiscardWrite';
import { useFailureActions } from '../hooks/useFailureActions';
import { useWriteConfirmation } from '../hooks/useWriteConfirmation';
import { type FailureAction, FailureDetails } from './FailureDetails';
import { ReturnConflicts } from './ReturnConflicts';
import { ValueList } from './ValueList';
import { WriteRow } from './WriteRow';

interface FailedWriteCardProps {
  write: PendingWrite;
  storedFailure: WriteFailure;
}

export function FailedWriteCard({
  write,
  storedFailure,
}: FailedWriteCardProps): ReactElement {
  const { t } = useTranslation(['common', 'syncStatus', 'recordFields']);
  const navigation = useAppNavigation();
  const { writeQueue } = useUserServices();
  const { showError } = useAlerts();
  const getErrorMessage = useErrorMessage();
  const discardWrite = useDiscardWrite();
  const confirmWrite = useWriteConfirmation();
  const { failure, confirmedOperation, editRoute, canRetry } =
    useFailureActions(write, storedFailure);
  const { conflictingLines, currentValues = {}, fieldErrors = {} } = failure;
  const { operation } = write;

  const actions: FailureAction[] = [];
  if (editRoute) {
    actions.push({
      label: conflictingLines ? t('syncStatus:conflict.review') : t('edit'),
      onPress: () =>
        navigation.dispatch(
          CommonActions.navigate(editRoute.name, editRoute.params),
        ),
    });
  }
  if (canRetry) {
    actions.push({
      label: t('retry'),
      onPress: () => writeQueue.retryWrites([write.id]).catch(showError),
    });
  }
  actions.push({
    label: t('syncStatus:discard.action'),
    onPress: () => discardWrite(write),
  });
  // Last, because overriding a colleague is never the recommended action.
  if (confirmedOperation) {
    actions.push({
      label: t('syncStatus:confirmation.action'),
      onPress: () => confirmWrite(write, confirmedOperation, currentValues),
    });
  }

  return (
    <>
      <WriteRow write={write} />
      <FailureDetails
        reason={
          Object.values(fieldErrors).includes('unknown_reference')
            ? t('syncStatus:unknownReference')
            : getErrorMessage(failure)
        }
        actions={actions}
      >
        {!(write.isCreation && editRoute) && (
          <ValueList
            title={t('recordFields:enteredValues')}
            values={getWrittenValues(write).values}
          />
        )}
        <ValueList
          title={t('recordFields:currentValues')}
          values={currentValues}
        />
        {conflictingLines && operation.type === 'saveReturnCheck' && (
          <ReturnConflicts
            operation={operation}
            storedLines={conflictingLines}
          />
        )}
      </FailureDetails>
    </>
  );
}
