import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { type CellValue, Workbook } from 'exceljs';

/** Returns the path of a new workbook in directory. */
export async function writeWorkbook(
  directory: string,
  rowsBySheetName: Record<string, CellValue[][]>,
): Promise<string> {
  const workbook = new Workbook();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(sheetName).addRows(rows);
  }
  const filePath = path.join(directory, `${randomUUID()}.xlsx`);
  await workbook.xlsx.writeFile(filePath);
  return filePath;
}
