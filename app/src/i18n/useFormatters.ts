import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatDate,
  formatMoney,
  type IsoDate,
  type Language,
  type Money,
} from '@kulis/domain';

interface Formatters {
  formatMoney(amount: Money): string;
  formatDate(date: IsoDate): string;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatters(): Formatters {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatMoney: amount => formatMoney(amount, language),
      formatDate: date => formatDate(date, language),
    }),
    [language],
  );
}
