import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONTS, RADIUS, useColors } from '../theme';

export interface MenuAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function useActionMenu(): (
  actions: MenuAction[],
  title?: string,
) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (actions, title) =>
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
    );
}
