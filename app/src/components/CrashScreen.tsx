import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useDiagnosticsSharing } from '../logging/useDiagnosticsSharing';
import { useColors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const shareDiagnostics = useDiagnosticsSharing();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
        <Button
          label={t('shareDiagnostics')}
          variant="plain"
          onPress={shareDiagnostics}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
