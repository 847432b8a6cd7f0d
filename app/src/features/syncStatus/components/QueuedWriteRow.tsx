import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Text } from '@kulis/app/src/components';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useAppSelector } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { useColors } from '@kulis/app/src/theme';

import { useDiscardWrite } from '../hooks/useDiscardWrite';
import { WriteRow } from './WriteRow';

interface QueuedWriteRowProps {
  write: PendingWrite;
  isBlocked: boolean;
}

/** Also shows the progress and the retry reason of the upload that the write waits for. */
export function QueuedWriteRow({
  write,
  isBlocked,
}: QueuedWriteRowProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const getErrorMessage = useErrorMessage();
  const colors = useColors();
  const discardWrite = useDiscardWrite();
  const ids = [write.id, ...write.referencedIds];
  const fraction = useAppSelector(state =>
    findFirstValue(state.writeQueue.uploadProgress, ids),
  );
  const code = useAppSelector(state =>
    findFirstValue(state.writeQueue.retryReasons, ids),
  );

  function describeStatus(): string | null {
    if (isBlocked) {
      return t('blocked');
    }
    if (code === 'no_response') {
      return t('retrying', { reason: t('noResponse') });
    }
    if (code) {
      return t('retrying', { reason: getErrorMessage({ code }) });
    }
    return fraction === undefined
      ? null
      : t('uploading', { percent: Math.round(fraction * 100) });
  }

  const status = describeStatus();
  return (
    <WriteRow
      write={write}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color={colors.secondaryText}
          label={t('discard.label', { subject: write.subject })}
          onPress={() => discardWrite(write)}
        />
      }
    >
      {status && (
        <Text
          variant="caption"
          color={isBlocked || code ? 'warning' : 'secondaryText'}
          style={styles.status}
        >
          {status}
        </Text>
      )}
    </WriteRow>
  );
}

function findFirstValue<Value>(
  valuesById: Record<string, Value>,
  ids: string[],
): Value | undefined {
  return ids.map(id => valuesById[id]).find(value => value !== undefined);
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
