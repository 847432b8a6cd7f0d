import { v4 as generateUuid } from 'uuid';

import { pickChangedFields } from '@kulis/domain';
import { buildSaleHeader } from '@kulis/dev/testing/sales/saleFixtures';

import {
  createFollowUpValues,
  getSaleValues,
  saleFormSchema,
  toSaleFields,
} from './saleForm';

test.each([
  ['RentAgain', '2027-03-01', '2027-03-01', null],
  ['DamageCharge', '2027-02-03', '2027-02-03', null],
  ['AddItems', '2027-01-20', '2027-02-01', '2027-02-05'],
  ['AddItems', '2027-02-05', '2027-02-05', '2027-02-05'],
  ['AddItems', '2027-02-06', '2027-02-06', null],
] as const)(
  '%s on %s for a rental of 1 to 5 February runs from %s to %s',
  (kind, today, deliveryDate, returnDueDate) => {
    const parentSale = buildSaleHeader({ returnDueDate: '2027-02-05' });

    expect(createFollowUpValues(parentSale, kind, today)).toMatchObject({
      deliveryDate,
      returnDueDate,
    });
  },
);

test('the changes of an edit hold only the fields that differ', () => {
  const sale = buildSaleHeader({ contactName: 'Art director' });
  const values = {
    ...getSaleValues(sale),
    contactName: null,
    firm: { id: null, name: 'Ada Yapım' },
  };

  const changes = pickChangedFields(
    toSaleFields(getSaleValues(sale)),
    toSaleFields(values),
  );

  expect(changes).toEqual({
    contactName: null,
    newFirmName: 'Ada Yapım',
  });
});

test('a sale whose stored firm name is invisible is valid', () => {
  const sale = buildSaleHeader({
    firmName: '\u200c',
    warehouseId: generateUuid(),
  });

  expect(saleFormSchema.safeParse(getSaleValues(sale)).error).toBeUndefined();
});
