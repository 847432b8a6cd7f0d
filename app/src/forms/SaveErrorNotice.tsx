import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components';
import { useFieldText } from '../hooks/useFieldText';
import { useErrorMessage } from '../i18n/useErrorMessage';
import type { WriteFailure } from '../sync/pendingWrite';

/** A conflict also lists the record's present values, which the next Save or Delete overrides. */
export function SaveErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('recordFields');
  const getErrorMessage = useErrorMessage();
  const { describeValues } = useFieldText();
  const { code, currentValues = {} } = error as Partial<WriteFailure>;
  const details =
    code === 'record_changed'
      ? [describeValues(currentValues), t('repeatAction')]
      : [];
  return (
    <Notice
      tone="red"
      message={[getErrorMessage(error), ...details].join('\n')}
    />
  );
}
