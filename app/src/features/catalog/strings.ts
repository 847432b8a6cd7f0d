const en = {
  title: 'Items',
  item: 'Item',
  pickItems: 'Pick items',
  searchPlaceholder: 'Search items',
  searchLink: 'Search Items for “{{search}}”',
  emptyTitle: 'No items yet',
  emptyMessage:
    'Items appear here by themselves as you add lines and purchases.',
  localItemsOnly: 'Offline: only recent items and those on this phone’s sales.',
  localHistoryOnly: 'Offline: only what this phone already knows.',
  views: {
    recent: 'Recent',
    name: 'A–Z',
    earnings: 'Top earning',
    unused: 'Longest unused',
    retired: 'Retired',
  },
  earnedAmount: 'Earned {{amount}}',
  lastUsed: 'Last used {{date}}',
  neverUsed: 'Never rented',
  notCounted: 'Not entered',
  outstandingQuantity: 'Out now',
  earned: 'Earned',
  earnedHint: 'Earnings are this item’s share of the approved amounts.',
  noHistory: 'No bookings or prices yet',
  sections: {
    outstanding: 'Who has it',
    coming: 'Upcoming bookings',
    losses: 'Damage and loss',
    prices: 'Past prices',
  },
  dueOn: 'Due back {{date}}',
  overdueSince: 'Overdue, was due {{date}}',
  noDueDate: 'No return due date',
  retire: 'Retire item',
  restore: 'Restore item',
  retired: 'Retired: no longer listed or suggested',
  form: {
    title: 'Edit item',
    nameHint:
      'Past sales keep their wording. To merge two items, use the item’s menu.',
    ownedQuantityHint:
      'With a quantity, Kulis warns when more is booked than you own.',
  },
  merge: {
    action: 'Merge into another item…',
    title: 'Merge items',
    hint: 'Choose the item that “{{itemName}}” becomes part of.',
    confirmationTitle: 'Merge “{{source}}” into “{{target}}”?',
    confirmationMessage:
      'Its photos, bookings and history move to “{{target}}”. Past sales keep their wording, and owned quantities are not added up. This cannot be undone.',
    confirm: 'Merge',
  },
  photoRemoval: {
    action: 'Remove a wrong photo…',
    title: 'Which photo is wrong?',
    photo: 'Remove photo {{number}}',
    confirmationTitle: 'Remove this photo from “{{itemName}}”?',
    confirmationMessage:
      'It will no longer be used to recognise this item. Sales keep the photo. This cannot be undone.',
    confirm: 'Remove',
  },
};

const tr: typeof en = {
  title: 'Ürünler',
  item: 'Ürün',
  pickItems: 'Ürün seç',
  searchPlaceholder: 'Ürün ara',
  searchLink: 'Ürünlerde ara: “{{search}}”',
  emptyTitle: 'Henüz ürün yok',
  emptyMessage: 'Kalem ve alım ekledikçe ürünler burada kendiliğinden görünür.',
  localItemsOnly:
    'Çevrimdışı: yalnızca son kullanılan ürünler ve bu telefondaki satışların ürünleri.',
  localHistoryOnly: 'Çevrimdışı: yalnızca bu telefondaki bilgiler.',
  views: {
    recent: 'Son kullanılan',
    name: 'A–Z',
    earnings: 'En çok kazandıran',
    unused: 'En uzun süredir boşta',
    retired: 'Kullanım dışı',
  },
  earnedAmount: 'Kazanç {{amount}}',
  lastUsed: 'Son kullanım {{date}}',
  neverUsed: 'Hiç kiralanmadı',
  notCounted: 'Girilmedi',
  outstandingQuantity: 'Şu an dışarıda',
  earned: 'Kazanç',
  earnedHint: 'Kazanç, onaylanan tutarlardan bu ürüne düşen paydır.',
  noHistory: 'Henüz rezervasyon ya da fiyat yok',
  sections: {
    outstanding: 'Kimde',
    coming: 'Yaklaşan rezervasyonlar',
    losses: 'Hasar ve kayıp',
    prices: 'Geçmiş fiyatlar',
  },
  dueOn: 'İade tarihi {{date}}',
  overdueSince: 'Gecikmiş, iade tarihi {{date}}',
  noDueDate: 'İade tarihi yok',
  retire: 'Kullanımdan kaldır',
  restore: 'Yeniden kullanıma al',
  retired: 'Kullanım dışı: listelenmez ve önerilmez',
  form: {
    title: 'Ürünü düzenle',
    nameHint:
      'Geçmiş satışlardaki adlar değişmez. İki ürünü birleştirmek için ürünün menüsünü kullanın.',
    ownedQuantityHint:
      'Adet girerseniz Kulis, elinizdekinden fazlası istendiğinde uyarır.',
  },
  merge: {
    action: 'Başka bir ürünle birleştir…',
    title: 'Ürünleri birleştir',
    hint: '“{{itemName}}” hangi ürüne katılsın?',
    confirmationTitle: '“{{source}}”, “{{target}}” ile birleştirilsin mi?',
    confirmationMessage:
      'Fotoğrafları, rezervasyonları ve geçmişi “{{target}}” ürününe taşınır. Geçmiş satışlardaki adlar değişmez, stok adetleri birbirine eklenmez. Bu işlem geri alınamaz.',
    confirm: 'Birleştir',
  },
  photoRemoval: {
    action: 'Yanlış fotoğrafı kaldır…',
    title: 'Hangi fotoğraf yanlış?',
    photo: '{{number}}. fotoğrafı kaldır',
    confirmationTitle: 'Bu fotoğraf “{{itemName}}” ürününden kaldırılsın mı?',
    confirmationMessage:
      'Artık bu ürünü tanımak için kullanılmaz. Fotoğraf satışlarda kalır. Bu işlem geri alınamaz.',
    confirm: 'Kaldır',
  },
};

export const catalogStrings = { en, tr };
