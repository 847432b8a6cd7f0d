import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { buildDamageMark, buildUndo } from '../draftEdits';
import type { LineState } from '../lineStates';
import { useDraftEdit } from './useDraftEdit';

interface LinkActions {
  openForm(): void;
  undoLink(): void;
  markDamaged(): void;
}

/** Returns what the camera offers for the line that it has just linked. */
export function useLinkActions(lineState: LineState): LinkActions {
  const navigation = useAppNavigation();
  const editDrafts = useDraftEdit();
  const { saleId, id: saleLineId } = lineState.saleLine;
  const openForm = (): void =>
    navigation.navigate('ReturnLineForm', { saleId, saleLineId });
  return {
    openForm,
    undoLink: () => editDrafts(buildUndo(lineState)),
    async markDamaged() {
      if (await editDrafts(buildDamageMark(lineState))) {
        openForm();
      }
    },
  };
}
