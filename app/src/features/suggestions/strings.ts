const en = {
  loading: 'Looking for names…',
  noSuggestion: 'No suggestion – type a name',
  lastPrice: 'Last price: {{firmName}}, {{date}}',
  lastRentalPrice_one: 'Last price, {{count}} day: {{firmName}}, {{date}}',
  lastRentalPrice_other: 'Last price, {{count}} days: {{firmName}}, {{date}}',
  openSalePrice: 'Price on this sale',
  listPrice: 'List price',
  confidence: {
    likely: 'Likely match',
    similar: 'Only similar',
    unmatched: 'No close match',
  },
};

const tr: typeof en = {
  loading: 'Ad aranıyor…',
  noSuggestion: 'Öneri yok – bir ad yazın',
  lastPrice: 'Son fiyat: {{firmName}}, {{date}}',
  lastRentalPrice_one: 'Son fiyat, {{count}} gün: {{firmName}}, {{date}}',
  lastRentalPrice_other: 'Son fiyat, {{count}} gün: {{firmName}}, {{date}}',
  openSalePrice: 'Bu satıştaki fiyat',
  listPrice: 'Liste fiyatı',
  confidence: {
    likely: 'Güçlü eşleşme',
    similar: 'Zayıf eşleşme',
    unmatched: 'Yakın eşleşme yok',
  },
};

export const suggestionsStrings = { en, tr };
