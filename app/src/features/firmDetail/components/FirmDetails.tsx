import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Firm, FIRM_DETAIL_FIELDS } from '@kulis/domain';
import { Icon, ListRow, ListSection } from '@kulis/app/src/components';
import { formatTaxDetails } from '@kulis/app/src/features/directory/directoryForm';
import { findPhoneNumbers } from '@kulis/app/src/features/projects/phoneNumbers';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useDevice } from '@kulis/app/src/services/contexts';

/** Lets a long email address wrap before its domain instead of inside a word. */
const ZERO_WIDTH_SPACE = '\u200B';

interface FirmDetailsProps {
  firm: Firm;
  onEdit(): void;
}

export function FirmDetails({ firm, onEdit }: FirmDetailsProps): ReactElement {
  const { t } = useTranslation(['firmDetail', 'directory', 'projects']);
  const { dialer } = useDevice();
  const { showError } = useAlerts();
  const showActionMenu = useActionMenu();
  const { phone, email, billingAddress } = firm;
  const taxDetails = formatTaxDetails(firm);
  const phoneNumbers = useMemo(() => findPhoneNumbers(phone ?? ''), [phone]);

  function callFirm(): void {
    const actions = phoneNumbers.map(({ text, number }) => ({
      label: text,
      onPress: () => dialer.dialNumber(number).catch(showError),
    }));
    if (actions.length === 1) {
      void actions[0].onPress();
    } else {
      showActionMenu(actions, t('projects:call'));
    }
  }

  return (
    <ListSection>
      {phone ? (
        <ListRow
          leading={<Icon name="phone-outline" />}
          title={phone}
          {...(phoneNumbers.length > 0 && {
            titleColor: 'accent',
            onPress: callFirm,
          })}
        />
      ) : null}
      {email ? (
        <ListRow
          leading={<Icon name="email-outline" />}
          title={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
        />
      ) : null}
      {billingAddress ? (
        <ListRow
          leading={<Icon name="map-marker-outline" />}
          title={billingAddress}
          subtitle={t('directory:billingAddress')}
        />
      ) : null}
      {taxDetails ? (
        <ListRow
          leading={<Icon name="bank-outline" />}
          title={taxDetails}
          subtitle={t('directory:taxDetails')}
        />
      ) : null}
      {FIRM_DETAIL_FIELDS.every(field => !firm[field]) && (
        <ListRow titleColor="accent" title={t('addDetails')} onPress={onEdit} />
      )}
    </ListSection>
  );
}
