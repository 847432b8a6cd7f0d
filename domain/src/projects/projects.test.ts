import { getProjectKey, isSameProject } from './projects';

const PROJECT = {
  firmId: 'firm-1',
  firmName: 'Işık Film',
  projectName: 'Kış Masalı',
};

test.each([
  ['another case and spacing', { projectName: ' KIŞ  MASALI' }],
  ['a firm that has no id yet', { firmId: null, firmName: 'IŞIK FİLM' }],
  ['an earlier name of the firm', { firmName: 'Işık Yapım' }],
])('a sale with %s is in the project', (_description, fields) => {
  expect(isSameProject(PROJECT, { ...PROJECT, ...fields })).toBe(true);
});

test.each([
  ['another project name', { projectName: 'Kış Masalı 2' }],
  ['another firm', { firmId: 'firm-2', firmName: 'Mavi Yapım' }],
  ['another new firm', { firmId: null, firmName: 'Mavi Yapım' }],
])('a sale with %s is not in the project', (_description, fields) => {
  expect(isSameProject(PROJECT, { ...PROJECT, ...fields })).toBe(false);
});

test('the project key folds both names', () => {
  expect(getProjectKey(PROJECT)).toBe('işik film\nkiş masali');
});
