import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp, type SaleEvent } from '@kulis/domain';
import {
  type IconName,
  IconTile,
  Text,
  Touchable,
} from '@kulis/app/src/components';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { MIN_TARGET_SIZE, SPACING, type Tone } from '@kulis/app/src/theme';

import {
  type DisplayedEventType,
  getDisplayedType,
  summarizeEvent,
} from '../eventSummary';
import { FieldChangeText } from './FieldChangeText';

/** An event that leads to a status has that status's tone. */
const EVENT_ICONS: Record<DisplayedEventType, { name: IconName; tone: Tone }> =
  {
    SaleCreated: { name: 'file-plus-outline', tone: 'neutral' },
    SaleUpdated: { name: 'pencil-outline', tone: 'neutral' },
    LineAdded: { name: 'playlist-plus', tone: 'neutral' },
    LineUpdated: { name: 'playlist-edit', tone: 'neutral' },
    LineDeleted: { name: 'playlist-remove', tone: 'neutral' },
    LinesReordered: { name: 'swap-vertical', tone: 'neutral' },
    QuoteExported: { name: 'export-variant', tone: 'blue' },
    MarkedSent: { name: 'send-outline', tone: 'blue' },
    Approved: { name: 'check-decagram-outline', tone: 'green' },
    ApprovalCorrected: { name: 'pencil-outline', tone: 'green' },
    Dispatched: { name: 'truck-outline', tone: 'amber' },
    ReturnChecked: { name: 'clipboard-check-outline', tone: 'teal' },
    InvoiceCreated: { name: 'receipt-text-outline', tone: 'violet' },
    InvoiceCorrected: { name: 'pencil-outline', tone: 'violet' },
    FollowUpCreated: { name: 'link-variant', tone: 'blue' },
    FollowUpDeleted: { name: 'link-variant-off', tone: 'neutral' },
    HandoverSigned: { name: 'draw-pen', tone: 'blue' },
    NoteAdded: { name: 'note-plus-outline', tone: 'neutral' },
    InvoiceRemoved: { name: 'file-remove-outline', tone: 'neutral' },
    NoteDeleted: { name: 'note-remove-outline', tone: 'neutral' },
    Cancelled: { name: 'cancel', tone: 'accent' },
  };

interface SaleEventRowProps {
  event: SaleEvent;
  timeZone: string;
  isExpanded: boolean;
  onExpand(): void;
}

export function SaleEventRow({
  event,
  timeZone,
  isExpanded,
  onExpand,
}: SaleEventRowProps): ReactElement {
  const { t } = useTranslation('saleHistory');
  const timestamp = formatTimestamp(event.occurredAt, useLanguage(), timeZone);
  const { itemName, changes, omittedChangeCount, returnedUnitCount } =
    summarizeEvent(event, isExpanded);
  const type = getDisplayedType(event);
  const title = t(`events.${type}`);
  const subject =
    returnedUnitCount > 0
      ? t('returnedUnits', { count: returnedUnitCount })
      : itemName;
  return (
    <View style={styles.row}>
      <IconTile {...EVENT_ICONS[type]} />
      <View style={styles.content}>
        <View accessible style={styles.texts}>
          <Text variant="detailStrong">
            {subject ? `${title}: ${subject}` : title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {event.actorName ?? t('automatic')} · {timestamp}
          </Text>
          {changes.map((change, index) => (
            <FieldChangeText key={index} {...change} />
          ))}
        </View>
        {omittedChangeCount > 0 && (
          <Touchable style={styles.expandButton} onPress={() => onExpand()}>
            <Text variant="detailStrong" color="accent">
              {t('showMore', { count: omittedChangeCount })}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
  texts: { gap: 3 },
  expandButton: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
});
