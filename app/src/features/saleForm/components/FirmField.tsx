import { type ReactElement, useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  foldName,
  foldSearchText,
  type NamedReference,
  normalizeName,
  splitSearchTerms,
} from '@kulis/domain';
import {
  EmptyState,
  GroupedList,
  ListRow,
  ListSection,
  PickerSheet,
  SearchField,
} from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { listPendingFirmNames } from '@kulis/app/src/features/directory/pendingDirectory';
import { PickerRow } from '@kulis/app/src/forms';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import type { FirmChoice, SaleFormValues } from '../saleForm';

interface FirmFieldProps {
  control: Control<SaleFormValues>;
  firms: NamedReference[];
}

export function FirmField({ control, firms }: FirmFieldProps): ReactElement {
  const { t } = useTranslation(['sales', 'directory']);
  const { field, fieldState } = useController({ control, name: 'firm' });
  const [isOpen, setIsOpen] = useState(false);
  const archivedFirms = useReferenceData().referenceData?.archivedFirms ?? [];

  /** A draft holds the name that the firm had when it was chosen. */
  function getFirmLabel({ id, name }: FirmChoice): string {
    const archivedFirm = archivedFirms.find(firm =>
      id ? firm.id === id : firm.name === name,
    );
    return archivedFirm
      ? t('directory:archivedName', { name: archivedFirm.name })
      : (firms.find(firm => firm.id === id)?.name ?? name);
  }

  function selectFirm(firm: FirmChoice): void {
    field.onChange(firm);
    setIsOpen(false);
  }

  return (
    <>
      <PickerRow
        ref={field.ref}
        label={t('fields.firm')}
        valueText={getFirmLabel(field.value)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={t('fields.firm')} onClose={() => setIsOpen(false)}>
          <FirmPicker
            firms={firms}
            archivedFirms={archivedFirms}
            selectedName={field.value.name}
            getLabel={getFirmLabel}
            onSelect={selectFirm}
          />
        </PickerSheet>
      )}
    </>
  );
}

interface FirmPickerProps {
  firms: NamedReference[];
  archivedFirms: NamedReference[];
  selectedName: string;
  getLabel(firm: FirmChoice): string;
  onSelect(firm: FirmChoice): void;
}

function FirmPicker({
  firms,
  archivedFirms,
  selectedName,
  getLabel,
  onSelect,
}: FirmPickerProps): ReactElement {
  const { t } = useTranslation(['sales', 'directory']);
  const [search, setSearch] = useState('');
  const writes = usePendingWrites();
  const itemsByFoldedName = useMemo(
    () => indexFirms([...listPendingFirms(writes), ...firms]),
    [writes, firms],
  );
  const terms = splitSearchTerms(search);
  const items = [...itemsByFoldedName.values()].filter(({ searchText }) =>
    terms.every(term => searchText.includes(term)),
  );
  const typedName = normalizeName(search);
  const archivedItemsByFoldedName = useMemo(
    () => indexFirms(archivedFirms),
    [archivedFirms],
  );
  const archivedFirm = archivedItemsByFoldedName.get(foldName(typedName))?.firm;

  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        value={search}
        placeholder={t('form.firmSearchPlaceholder')}
        onChangeText={setSearch}
      />
      <GroupedList
        groups={[{ key: 'firms', items }]}
        renderItem={({ firm }) => (
          <ListRow
            title={getLabel(firm)}
            isSelected={firm.name === selectedName}
            onPress={() => onSelect(firm)}
          />
        )}
        emptyState={
          typedName ? undefined : (
            <EmptyState icon="domain" title={t('form.noFirms')} />
          )
        }
        footer={
          typedName !== '' &&
          !itemsByFoldedName.has(foldName(typedName)) && (
            <ListSection
              footer={archivedFirm && t('directory:firm.archivedHint')}
            >
              <ListRow
                titleColor="accent"
                title={
                  archivedFirm
                    ? getLabel(archivedFirm)
                    : t('form.createFirm', { name: typedName })
                }
                // An archived firm is chosen by name too, because its queued deletion may remove it.
                onPress={() =>
                  onSelect({ id: null, name: archivedFirm?.name ?? typedName })
                }
              />
            </ListSection>
          )
        }
      />
    </>
  );
}

interface FirmItem {
  id: string;
  searchText: string;
  firm: FirmChoice;
}

/** The names are folded once, since folding thousands of them would delay every keystroke. */
function indexFirms(firms: FirmChoice[]): Map<string, FirmItem> {
  const items = new Map<string, FirmItem>();
  for (const firm of firms) {
    const foldedName = foldName(firm.name);
    // A stored firm replaces a pending one. Two stored firms whose keys collided in a migration are both kept.
    const isColliding = Boolean(items.get(foldedName)?.firm.id);
    const id = isColliding ? `${foldedName}\n${firm.id}` : foldedName;
    items.set(id, { id, searchText: foldSearchText(firm.name), firm });
  }
  return items;
}

/** Returns the firms that unsent sales will create. */
function listPendingFirms(writes: PendingWrite[]): FirmChoice[] {
  return listPendingFirmNames(writes).map(name => ({ id: null, name }));
}
