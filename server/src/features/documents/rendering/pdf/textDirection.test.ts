import { getTextDirection, listVisualClusters } from './textDirection';

const COMPANY = 'شركة';
const LIGHT = 'النور';
const PERSIAN_WORD = 'می\u200cخواهم';

test.each([
  ['Arabic words', `${COMPANY} ${LIGHT}`, [`${COMPANY} ${LIGHT}`]],
  [
    'a label and a slash',
    `A: ${COMPANY}/${LIGHT}`,
    ['A', ':', ' ', LIGHT, '/', COMPANY],
  ],
  ['a number', `${COMPANY} 21`, ['2', '1', ' ', COMPANY]],
  [
    'Arabic-Indic digits',
    `${COMPANY} \u0662\u0661`,
    ['\u0662', '\u0661', ' ', COMPANY],
  ],
  ['parentheses', `${COMPANY} (${LIGHT})`, ['(', LIGHT, ')', ' ', COMPANY]],
  ['a stray direction override', '\u202eAB', ['\u202e', 'A', 'B']],
  ['a non-joiner', PERSIAN_WORD, [PERSIAN_WORD]],
])(
  'a line with %s is ordered from left to right',
  (_kind, line, expectedClusters) => {
    expect(listVisualClusters(line, getTextDirection(line))).toEqual(
      expectedClusters,
    );
  },
);
