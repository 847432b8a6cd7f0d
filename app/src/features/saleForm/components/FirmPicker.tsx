import { type ReactElement, useMemo, useState } from 'react';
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
  SearchField,
} from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { useSimilarFirms } from '@kulis/app/src/features/directory/hooks/useSimilarFirms';
import { listPendingFirmNames } from '@kulis/app/src/features/directory/pendingDirectory';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

import type { FirmChoice } from '../saleForm';

interface FirmPickerProps {
  firms: NamedReference[];
  archivedFirms: NamedReference[];
  selectedName: string;
  getLabel(firm: FirmChoice): string;
  onSelect(firm: FirmChoice): void;
}

export function FirmPicker({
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
  // An archived firm is chosen by name, because its queued deletion may remove it.
  const archivedItemsByFoldedName = useMemo(
    () => indexFirms(archivedFirms.map(({ name }) => ({ id: null, name }))),
    [archivedFirms],
  );
  const foldedName = foldName(typedName);
  const archivedFirm = archivedItemsByFoldedName.get(foldedName)?.firm;
  const knownFirms = useMemo(
    () =>
      [
        ...itemsByFoldedName.values(),
        ...archivedItemsByFoldedName.values(),
      ].map(item => item.firm),
    [itemsByFoldedName, archivedItemsByFoldedName],
  );
  const similarItems = useSimilarFirms(typedName, knownFirms)
    .filter(
      firm => firm !== archivedFirm && !items.some(item => item.firm === firm),
    )
    .map(firm => ({ id: firm.id ?? firm.name, firm }));
  const mergedFirms = useReferenceData().referenceData?.mergedFirms ?? [];
  // The name of a merged firm stands for its target, which is among the similar firms.
  const isNameListed =
    itemsByFoldedName.has(foldedName) ||
    (!archivedFirm &&
      mergedFirms.some(firm => getFoldedName(firm.name) === foldedName));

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
        groups={[
          { key: 'firms', items },
          {
            key: 'similar',
            title: t('directory:firm.similar'),
            items: similarItems,
          },
        ]}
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
          !isNameListed && (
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
                onPress={() =>
                  onSelect(archivedFirm ?? { id: null, name: typedName })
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
