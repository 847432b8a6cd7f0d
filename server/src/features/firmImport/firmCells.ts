import { type FirmInput, splitSearchTerms } from '@kulis/domain';

import { CellError, type CellValues } from '../imports/importer';
import { quoteText } from '../imports/report';
import type { FirmColumn } from './firmHeadings';

type FirmCells = CellValues<FirmColumn>;

const TAX_NUMBER_LENGTH = 10;
/** A company's tax number, or the identity number of a sole trader. */
const TURKISH_TAX_NUMBER = /^\d{10,11}$/;
/** With the label or country code before it. Ten digits can be grouped as on a stamp: 123 456 7890. */
const TAX_NUMBER_IN_TEXT =
  /[\s/:-]*(?:\b(?:(?:vergi |v\. ?)?no|vkn|tckn|tr)[\s.:]*|\b)(\d{11}|\d{3} ?\d{3} ?\d{2} ?\d{2})\b[\s/-]*/i;
/** What remains of a long number after a spreadsheet has saved its displayed text, such as 1,23457E+09. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

export function convertFirmCells(
  cells: FirmCells,
  addWarning: (warning: string) => void,
): Partial<FirmInput> {
  const { taxOffice, taxNo } = readTaxDetails(cells);
  if (taxNo && !TURKISH_TAX_NUMBER.test(taxNo)) {
    addWarning(`taxNo ${quoteText(taxNo)} does not have 10 or 11 digits`);
  }
  const [email, ...otherEmails] = splitEmails(readText(cells, 'email'));
  if (otherEmails.length > 0) {
    addWarning(`a firm has one email; left out ${otherEmails.join(', ')}`);
  }
  return {
    name: `${readText(cells, 'name')} ${readText(cells, 'secondNameLine')}`,
    taxOffice,
    taxNo,
    phone: readPhone(cells),
    email,
    billingAddress: joinAddress(cells),
  };
}

function readText(cells: FirmCells, field: FirmColumn): string {
  return cells[field]?.toString() ?? '';
}

function readDigitText(cells: FirmCells, field: FirmColumn): string {
  const text = readText(cells, field);
  if (
    SCIENTIFIC_NOTATION.test(text) ||
    (typeof cells[field] === 'number' && !/^\d{0,15}$/.test(text))
  ) {
    throw new CellError(
      field,
      'was changed by the spreadsheet; format the cell as text and type it again',
    );
  }
  return text;
}

function readTaxDetails(
  cells: FirmCells,
): Pick<FirmInput, 'taxOffice' | 'taxNo'> {
  const officeText = readText(cells, 'taxOffice');
  const numberText = readDigitText(cells, 'taxNo');
  const digits = numberText.replace(/[.,]00?$|[\s.,]/g, '');
  // A cell that was ever a number has lost the one or two zeros that a tax number can start with.
  if (/^\d{8,11}$/.test(digits)) {
    return {
      taxOffice: officeText,
      taxNo: digits.padStart(TAX_NUMBER_LENGTH, '0'),
    };
  }
  // One column can hold both, as in "Şişli / 1234567890".
  const combinedText = officeText && numberText ? '' : officeText + numberText;
  const match = TAX_NUMBER_IN_TEXT.exec(combinedText);
  return match
    ? {
        taxOffice: combinedText.replace(match[0], ' '),
        taxNo: match[1].replaceAll(' ', ''),
      }
    : { taxOffice: officeText, taxNo: numberText };
}

/** Restores the 0 or the + that a cell drops when it takes a phone number for a number. */
function readPhone(cells: FirmCells): string {
  const text = readDigitText(cells, 'phone');
  return typeof cells.phone === 'number'
    ? text.replace(/^\d{10}$/, '0$&').replace(/^90\d{10}$/, '+$&')
    : text;
}

function splitEmails(text: string): string[] {
  const emails = text
    .replace(/mailto:|^[^@]*<|[<>]/gi, '')
    .replaceAll('İ', 'I')
    .replace(/\.$/, '')
    .split(/[\s,;/]+/)
    .filter(part => part !== '' && part !== '-');
  return emails.every(email => email.includes('@')) ? emails : [text];
}

/** Appends the postcode, district and city, except those that the address already ends with. */
function joinAddress(cells: FirmCells): string {
  const street = [cells.billingAddress, cells.secondAddressLine]
    .filter(Boolean)
    .join(' ');
  const lastTerms = splitSearchTerms(street).slice(-3);
  const postcode = cells.postcode && cells.postcode.toString().padStart(5, '0');
  const missingParts = [postcode, cells.district, cells.city].filter(
    part =>
      part &&
      !splitSearchTerms(part.toString()).every(term =>
        lastTerms.includes(term),
      ),
  );
  return `${street}\n${missingParts.join(' ')}`;
}
