import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  GroupedList,
  NoResults,
  Photo,
  PickerSheet,
  SearchField,
} from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { getCurrentLine, type LineState } from '../lineStates';
import { isChecked, matchesLineSearch } from '../returnLines';
import type { ReturnScope } from '../returnScope';
import { LineOption } from './LineOption';

interface LinePickerProps {
  scope: ReturnScope;
  photoKey: string;
  lineStates: LineState[];
  onSelect(lineState: LineState): void;
  onClose(): void;
}

export function LinePicker({
  scope,
  photoKey,
  lineStates,
  onSelect,
  onClose,
}: LinePickerProps): ReactElement {
  const { t } = useTranslation('returns');
  const [search, setSearch] = useState('');
  const items = lineStates
    .filter(({ saleLine }) => !search || matchesLineSearch(saleLine, search))
    .map(lineState => ({ ...lineState, id: lineState.saleLine.id }));
  return (
    <PickerSheet title={t('camera.question')} onClose={onClose}>
      <View style={styles.header}>
        <Photo photoKey={photoKey} size={72} />
        <View style={styles.search}>
          <SearchField
            value={search}
            placeholder={t('searchPlaceholder')}
            onChangeText={setSearch}
          />
        </View>
      </View>
      <GroupedList
        groups={[
          {
            key: 'outstanding',
            title: t('condition.outstanding'),
            items: items.filter(item => !isChecked(getCurrentLine(item))),
          },
          {
            key: 'checked',
            title: t('camera.checkedLines'),
            items: items.filter(item => isChecked(getCurrentLine(item))),
          },
        ]}
        renderItem={item => (
          <View style={styles.option}>
            <LineOption scope={scope} lineState={item} onSelect={onSelect} />
          </View>
        )}
        emptyState={<NoResults />}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  search: { flex: 1 },
  option: { padding: SPACING.xs },
});
