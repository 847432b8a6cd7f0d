import type { Language } from '@kulis/domain';

import type { SaleDocumentData } from './documentData';
import {
  addCancellationMark,
  buildHeading,
  type DocumentHeading,
} from './documentText';
import { LABELS } from './labels';

const ENGLISH_LABELS = {
  addedItems: 'Added items',
  replacementValue: 'Replacement value (each)',
  formatSignedTitle: (signerName: string, time: string): string =>
    `Signed for by ${signerName}, ${time}`,
  repeatedUnits:
    'This signature repeats items that an earlier one covers. Their quantities do not add up.',
  unsignedTitle: 'Not signed for',
  unsignedExplanation: 'No signature above covers these items.',
  correctionsTitle: 'Corrected after signing',
  correctionsExplanation:
    'The records now show that fewer of these items went out. The signed list below is unchanged.',
  signedQuantity: 'Signed for',
};

const TURKISH_LABELS: typeof ENGLISH_LABELS = {
  addedItems: 'Ek ürünler',
  replacementValue: 'Kayıp bedeli (birim)',
  formatSignedTitle: (signerName, time) => `İmzalayan: ${signerName}, ${time}`,
  repeatedUnits:
    'Bu imza, önceki bir imzanın kapsadığı ürünleri de içerir. Adetleri birbirine eklenmez.',
  unsignedTitle: 'İmzası alınmayanlar',
  unsignedExplanation: 'Yukarıdaki hiçbir imza bu ürünleri kapsamaz.',
  correctionsTitle: 'İmzadan sonra düzeltilenler',
  correctionsExplanation:
    'Güncel kayıtlara göre bu ürünlerden daha az çıkmıştır. Aşağıdaki imzalı liste değiştirilmemiştir.',
  signedQuantity: 'İmzalanan',
};

export const HANDOVER_LABELS = {
  en: { ...LABELS.en, ...ENGLISH_LABELS },
  tr: { ...LABELS.tr, ...TURKISH_LABELS },
} satisfies Record<Language, object>;

export function buildHandoverHeading(data: SaleDocumentData): DocumentHeading {
  const heading = buildHeading(LABELS[data.language].handoverNote, data);
  return addCancellationMark(heading, data);
}
