import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import { openSaleScreenFromModal } from '@kulis/app/src/navigation/openSale';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';

import { Checklist, type ChecklistProps } from '../components/Checklist';
import { ConflictForm } from '../components/ConflictForm';
import { useReturnSave } from '../hooks/useReturnSave';
import { useReturnScope } from '../hooks/useReturnScope';

/** Takes up a sale's rejected save, because it blocks every later one. */
export function ReturnCheckScreen({
  route,
}: ScreenProps<'ReturnCheck'>): ReactElement {
  const { t } = useTranslation('returns');
  const { scope, query, unloadedCount } = useReturnScope(route.params);
  if (!scope) {
    return (
      <ScreenLayout title={t('check.title')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <ReturnCheck
      key={route.params.saleId}
      scope={scope}
      query={query}
      unloadedCount={unloadedCount}
    />
  );
}

function ReturnCheck(props: Omit<ChecklistProps, 'save'>): ReactElement {
  const navigation = useAppNavigation();
  const save = useReturnSave(props.scope);
  const { saleId, isProjectWide } = props.scope.params;

  const closeScreen = useEffectEvent(() => {
    if (isProjectWide) {
      navigation.goBack();
    } else {
      openSaleScreenFromModal(navigation, 'ReturnList', saleId);
    }
  });

  // Navigation waits for the render in which the screen stops guarding its unsaved changes.
  useEffect(() => {
    if (save.status === 'saved') {
      closeScreen();
    }
  }, [save.status]);

  if (save.conflicts.length === 0) {
    return <Checklist {...props} save={save} />;
  }
  // The key clears the choices when settling meets a new conflict.
  const key = save.conflicts
    .map(({ remote }) => `${remote.saleLineId}/${remote.version}`)
    .join();
  return <ConflictForm key={key} scope={props.scope} save={save} />;
}
