import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES } from '@kulis/domain';

import type { Locale } from '../deviceServices';

export const locale: Locale = {
  getPreferredLanguage: () =>
    findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
