// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type ResourceLanguage } from 'i18next';

import type { Language } from '@kulis/domain';

import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function getResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, strings]) => [
      name,
      strings[language],
    ]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    defaultNS: 'common',
    resources: { en: getResources('en'), tr: getResources('tr') },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
