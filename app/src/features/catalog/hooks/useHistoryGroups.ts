import { useTranslation } from 'react-i18next';

import { type Booking, countRentalDays, isBookingOverdue } from '@kulis/domain';
import type { ItemGroup } from '@kulis/app/src/components';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { HistoryRowProps } from '../components/HistoryRow';
import type { ItemHistory, SaleLoss, SalePrice } from '../itemHistory';

/** Returns the sections of an item's screen. */
export function useHistoryGroups(
  history: ItemHistory,
): ItemGroup<HistoryRowProps & { id: string }>[] {
  const { t } = useTranslation(['catalog', 'common', 'returns']);
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();

  function createBookingBadge(booking: Booking): HistoryRowProps['badge'] {
    const date = booking.returnDueDate && formatDate(booking.returnDueDate);
    if (!booking.isOutstanding) {
      return {
        tone: 'green',
        label: `${formatDate(booking.deliveryDate)} – ${date ?? t('noDueDate')}`,
      };
    }
    if (isBookingOverdue(booking, today)) {
      return { tone: 'red', label: t('overdueSince', { date }) };
    }
    return {
      tone: 'amber',
      label: date ? t('dueOn', { date }) : t('noDueDate'),
    };
  }

  function createBookingRow(booking: Booking): HistoryRowProps {
    return {
      saleId: booking.saleId,
      title: booking.projectName,
      subtitle: formatSaleCaption(booking),
      value: t('common:unitCount', { count: booking.quantity }),
      badge: createBookingBadge(booking),
    };
  }

  function createPriceRow(price: SalePrice): HistoryRowProps {
    const dayCount = countRentalDays(price);
    return {
      saleId: price.saleId,
      title: price.firmName,
      subtitle: joinTexts([
        price.saleNumber !== null && `#${price.saleNumber}`,
        formatDate(price.deliveryDate),
        dayCount ? t('common:dayCount', { count: dayCount }) : false,
      ]),
      value: formatMoney(price.unitPrice),
    };
  }

  function describeLosses(
    damagedQuantity: number,
    missingQuantity: number,
  ): string {
    return joinTexts([
      damagedQuantity > 0 &&
        t('returns:counts.damaged', { count: damagedQuantity }),
      missingQuantity > 0 &&
        t('returns:counts.missing', { count: missingQuantity }),
    ]);
  }

  function createLossRow(loss: SaleLoss): HistoryRowProps {
    const caption = `${formatSaleCaption(loss)} · ${formatDate(loss.deliveryDate)}`;
    return {
      saleId: loss.saleId,
      title: loss.projectName,
      subtitle: loss.note ? `${caption}\n${loss.note}` : caption,
      photoKey: loss.photoKey,
      badge: {
        tone: 'red',
        label: describeLosses(loss.damagedQty, loss.missingQty),
      },
    };
  }

  function createGroup(
    key: 'outstanding' | 'coming' | 'prices' | 'losses',
    rows: HistoryRowProps[],
    detail?: string,
  ): ItemGroup<HistoryRowProps & { id: string }> {
    const items = rows.map((row, index) => ({ ...row, id: String(index) }));
    return { key, title: t(`sections.${key}`), detail, items };
  }

  return [
    createGroup(
      'outstanding',
      history.outstandingBookings.map(createBookingRow),
    ),
    createGroup('coming', history.comingBookings.map(createBookingRow)),
    createGroup(
      'losses',
      history.losses.map(createLossRow),
      describeLosses(history.damagedQuantity, history.missingQuantity),
    ),
    createGroup('prices', history.prices.map(createPriceRow)),
  ];
}

function joinTexts(texts: (string | false)[]): string {
  return texts.filter(Boolean).join(' · ');
}
