import { createEmptyExpenseValues, listCategoryOptions } from './expenseForm';

const categories = ['Kira', 'Işık', 'KİRA', 'Kuru temizleme'];

test.each([
  ['2027-02', '2027-02-17'],
  ['2027-01', '2027-01-01'],
])('on 2027-02-17, a new expense in %s is dated %s', (month, expectedDate) => {
  expect(createEmptyExpenseValues(month, '2027-02-17', '').date).toBe(
    expectedDate,
  );
});

test('each category is offered once, in its first spelling', () => {
  expect(listCategoryOptions(categories, '')).toEqual([
    'Kira',
    'Işık',
    'Kuru temizleme',
  ]);
});

test('typed text narrows the categories', () => {
  expect(listCategoryOptions(categories, 'isi')).toEqual(['Işık']);
});

test('a chosen category keeps the others on offer', () => {
  expect(listCategoryOptions(categories, 'Kira')).toHaveLength(3);
});
