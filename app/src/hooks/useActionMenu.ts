import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONTS, RADIUS, useColors } from '../theme';

const MAX_ENTRY_COUNT = 7;

export interface MenuAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface Menu {
  actions: MenuAction[];
  title?: string;
}

/** Returns a function that shows a menu. An action of one menu may show another. */
export function useActionMenu(): (
  actions: MenuAction[],
  title?: string,
) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [requestedMenu, setRequestedMenu] = useState<Menu>();

  const showMenu = useEffectEvent(({ actions, title }: Menu) =>
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(action => action.label), t('close')],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? index : [],
        ),
        // iOS draws the system's sheet; the remaining options style the sheet on Android.
        destructiveColor: colors.danger,
        textStyle: { color: colors.text, fontFamily: FONTS.regular },
        titleTextStyle: {
          color: colors.secondaryText,
          fontFamily: FONTS.semiBold,
        },
        containerStyle: {
          backgroundColor: colors.card,
          paddingBottom: insets.bottom,
          borderTopLeftRadius: RADIUS.card,
          borderTopRightRadius: RADIUS.card,
        },
      },
      (index = actions.length) => actions[index]?.onPress(),
    ),
  );

  // Android's sheet drops a menu that is shown before the previous one has rendered as closed.
  useEffect(() => {
    if (requestedMenu) {
      showMenu(requestedMenu);
    }
  }, [requestedMenu]);

  /** A longer list, such as one of warehouses or deliveries, continues in another menu. */
  function requestMenu(actions: MenuAction[], title?: string): void {
    const entries = [...actions];
    if (entries.length > MAX_ENTRY_COUNT) {
      const remainingActions = entries.splice(MAX_ENTRY_COUNT - 1);
      entries.push({
        label: t('moreEntries'),
        onPress: () => requestMenu(remainingActions, title),
      });
    }
    // Android's sheet is a plain view at the bottom of the window, which the keyboard would cover.
    Keyboard.dismiss();
    setRequestedMenu({ actions: entries, title });
  }

  return requestMenu;
}
