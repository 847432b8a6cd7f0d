import { findPhoneNumbersInText } from 'libphonenumber-js';

/**
 * Words, commas, semicolons and the space before a Turkish area code. The library would read the number after a comma
 * as an extension, and miss one that directly follows a letter or another number.
 */
const NUMBER_SEPARATOR = /[\p{L},;]+| (?=\(?0[2-58]\d\d\)? ?\d{3})/u;

export interface PhoneNumber {
  /** As it was typed. */
  text: string;
  /** In the E.164 format, such as "+905321112233". */
  number: string;
}

/** Finds the numbers in free text, such as "Ayşe 0532 111 22 33". One without a country code is Turkish. */
export function findPhoneNumbers(text: string): PhoneNumber[] {
  return text.split(NUMBER_SEPARATOR).flatMap(part =>
    findPhoneNumbersInText(part, 'TR').map(match => ({
      text: part.slice(match.startsAt, match.endsAt),
      number: match.number.number,
    })),
  );
}
