import { foldPlainText, isPlainText, splitSearchTerms } from '../common/search';

const CONJUNCTIONS = ['ve', 'and'];
const JOINT_STOCK_WORDS = ['as', 'anonim'];
const LIMITED_WORDS = ['ltd', 'limited', 'ltdsti'];
/** The words of endings such as "San. ve Tic. Ltd. Şti.", as splitSearchTerms returns them. */
const LEGAL_FORM_WORDS = new Set([
  ...JOINT_STOCK_WORDS,
  ...LIMITED_WORDS,
  ...['sti', 'sirket', 'sirketi', 'san', 'sanayi', 'sanayii', 'tic', 'ticaret'],
  ...['co', 'company', 'corp', 'gmbh', 'inc', 'llc'],
]);
/** In a shorter key, one letter is often the whole difference between two firms: "Ay Yapım" and "Ak Yapım". */
const MIN_MISSPELLED_KEY_LENGTH = 8;

export interface ParsedFirmName {
  /** Without case, diacritics, punctuation and the legal form. */
  words: string[];
  /** Equal for the spellings of one name. */
  key: string;
  companyType: 'jointStock' | 'limited' | null;
}

export function parseFirmName(name: string): ParsedFirmName {
  const terms = isPlainText(name)
    ? foldPlainText(name).split(' ')
    : splitSearchTerms(name);
  const allWords = terms
    .filter(term => term !== '' && !CONJUNCTIONS.includes(term))
    .join(' ')
    .replace(/ a s$/, ' as')
    .split(' ');
  // The first word always stays: "As Ticaret" is a name.
  let wordCount = allWords.length;
  while (wordCount > 1 && LEGAL_FORM_WORDS.has(allWords[wordCount - 1])) {
    wordCount--;
  }
  const words = allWords.slice(0, wordCount);
  return {
    words,
    key: words.join(''),
    companyType: findCompanyType(allWords.slice(wordCount)),
  };
}

function findCompanyType(
  legalFormWords: string[],
): ParsedFirmName['companyType'] {
  if (legalFormWords.some(word => JOINT_STOCK_WORDS.includes(word))) {
    return 'jointStock';
  }
  return legalFormWords.some(word => LIMITED_WORDS.includes(word))
    ? 'limited'
    : null;
}

/**
 * Returns the candidates that name may mean. Its other spellings come first, then the names with
 * further words or with one typing error.
 */
export function findSimilarFirms<
  Candidate extends { parsedName: ParsedFirmName },
>(name: string, candidates: Candidate[]): Candidate[] {
  const { words, key } = parseFirmName(name);
  if (key === '') {
    return [];
  }
  return [
    ...candidates.filter(({ parsedName }) => parsedName.key === key),
    ...candidates.filter(
      ({ parsedName }) =>
        parsedName.key !== key &&
        (isShortForm(words, parsedName.words) ||
          isShortForm(parsedName.words, words) ||
          isMisspelling(key, parsedName.key)),
    ),
  ];
}

function isShortForm(shortWords: string[], fullWords: string[]): boolean {
  return (
    shortWords[0] === fullWords[0] &&
    shortWords.every(word => fullWords.includes(word))
  );
}

/** Whether one letter is added, missing or replaced, or two are swapped. The keys must differ. */
function isMisspelling(leftKey: string, rightKey: string): boolean {
  if (Math.max(leftKey.length, rightKey.length) < MIN_MISSPELLED_KEY_LENGTH) {
    return false;
  }
  let index = 0;
  while (leftKey[index] === rightKey[index]) {
    index++;
  }
  const left = leftKey.slice(index);
  const right = rightKey.slice(index);
  return (
    left.slice(1) === right ||
    left === right.slice(1) ||
    left.slice(1) === right.slice(1) ||
    left === right.charAt(1) + right.charAt(0) + right.slice(2)
  );
}
