import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type IconName } from '@kulis/app/src/components';

import type { SaleAction } from '../saleActions';

const ACTION_ICONS: Partial<Record<SaleAction, IconName>> = {
  photoSale: 'camera-outline',
  editLines: 'playlist-edit',
  exportQuote: 'export-variant',
  recordApproval: 'check-decagram-outline',
  approveAddedItems: 'check-decagram-outline',
  approveAndDispatch: 'truck-outline',
  reviewExtension: 'calendar-plus',
  markOnRent: 'truck-outline',
  startReturn: 'clipboard-check-outline',
  continueReturn: 'clipboard-check-outline',
  returnList: 'format-list-checks',
  markInvoiced: 'receipt-text-outline',
  rentAgain: 'repeat',
};

export interface NextActionButtonProps {
  action: SaleAction;
  isDisabled: boolean;
  onPress(action: SaleAction): Promise<unknown>;
}

export function NextActionButton({
  action,
  isDisabled,
  onPress,
}: NextActionButtonProps): ReactElement {
  const { t } = useTranslation('saleDetail');
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because the second tap can arrive before the next render.
  const hasStarted = useRef(false);

  async function runAction(): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setIsRunning(true);
    try {
      await onPress(action);
    } finally {
      hasStarted.current = false;
      setIsRunning(false);
    }
  }

  return (
    <Button
      icon={ACTION_ICONS[action]}
      label={t(`actions.${action}`)}
      variant={action === 'rentAgain' ? 'secondary' : 'primary'}
      isDisabled={isDisabled || isRunning}
      onPress={runAction}
    />
  );
}
