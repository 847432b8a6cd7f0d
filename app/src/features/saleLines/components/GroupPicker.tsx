import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  foldName,
  foldSearchText,
  groupSaleLines,
  normalizeName,
  type SaleLine,
  splitSearchTerms,
} from '@kulis/domain';
import {
  EmptyState,
  GroupedList,
  ListRow,
  PickerSheet,
  SearchField,
} from '@kulis/app/src/components';

interface GroupPickerProps {
  /** Their groups are offered. */
  lines: Pick<SaleLine, 'groupName'>[];
  selectedName?: string | null;
  onSelect(groupName: string | null): void;
  /** Also called after onSelect. */
  onClose(): void;
}

interface GroupOption {
  id: string;
  groupName: string | null;
  isNew?: boolean;
}

export function GroupPicker({
  lines,
  selectedName,
  onSelect,
  onClose,
}: GroupPickerProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const [search, setSearch] = useState('');
  const groupNames = useMemo(
    () =>
      groupSaleLines([...lines, { groupName: selectedName }]).flatMap(
        group => group.groupName ?? [],
      ),
    [lines, selectedName],
  );
  const typedName = normalizeName(search);
  const terms = splitSearchTerms(typedName);
  const options: GroupOption[] = groupNames
    .filter(name => terms.every(term => foldSearchText(name).includes(term)))
    .map(groupName => ({ id: `group/${groupName}`, groupName }));
  if (
    typedName &&
    groupNames.every(name => foldName(name) !== foldName(typedName))
  ) {
    options.push({ id: 'new', groupName: typedName, isNew: true });
  }
  if (!typedName && groupNames.length > 0) {
    options.push({ id: 'none', groupName: null });
  }

  function renderOption({ groupName, isNew }: GroupOption): ReactElement {
    function selectGroup(): void {
      onSelect(groupName);
      onClose();
    }
    return isNew ? (
      <ListRow
        titleColor="accent"
        title={t('groups.add', { groupName })}
        onPress={selectGroup}
      />
    ) : (
      <ListRow
        title={groupName ?? t('groups.none')}
        isSelected={groupName === selectedName}
        onPress={selectGroup}
      />
    );
  }

  return (
    <PickerSheet title={t('fields.group')} onClose={onClose}>
      <SearchField
        autoFocus={groupNames.length === 0}
        autoCapitalize="words"
        returnKeyType="done"
        value={search}
        placeholder={t('groups.placeholder')}
        onChangeText={setSearch}
      />
      <GroupedList
        groups={[{ key: 'options', items: options }]}
        renderItem={renderOption}
        emptyState={
          <EmptyState
            icon="folder-outline"
            title={t('groups.empty')}
            message={t('groups.emptyHint')}
          />
        }
      />
    </PickerSheet>
  );
}
