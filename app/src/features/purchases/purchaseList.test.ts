import { buildPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';

import {
  groupPurchasesByProject,
  listRecentProjects,
  matchesPurchaseFilters,
} from './purchaseList';

test('spellings of one project form one group', () => {
  const purchases = ['IŞIK', 'Işık', 'ışık'].map(projectName =>
    buildPurchase({ projectName }),
  );

  expect(groupPurchasesByProject(purchases)).toHaveLength(1);
});

test('the project with the latest purchase comes first, newest purchase first', () => {
  const purchases = [
    buildPurchase({ itemName: 'Fez', createdAt: '2027-01-01T09:00:00.000Z' }),
    buildPurchase({
      projectName: 'Night Train',
      createdAt: '2027-01-02T09:00:00.000Z',
    }),
    buildPurchase({ itemName: 'Globe', createdAt: '2027-01-03T09:00:00.000Z' }),
  ];

  expect(groupPurchasesByProject(purchases)).toMatchObject([
    {
      title: 'Winter Tale',
      items: [{ itemName: 'Globe' }, { itemName: 'Fez' }],
    },
    { title: 'Night Train' },
  ]);
});

test.each([
  ['SAMDAN', true],
  ['winter kırık', true],
  ['samdan train', false],
  ['%', false],
])('the search %s over item, project and note gives %s', (search, expected) => {
  const purchase = buildPurchase({ itemName: 'Şamdan', note: 'Kolu kırık' });

  expect(matchesPurchaseFilters(purchase, { search })).toBe(expected);
});

test('a search of recent projects leaves out those linked to a sale', () => {
  const purchases = [
    buildPurchase({ projectName: 'Night Train', saleId: 'sale-1' }),
    buildPurchase({ projectName: 'Day Train' }),
    buildPurchase({ projectName: 'Winter Tale' }),
  ];

  expect(listRecentProjects(purchases, 'train')).toMatchObject([
    { projectName: 'Day Train' },
  ]);
});
