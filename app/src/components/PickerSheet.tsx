import { Modal, Platform, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from '../theme';
import { HeaderButton } from './HeaderButton';
import { Text } from './Text';

interface PickerSheetProps {
  title: string;
  children: ReactNode;
  onClose(): void;
}

/** A modal that a field mounts to choose its value. It is not a route, so no callback travels in route params. */
export function PickerSheet({
  title,
  children,
  onClose,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Only the iOS page sheet starts below the status bar.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.sheet,
          { paddingTop, backgroundColor: colors.background },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <HeaderButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
});
