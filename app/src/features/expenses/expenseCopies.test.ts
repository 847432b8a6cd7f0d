import { listExpenseCopies } from './expenseCopies';

const RENT = {
  id: '5b0c2f0e-6f0b-4d5e-9d55-3f6a1c1d2e01',
  warehouseId: 'north',
  warehouseName: 'North',
  date: '2027-01-05',
  category: 'Rent',
  amount: '40000.00',
  note: null,
};

function copyToFebruary(fields, monthExpenses = []) {
  return listExpenseCopies(
    [{ ...RENT, ...fields }],
    monthExpenses,
    '2027-02',
  )[0];
}

test.each([
  'Rent',
  'KİRA',
  'Depo kirası',
  'Maaşlar',
  'maas',
  'Wages',
  'SGK primi',
])('%s is proposed', category => {
  expect(copyToFebruary({ category }).isProposed).toBe(true);
});

test.each(['Fuel', 'Araç kiralama', 'Van rental', 'Nakliye ücreti'])(
  '%s is listed but not proposed',
  category => {
    expect(copyToFebruary({ category }).isProposed).toBe(false);
  },
);

test('a copy keeps its day of the month', () => {
  expect(copyToFebruary({}).expense.date).toBe('2027-02-05');
});

test('the 31st becomes the last day of a shorter month', () => {
  expect(copyToFebruary({ date: '2027-01-31' }).expense.date).toBe(
    '2027-02-28',
  );
});

test('rent that was typed for this month is not proposed again', () => {
  const typedRent = {
    ...RENT,
    id: 'typed',
    date: '2027-02-01',
    category: 'rent',
  };

  expect(copyToFebruary({}, [typedRent]).isProposed).toBe(false);
});

test('an expense that was copied is not listed again, even after an edit', () => {
  const editedCopy = { ...copyToFebruary({}).expense, category: 'Lease' };

  expect(copyToFebruary({}, [editedCopy])).toBeUndefined();
});
