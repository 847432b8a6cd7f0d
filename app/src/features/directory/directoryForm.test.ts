import { buildFirmOperation, isNameAvailable } from './directoryForm';

const activeFirm = {
  id: 'active',
  name: 'IŞIK FİLM',
  phone: '0212',
  isArchived: false,
};
const archivedFirm = {
  id: 'archived',
  name: 'Ada Yapım',
  taxNo: '123',
  isArchived: true,
};
const firms = [activeFirm, archivedFirm];
const creation = { id: 'new', baseRecord: null };
const update = { id: 'active', baseRecord: activeFirm };

test('a new record cannot take the name of an active one', () => {
  expect(isNameAvailable('ışık  film ', creation, firms)).toBe(false);
});

test('a new record can take the name of an archived one', () => {
  expect(isNameAvailable('Ada Yapım', creation, firms)).toBe(true);
});

test('a record cannot be renamed to the name of an archived one', () => {
  expect(isNameAvailable('Ada Yapım', update, firms)).toBe(false);
});

test('creating an archived name restores that firm without clearing its details', () => {
  const fields = { name: 'ADA YAPIM', taxNo: null, phone: '0216' };

  expect(buildFirmOperation(fields, creation, firms)).toEqual({
    type: 'updateFirm',
    firmId: 'archived',
    body: { name: 'ADA YAPIM', phone: '0216', isArchived: false },
  });
});

test('an update carries only the picked fields', () => {
  const fields = { name: 'IŞIK FİLM', phone: null };

  const operation = buildFirmOperation(fields, update, firms, ({ phone }) => ({
    phone,
  }));

  expect(operation.body).toEqual({ phone: null });
});

test('an unchanged firm needs no operation', () => {
  const fields = { name: 'IŞIK FİLM', phone: '0212' };

  expect(buildFirmOperation(fields, update, firms, () => ({}))).toBeNull();
});
