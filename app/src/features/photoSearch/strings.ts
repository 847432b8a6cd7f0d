const en = {
  title: 'Find by photo',
  hint: 'Photograph a stray item to see who rented it.',
  itemHint: 'Photograph an item to find it in Items.',
  noItemTitle: 'No matching item found',
  noItemMessage:
    'Photograph it alone against a plain background, or search by its name.',
  searchedItem: 'Searched item',
  offlineTitle: 'Find by photo needs a connection',
  offlineMessage: 'The search starts as soon as you are online.',
  failedTitle: 'The search did not work',
  noMatchTitle: 'No matching rental found',
  noMatchMessage:
    'Photograph it alone against a plain background, or search the sales by its name.',
  outstanding: 'Still out',
  undispatched: 'Left behind',
  missing: 'Missing here',
  partlyMissing: 'Missing here: {{missingQty}} of {{quantity}}',
  matchKind: {
    bestMatch: 'Likely match',
    sameName: 'Same name',
    lookAlike: 'Look-alikes',
  },
  uncertainMatch: 'May be another item',
  retake: 'Take another photo',
};

const tr: typeof en = {
  title: 'Fotoğrafla bul',
  hint: 'Sahipsiz bir ürünün fotoğrafını çekin, kimin kiraladığını görün.',
  itemHint: 'Aradığınız ürünün fotoğrafını çekin.',
  noItemTitle: 'Eşleşen ürün bulunamadı',
  noItemMessage: 'Ürünü düz bir zeminde tek başına çekin ya da adıyla arayın.',
  searchedItem: 'Aranan ürün',
  offlineTitle: 'Fotoğrafla bulmak için bağlantı gerekir',
  offlineMessage: 'Bağlantı gelir gelmez arama başlar.',
  failedTitle: 'Arama yapılamadı',
  noMatchTitle: 'Eşleşen kiralama bulunamadı',
  noMatchMessage:
    'Ürünü düz bir zeminde tek başına çekin ya da satışlarda adıyla arayın.',
  outstanding: 'Dışarıda',
  undispatched: 'Depoda kaldı',
  missing: 'Bu satışta kayıp',
  partlyMissing: 'Bu satışta kayıp: {{missingQty}} / {{quantity}}',
  matchKind: {
    bestMatch: 'Güçlü eşleşme',
    sameName: 'Aynı adlı ürünler',
    lookAlike: 'Benzer ürünler',
  },
  uncertainMatch: 'Başka ürün olabilir',
  retake: 'Yeni fotoğraf çek',
};

export const photoSearchStrings = { en, tr };
