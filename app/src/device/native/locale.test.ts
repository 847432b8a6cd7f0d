import { findBestLanguageTag } from 'react-native-localize';

import { locale } from './locale';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test('a phone that prefers Turkish gets Turkish', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'tr', isRTL: false });

  expect(locale.getPreferredLanguage()).toBe('tr');
});

test('a phone with no supported language gets English', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(locale.getPreferredLanguage()).toBe('en');
});
