const en = {
  title: 'Find by photo',
  hint: 'Photograph a stray item to see who rented it.',
  searchedItem: 'Searched item',
  offlineTitle: 'Find by photo needs a connection',
  offlineMessage: 'The search starts as soon as you are online.',
  failedTitle: 'The search did not work',
  noMatchTitle: 'No matching rental found',
  noMatchMessage:
    'Photograph it alone against a plain background, or search the sales by its name.',
  outstanding: 'Still out',
  otherRentals: 'Other rentals',
  rentals: 'Rentals with this item',
  retake: 'Take another photo',
};

const tr: typeof en = {
  title: 'Fotoğrafla bul',
  hint: 'Sahipsiz bir ürünün fotoğrafını çekin, hangi kiralamalarda olduğunu görün.',
  searchedItem: 'Aranan ürün',
  offlineTitle: 'Fotoğrafla bulmak için bağlantı gerekir',
  offlineMessage: 'Bağlantı gelir gelmez arama başlar.',
  failedTitle: 'Arama yapılamadı',
  noMatchTitle: 'Eşleşen kiralama bulunamadı',
  noMatchMessage:
    'Ürünü düz bir zeminde tek başına çekin ya da satışlarda adıyla arayın.',
  outstanding: 'Hâlâ dışarıda',
  otherRentals: 'Diğer kiralamalar',
  rentals: 'Bu ürünün olduğu kiralamalar',
  retake: 'Yeni fotoğraf çek',
};

export const photoSearchStrings = { en, tr };
