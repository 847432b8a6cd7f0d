const en = {
  title: 'Loading list',
  hint: 'Lower the count of whatever is left behind.',
  countLabel: '{{itemName}}, pieces loaded',
  undispatchedValue: 'Worth {{amount}} at the agreed price',
  checkedIn: 'Return checked',
  storedCount: 'Saved now: {{count}}',
  invalidCount: '{{itemName}}: enter a whole number from 0 to {{quantity}}.',
};

const tr: typeof en = {
  title: 'Yükleme listesi',
  hint: 'Depoda kalan ürünlerin adedini düşürün.',
  countLabel: '{{itemName}}, yüklenen adet',
  undispatchedValue: 'Anlaşılan fiyatla değeri {{amount}}',
  checkedIn: 'İadesi kontrol edildi',
  storedCount: 'Şu an kayıtlı: {{count}}',
  invalidCount: '{{itemName}}: 0 ile {{quantity}} arasında bir tam sayı girin.',
};

export const loadingListStrings = { en, tr };
