import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { Text } from '@kulis/app/src/components';

/** At a larger size, the 16 characters of an e-invoice number break on a 320 pt screen. */
const MAX_FONT_SCALE = 1.6;

/** Takes a whole line among the children of a ListRow. */
export function InvoiceNumber({
  invoiceNo,
}: {
  invoiceNo: string;
}): ReactElement {
  return (
    <Text
      variant="label"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.number}
    >
      {invoiceNo}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { width: '100%' } });
