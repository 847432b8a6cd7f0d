import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { FormLayout, type FormLayoutState } from '@kulis/app/src/forms';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { WriteFailure } from '@kulis/app/src/sync/pendingWrite';

interface LineFormLayoutProps extends FormLayoutState {
  title: string;
  children: ReactNode;
}

/** When the sale turns out to be locked or deleted, offers to leave with the draft, which Pending changes can move. */
export function LineFormLayout({
  children,
  hasUnsavedChanges,
  ...layoutProps
}: LineFormLayoutProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const navigation = useAppNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const code = (layoutProps.saveError as WriteFailure | null)?.code;

  // Navigation waits for the render in which FormLayout stops guarding the screen.
  useEffect(() => {
    if (isLeaving) {
      navigation.popTo('PendingChanges');
    }
  }, [isLeaving, navigation]);

  return (
    <FormLayout
      {...layoutProps}
      hasUnsavedChanges={hasUnsavedChanges && !isLeaving}
    >
      {(code === 'lines_locked' || code === 'sale_not_found') && (
        <Notice
          tone="blue"
          icon="file-move-outline"
          message={t('movableLine')}
          actionLabel={t('keepLine')}
          onPress={() => setIsLeaving(true)}
        />
      )}
      {children}
    </FormLayout>
  );
}
