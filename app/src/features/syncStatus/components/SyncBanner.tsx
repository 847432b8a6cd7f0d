import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  type IconName,
  Text,
  Touchable,
} from '@kulis/app/src/components';
import { useAnnouncement } from '@kulis/app/src/hooks/useAnnouncement';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { countUnsentWrites } from '@kulis/app/src/sync/writeReferences';
import {
  MIN_TARGET_SIZE,
  SPACING,
  type Tone,
  useColors,
} from '@kulis/app/src/theme';

import { useIsSustained } from '../hooks/useIsSustained';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useUnsentSummary } from '../hooks/useUnsentSummary';
import { countOrphanedChanges } from '../uneditableSales';
import { SendProgressBar } from './SendProgressBar';

/** A save that is sent, or rejected back into its form, within these times never shows the banner. */
const SENDING_DELAY_MS = 2500;
const FAILURE_DELAY_MS = 500;

const APPEARANCES = {
  failed: { tone: 'red', icon: 'cloud-alert-outline' },
  offline: { tone: 'amber', icon: 'cloud-off-outline' },
  sending: { tone: 'blue', icon: 'cloud-upload-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['syncStatus', 'common']);
  const navigation = useAppNavigation();
  const { tones } = useColors();
  const summarizeUnsent = useUnsentSummary();
  const isOnline = useIsOnline();
  const { uneditableSales, failedWrites, queuedWrites, blockedWrites } =
    useSyncStatus();
  const failedCount = uneditableSales.reduce(
    (count, sale) => count + countOrphanedChanges(sale),
    failedWrites.length,
  );
  const sendableWrites = queuedWrites.filter(
    write => !blockedWrites.has(write),
  );
  const hasFailures = useIsSustained(failedCount > 0, FAILURE_DELAY_MS);
  const hasBacklog = useIsSustained(
    sendableWrites.length > 0,
    SENDING_DELAY_MS,
  );
  const problems = [
    ...(isOnline ? [] : [t('common:offline')]),
    ...(hasFailures ? [t('notSaved', { count: failedCount })] : []),
  ];
  useAnnouncement(problems.join(', '));
  if (problems.length === 0 && !hasBacklog) {
    return null;
  }

  const connectionState = isOnline ? 'sending' : 'offline';
  const { tone, icon } = APPEARANCES[hasFailures ? 'failed' : connectionState];
  const { foreground: color, background: backgroundColor } = tones[tone];

  const unsent =
    hasBacklog || !isOnline
      ? summarizeUnsent(countUnsentWrites(sendableWrites))
      : '';
  const headings = problems.length > 0 ? problems : [t('sending')];

  return (
    <Touchable
      accessibilityHint={t('title')}
      style={[styles.banner, { backgroundColor }]}
      onPress={() => navigation.navigate('PendingChanges')}
    >
      <Icon name={icon} color={color} size={20} />
      <View style={styles.texts}>
        {headings.map(heading => (
          <Text
            key={heading}
            aria-live="polite"
            variant="label"
            maxFontSizeMultiplier={1.5}
            style={[styles.text, { color }]}
          >
            {heading}
          </Text>
        ))}
        {unsent ? (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.5}
            style={[styles.text, { color }]}
          >
            {t('onlyOnPhone', { unsent })}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color={color} size={20} />
      {isOnline && hasBacklog && (
        <SendProgressBar remainingCount={sendableWrites.length} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
});
