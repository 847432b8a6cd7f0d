import { applyPartialOrder, moveLine } from './lineOrder';

const IDS = ['a', 'b', 'c', 'd', 'e'];

test.each([
  ['moveUp', ['a', 'c', 'b', 'd', 'e']],
  ['moveDown', ['a', 'b', 'd', 'c', 'e']],
  ['moveToTop', ['c', 'a', 'b', 'd', 'e']],
  ['moveToBottom', ['a', 'b', 'd', 'e', 'c']],
])('%s of the middle line gives %j', (move, expectedIds) => {
  expect(moveLine(IDS, 'c', move)).toEqual(expectedIds);
});

test.each([
  ['moveUp', 'a'],
  ['moveDown', 'e'],
  ['moveToTop', 'unknown'],
])('%s of line %s changes nothing', (move, saleLineId) => {
  expect(moveLine(IDS, saleLineId, move)).toBeNull();
});

test('reordering one group leaves the order of the groups', () => {
  const lines = [
    { id: 'a', groupName: 'Sultan' },
    { id: 'b', groupName: 'Guard' },
    { id: 'c', groupName: 'Sultan' },
    { id: 'd', groupName: 'Guard' },
  ];

  expect(applyPartialOrder(lines, ['d', 'b'])).toEqual(['a', 'c', 'd', 'b']);
});
