import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCountCorrection } from '../draftEdits';
import { useDraftEdit } from '../hooks/useDraftEdit';
import { getCurrentLine, type LineState } from '../lineStates';
import { CountRow, isInRange } from './CountRow';

/** Shows and corrects the count that the last link recorded. A line of one unit has none to correct. */
export function LinkedCount({
  lineState,
}: {
  lineState: LineState;
}): ReactElement | null {
  const { t } = useTranslation('returns');
  const editDrafts = useDraftEdit();
  const [invalidQty, setInvalidQty] = useState<number | null>(null);
  const { quantity } = lineState.saleLine;
  const { returnedQty = 0, damagedQty = 0 } = getCurrentLine(lineState) ?? {};
  const range = { min: Math.max(damagedQty, 1), max: quantity };

  function changeCount(value: number): void {
    const isValid = isInRange(value, range);
    setInvalidQty(isValid ? null : value);
    if (isValid) {
      void editDrafts(buildCountCorrection(lineState, value));
    }
  }

  return quantity > 1 ? (
    <CountRow
      label={t('form.returnedQty')}
      text={t('camera.count', { returnedQty, quantity })}
      value={invalidQty ?? returnedQty}
      range={range}
      onChange={changeCount}
    />
  ) : null;
}
