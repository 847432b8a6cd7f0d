import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  countRentalDays,
  groupHandoverLines,
  type HandoverContent,
  type HandoverLine,
} from '@kulis/domain';
import {
  GroupedList,
  ListRow,
  ListSection,
  PhotoRow,
  Text,
} from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING } from '@kulis/app/src/theme';

interface HandoverReviewProps {
  content: HandoverContent;
  header: ReactNode;
}

/** Shows the signer every part of content. */
export function HandoverReview({
  content,
  header,
}: HandoverReviewProps): ReactElement {
  const { t } = useTranslation(['sales', 'saleLines']);
  const groups = useMemo(
    () =>
      groupHandoverLines(
        content.lines.map(line => ({ ...line, id: line.saleLineId })),
        {
          addedItems: t('sales:followUpKind.AddItems'),
          otherGroup: t('saleLines:groups.other'),
        },
      ).map(({ key, heading, lines }) => ({
        key,
        title: heading,
        items: lines,
      })),
    [content.lines, t],
  );
  return (
    <GroupedList
      groups={groups}
      header={header}
      renderItem={line => <HandoverLineRow line={line} />}
      footer={<Conditions content={content} />}
    />
  );
}

function HandoverLineRow({ line }: { line: HandoverLine }): ReactElement {
  const { t } = useTranslation('signatures');
  const { formatMoney } = useFormatters();
  const { note, replacementValue } = line;
  const valueText =
    replacementValue &&
    t('replacementValue', { amount: formatMoney(replacementValue) });
  return (
    <PhotoRow
      photoKey={line.photoKey ?? null}
      lineNumber={line.lineNumber}
      title={line.itemName}
      subtitle={[note, valueText].filter(Boolean).join('\n')}
      value={`× ${line.quantity}`}
      isEmphasized
    />
  );
}

function Conditions({ content }: { content: HandoverContent }): ReactElement {
  const { t } = useTranslation(['signatures', 'common', 'sales']);
  const { formatDate, formatMoney } = useFormatters();
  const { deliveryDate, returnDueDate, depositAmount, terms } = content;
  const dayCount = countRentalDays(content);
  return (
    <>
      <ListSection>
        <ListRow
          title={t('sales:fields.deliveryDate')}
          value={formatDate(deliveryDate)}
        />
        {returnDueDate && (
          <ListRow
            title={t('sales:fields.returnDueDate')}
            value={formatDate(returnDueDate)}
          />
        )}
        {dayCount !== null && (
          <ListRow
            title={t('rentalDays')}
            value={t('common:dayCount', { count: dayCount })}
          />
        )}
        {depositAmount && (
          <ListRow title={t('deposit')} value={formatMoney(depositAmount)} />
        )}
      </ListSection>
      {terms && (
        <ListSection title={t('terms')}>
          <Text variant="detail" style={styles.terms}>
            {terms}
          </Text>
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ terms: { padding: SPACING.lg } });
