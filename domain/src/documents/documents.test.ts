import { buildFileName, getWorkbookFileName } from './documents';

test.each([
  ['Aşk/Ceza #2', 'Quote_Ask-Ceza-2.pdf'],
  ['IŞIK FİLM ığüşöç', 'Quote_ISIK-FILM-igusoc.pdf'],
  ['İstanbul’da Kış', 'Quote_Istanbulda-Kis.pdf'],
  ['../"a"\\b:%20', 'Quote_a-b-20.pdf'],
  ['🎬', 'Quote.pdf'],
])('the file name for %s is %s', (projectName, expectedFileName) => {
  expect(buildFileName(['Quote', projectName], 'pdf')).toBe(expectedFileName);
});

test('each part of a file name is cut to 40 characters', () => {
  expect(buildFileName(['a'.repeat(120)], 'pdf')).toBe(`${'a'.repeat(40)}.pdf`);
});

test.each([
  ['en', 'Monthly-summary_2027-02.xlsx'],
  ['tr', 'Aylik-Ozet_2027-02.xlsx'],
])('the workbook file name in %s is %s', (language, expectedFileName) => {
  expect(getWorkbookFileName('2027-02', language)).toBe(expectedFileName);
});
