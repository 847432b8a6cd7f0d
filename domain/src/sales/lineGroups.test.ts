import {
  calculateGroupSubtotal,
  groupDispatchedLines,
  groupSaleLines,
  hasNamedGroup,
  restoreGroupOrder,
} from './lineGroups';

function buildLine(itemName, groupName, fields = {}) {
  return { itemName, groupName, quantity: 1, unitPrice: '10.00', ...fields };
}

function describeGroups(groups) {
  return groups.map(({ groupName, lines }) => [
    groupName,
    ...lines.map(({ lineNumber, line }) => `${lineNumber} ${line.itemName}`),
  ]);
}

test('groups follow their first lines, and ungrouped lines come last', () => {
  const groups = groupSaleLines([
    buildLine('Transport', null),
    buildLine('Kaftan', 'Sultan'),
    buildLine('Helmet', 'Guard'),
    buildLine('Turban', 'Sultan'),
  ]);

  expect(describeGroups(groups)).toEqual([
    ['Sultan', '1 Kaftan', '2 Turban'],
    ['Guard', '3 Helmet'],
    [null, '4 Transport'],
  ]);
});

test('group names that fold alike are one group with the first spelling', () => {
  const groups = groupSaleLines([
    buildLine('Lamp', 'Işık'),
    buildLine('Candle', 'IŞIK'),
  ]);

  expect(describeGroups(groups)).toEqual([['Işık', '1 Lamp', '2 Candle']]);
});

test('lines that release 1.0.0 cached have no named group', () => {
  expect(hasNamedGroup(groupSaleLines([buildLine('Lamp', undefined)]))).toBe(
    false,
  );
});

test('a subtotal adds the line totals of its group', () => {
  const groups = groupSaleLines([
    buildLine('Kaftan', 'Sultan', { quantity: 3, unitPrice: '0.10' }),
    buildLine('Helmet', 'Guard'),
    buildLine('Turban', 'Sultan'),
  ]);

  expect(groups.map(calculateGroupSubtotal)).toEqual(['10.30', '10.00']);
});

test('dispatched lines keep the numbers of the quote', () => {
  const groups = groupDispatchedLines([
    buildLine('Kaftan', 'Sultan', { dispatchedQuantity: 0 }),
    buildLine('Turban', 'Sultan'),
    buildLine('Transport', null, { isService: true }),
  ]);

  expect(describeGroups(groups)).toEqual([['Sultan', '2 Turban']]);
});

describe('restoreGroupOrder', () => {
  const kaftan = buildLine('Kaftan', 'Sultan');
  const helmet = buildLine('Helmet', 'Guard');
  const turban = buildLine('Turban', 'Sultan');
  const apron = buildLine('Apron', 'Cook');
  const oldLines = [kaftan, helmet, turban, apron];

  function listGroupNames(lines) {
    return groupSaleLines(restoreGroupOrder(oldLines, lines)).map(
      group => group.groupName,
    );
  }

  test('a group keeps its index when its first line is deleted', () => {
    expect(listGroupNames([helmet, turban, apron])).toEqual([
      'Sultan',
      'Guard',
      'Cook',
    ]);
  });

  test('a group keeps its index when an earlier line joins it', () => {
    const lines = [{ ...kaftan, groupName: 'Cook' }, helmet, turban, apron];

    expect(listGroupNames(lines)).toEqual(['Sultan', 'Guard', 'Cook']);
  });

  test('a renamed group keeps its index', () => {
    const lines = [kaftan, { ...helmet, groupName: 'Soldier' }, turban, apron];

    expect(listGroupNames(lines)).toEqual(['Sultan', 'Soldier', 'Cook']);
  });

  test('lines whose groups are in order are not moved', () => {
    const lines = [kaftan, helmet, turban];

    expect(restoreGroupOrder(oldLines, lines)).toBe(lines);
  });
});
