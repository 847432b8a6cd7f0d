import { findPhoneNumbers } from './phoneNumbers';

function listNumbers(text) {
  return findPhoneNumbers(text).map(({ number }) => number);
}

test.each([
  'Ayşe 0532 111 22 33',
  '+90 (532) 111 22 33',
  '0 (532) 111-22-33 Ayşe',
  'Ayşe (05321112233)',
  'Ayşe: 532 111 2233',
  'Ayşe-0532.111.22.33',
  'Ayşe05321112233',
  '0090 532 111 22 33',
  '905321112233',
  '+90 0532 111 22 33',
  'Ayşe, 2. asistan 0532 111 22 33',
  'Plato 2 0532 111 22 33',
  '0532 111–22–33',
])('%j has one mobile number', text => {
  expect(listNumbers(text)).toEqual(['+905321112233']);
});

test.each([
  'Ayşe 0532 111 22 33, ofis 0212 251 00 00',
  '0532 111 22 33 / 0212 251 00 00',
  '0532 111 22 33 - 0212 251 00 00',
  '0532 111 22 33, 0212 251 00 00',
  '05321112233 02122510000',
  '0532 111 22 33 0212 251 00 00',
])('%j has two numbers', text => {
  expect(listNumbers(text)).toEqual(['+905321112233', '+902122510000']);
});

test('a foreign number keeps its country code', () => {
  expect(listNumbers('Anna +49 30 901820')).toEqual(['+4930901820']);
});

test.each(['Ayşe', 'Plato 2, 15.01.2027', '0532 111'])(
  '%j has no number',
  text => {
    expect(listNumbers(text)).toEqual([]);
  },
);
