import { listReorderPages } from './reorderPages';

test('a grouped sale has a page of its groups and a page for each group', () => {
  const lines = [
    { id: 'kaftan', groupName: 'Sultan' },
    { id: 'transport', groupName: null },
    { id: 'helmet', groupName: 'Guard' },
    { id: 'turban', groupName: 'Sultan' },
  ];

  const pages = listReorderPages(lines, { other: 'Other', groups: 'Groups' });

  expect(
    pages.map(page => [page.label, ...page.rows.map(row => row.saleLineIds)]),
  ).toEqual([
    ['Groups', ['kaftan', 'turban'], ['helmet']],
    ['Sultan', ['kaftan'], ['turban']],
    ['Guard', ['helmet']],
    ['Other', ['transport']],
  ]);
});
