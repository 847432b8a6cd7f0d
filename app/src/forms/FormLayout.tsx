import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useReducer,
  useRef,
} from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {
  DismissButton,
  Notice,
  ScreenLayout,
  useHasJustChanged,
} from '../components';
import { useAlerts } from '../hooks/useAlerts';
import { useBottomInset } from '../hooks/useBottomInset';
import type { WriteFailure } from '../sync/pendingWrite';
import { SPACING } from '../theme';
import { SaveErrorNotice } from './SaveErrorNotice';
import { FileImportContext } from './useFileImportReport';
import { FormScrollViewContext } from './useScrollTarget';

/** Keeps the error or the completions below a focused field visible too. */
const KEYBOARD_CLEARANCE = 96;

export interface FormLayoutState {
  /** Leaving asks for confirmation while this is true. */
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isDraftRestored?: boolean;
  /** A thrown error or WriteFailure to show above the fields. */
  saveError: unknown;
  onSave(): void;
  onDiscard?(): void;
}

interface FormLayoutProps extends FormLayoutState {
  title: string;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** Stays below the fields, outside their scroll view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal form whose fields scroll. */
export function FormLayout({
  children,
  ...frameProps
}: FormLayoutProps): ReactElement {
  const [importCount, changeImportCount] = useReducer(
    (count: number, countChange: number) => count + countChange,
    0,
  );
  const paddingBottom = useBottomInset() + SPACING.xl;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <FormFrame {...frameProps} isImportingFile={importCount > 0}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingBottom }}
      >
        {frameProps.isDraftRestored && <RestoredDraftNotice />}
        <FormScrollViewContext value={scrollViewRef}>
          <FileImportContext value={changeImportCount}>
            {children}
          </FileImportContext>
        </FormScrollViewContext>
      </KeyboardAwareScrollView>
    </FormFrame>
  );
}

export function RestoredDraftNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="blue" icon="history" message={t('form.draftRestored')} />
  );
}

/** Cancel and Save are in the header, where the keyboard cannot cover them. children bring their own scrolling. */
export function FormFrame({
  title,
  saveLabel,
  hasUnsavedChanges,
  isSaving,
  isImportingFile = false,
  saveError,
  onSave,
  onDiscard,
  footer,
  children,
}: FormLayoutProps & { isImportingFile?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useAlerts();
  // A Save after a conflict overrides it, so it must not be the second half of a double tap.
  const conflictValues = (saveError as WriteFailure | null)?.currentValues;
  const isConflictNew =
    useHasJustChanged(JSON.stringify(conflictValues)) &&
    Boolean(conflictValues);

  useLayoutEffect(
    () => navigation.setOptions({ headerLeft: renderCancelButton }),
    [navigation],
  );

  // Covers Cancel, Android Back and the iOS swipe.
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const confirmation = {
      title: t('form.discardTitle'),
      confirmLabel: t('discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    };
    if (!isSaving && (await confirmAction(confirmation))) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return (
    <ScreenLayout
      title={title}
      footer={footer}
      actions={[
        {
          label: saveLabel ?? t('save'),
          isEmphasized: true,
          isLoading: isSaving || isConflictNew || isImportingFile,
          onPress: onSave,
        },
      ]}
    >
      {saveError ? <SaveErrorNotice error={saveError} /> : null}
      {children}
    </ScreenLayout>
  );
}

function renderCancelButton(): ReactElement {
  return <DismissButton labelKey="cancel" />;
}
