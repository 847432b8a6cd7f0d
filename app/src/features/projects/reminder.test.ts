import { createI18n } from '@kulis/app/src/i18n/createI18n';
import {
  buildReturnCheck,
  buildSale,
  buildSaleLine,
  TIMESTAMP,
} from '@kulis/dev/testing/sales/saleFixtures';

import { formatReminder } from './reminder';

function formatText(sales, language = 'en') {
  const t = createI18n(language).getFixedT(language, ['projects', 'sales']);
  const openSales = sales.map(fields =>
    buildSale({ dispatchedAt: TIMESTAMP, ...fields }),
  );
  return formatReminder(openSales, { t, language, today: '2027-02-16' });
}

test('a reminder lists what each delivery still has out', () => {
  const text = formatText([
    { returnDueDate: '2027-02-05', returnCheck: buildReturnCheck() },
    { saleNumber: 2, deliveryDate: '2027-02-08', lines: [buildSaleLine()] },
  ]);

  expect(text.split('\n')).toEqual([
    'Hello,',
    'These items for “Winter Tale” are still with you:',
    '',
    '#1 · 1 Feb 2027 · Due back 5 Feb 2027 · 11 days late',
    '• Oil lamp × 1',
    '',
    '#2 · 8 Feb 2027',
    '• Velvet cape × 2',
    '',
    'Could you let us know when they will come back? Thank you.',
  ]);
});

test('a reminder counts only the units that left and are not back', () => {
  const text = formatText([
    {
      lines: [buildSaleLine({ quantity: 10, dispatchedQuantity: 8 })],
      returnCheck: buildReturnCheck({ returnedQty: 5, condition: null }),
    },
  ]);

  expect(text).toContain('• Velvet cape × 3');
});

test('a reminder counts the lines beyond the first 400', () => {
  const lines = Array.from({ length: 250 }, (_, index) =>
    buildSaleLine({ id: `line-${index}` }),
  );

  expect(formatText([{ lines }, { lines }, { lines }], 'tr')).toContain(
    '… ve 350 kalem daha',
  );
});
