import type { Language } from '@kulis/domain';

const ENGLISH_LABELS = {
  quote: 'Quote',
  item: 'Item',
  quantity: 'Qty',
  unitPrice: 'Unit price',
  amount: 'Amount',
  total: 'Total',
};

export type Labels = typeof ENGLISH_LABELS;

const TURKISH_LABELS: Labels = {
  quote: 'Fiyat Teklifi',
  item: 'Ürün',
  quantity: 'Adet',
  unitPrice: 'Birim fiyat',
  amount: 'Tutar',
  total: 'Toplam',
};

export const LABELS: Record<Language, Labels> = {
  en: ENGLISH_LABELS,
  tr: TURKISH_LABELS,
};
