import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  hasFields,
  indexReturnLines,
  type ReturnLine,
  type SaleLine,
  toDispatchedLine,
} from '@kulis/domain';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { FormLayout, useDraftForm } from '@kulis/app/src/forms';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { ReturnLineFields } from '../components/ReturnLineFields';
import { UndispatchedLine } from '../components/UndispatchedLine';
import { buildLineEdit } from '../draftEdits';
import { useDraftEdit } from '../hooks/useDraftEdit';
import { useOutdatedNoteRemoval } from '../hooks/useOutdatedNoteRemoval';
import {
  getCurrentLine,
  getFormLineState,
  hasInvalidDraft,
} from '../lineStates';
import { getFormDraftKey } from '../returnDrafts';
import { createReturnLineSchema, getReturnLineValues } from '../returnLineForm';

export function ReturnLineFormScreen({
  route,
}: ScreenProps<'ReturnLineForm'>): ReactElement {
  const { t } = useTranslation('returns');
  const { sale, query } = useSale(route.params.saleId);
  const line = sale?.lines.find(({ id }) => id === route.params.saleLineId);
  if (!sale || !line) {
    return (
      <ScreenLayout title={t('form.title')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const saleLine = toDispatchedLine(line);
  if (saleLine.quantity === 0) {
    return <UndispatchedLine saleLine={saleLine} />;
  }
  // After a change of the loading list, the form opens again from its draft.
  return (
    <ReturnLineForm
      key={`${saleLine.id}/${saleLine.quantity}`}
      sale={sale}
      saleLine={saleLine}
    />
  );
}

/** Done changes the draft of the return check; only the check's Save sends it. */
function ReturnLineForm({
  sale,
  saleLine,
}: {
  sale: LocalSale;
  saleLine: SaleLine;
}): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const navigation = useAppNavigation();
  const { store, draftStore, device } = useUserServices();
  const editDrafts = useDraftEdit();
  // Read once: a result that another user saves while the form is open is a conflict, not the base of this edit.
  const [lineState] = useState(() =>
    getFormLineState(
      saleLine,
      indexReturnLines(sale.returnCheck),
      store.getState().drafts,
    ),
  );
  const [initialLine] = useState(() => getCurrentLine(lineState));
  const draftKey = getFormDraftKey(sale.id, saleLine.id);
  const { form, hasChanges, isDraftRestored, setPersistenceEnabled } =
    useDraftForm({
      draftKey,
      baseRecord: lineState.savedLine,
      schema: createReturnLineSchema(saleLine),
      initialValues: getReturnLineValues(
        saleLine,
        initialLine,
        draftStore.getDraftValue(draftKey),
      ),
    });
  useOutdatedNoteRemoval(form, saleLine, initialLine);
  const [isDone, setIsDone] = useState(false);
  const { subscribe, trigger, formState } = form;
  const hasErrors = hasFields(formState.errors);

  useEffect(() => {
    if (isDraftRestored || hasInvalidDraft(lineState)) {
      void trigger();
    }
  }, [isDraftRestored, lineState, trigger]);

  // The rules span fields, and react-hook-form updates only the error of the field that changed.
  useEffect(
    () =>
      hasErrors
        ? subscribe({ formState: { values: true }, callback: () => trigger() })
        : undefined,
    [hasErrors, subscribe, trigger],
  );

  // Navigation waits for the render in which FormLayout stops guarding the screen.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  async function applyLine(line: ReturnLine): Promise<void> {
    setPersistenceEnabled(false);
    const isStored = await editDrafts({
      ...buildLineEdit(lineState, line),
      [draftKey]: null,
    });
    setPersistenceEnabled(!isStored);
    setIsDone(isStored);
  }

  function discardChanges(): void {
    setPersistenceEnabled(false);
    void editDrafts({ [draftKey]: null });
  }

  return (
    <FormLayout
      title={t('form.title')}
      saveLabel={t('common:done')}
      hasUnsavedChanges={hasChanges && !isDone}
      isSaving={formState.isSubmitting}
      isDraftRestored={isDraftRestored}
      saveError={null}
      onSave={() =>
        form.handleSubmit(applyLine, () =>
          device.haptics.triggerFeedback('error'),
        )()
      }
      onDiscard={discardChanges}
    >
      <ReturnLineFields
        form={form}
        saleLine={saleLine}
        canReset={initialLine !== null}
      />
    </FormLayout>
  );
}
