const en = {
  title: 'Edit lines',
  newLine: 'New line',
  editLine: 'Edit line',
  addLine: 'Add line',
  addWithoutPhoto: 'Add a line without a photo',
  deleteLine: 'Delete line',
  deleteTitle: 'Delete “{{itemName}}”?',
  fields: {
    photo: 'Photo',
    itemName: 'Item name',
    quantity: 'Quantity',
    unitPrice: 'Unit price',
  },
  priceLater: 'Later',
  unpriced: 'No price',
  unpricedCount_one: '{{count}} line has no price',
  unpricedCount_other: '{{count}} lines have no price',
  enterPrice: 'Enter price',
  quoteSentWarning: 'Changing the lines moves this sent quote back to Draft.',
  lineActions: 'Actions for {{itemName}}',
  reorder: 'Reorder',
  reorderHint: 'Drag a line by its handle.',
  moves: {
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToTop: 'Move to top',
    moveToBottom: 'Move to bottom',
  },
};

const tr: typeof en = {
  title: 'Kalemler',
  newLine: 'Yeni kalem',
  editLine: 'Kalemi düzenle',
  addLine: 'Kalem ekle',
  addWithoutPhoto: 'Fotoğrafsız kalem ekle',
  deleteLine: 'Kalemi sil',
  deleteTitle: '“{{itemName}}” silinsin mi?',
  fields: {
    photo: 'Fotoğraf',
    itemName: 'Ürün adı',
    quantity: 'Adet',
    unitPrice: 'Birim fiyat',
  },
  priceLater: 'Sonra',
  unpriced: 'Fiyat yok',
  unpricedCount_one: '{{count}} kalemin fiyatı yok',
  unpricedCount_other: '{{count}} kalemin fiyatı yok',
  enterPrice: 'Fiyat gir',
  quoteSentWarning:
    'Kalemler değişirse gönderilen teklif Taslak durumuna döner.',
  lineActions: '{{itemName}} için işlemler',
  reorder: 'Sırala',
  reorderHint: 'Kalemi tutamacından sürükleyin.',
  moves: {
    moveUp: 'Yukarı taşı',
    moveDown: 'Aşağı taşı',
    moveToTop: 'En üste taşı',
    moveToBottom: 'En alta taşı',
  },
};

export const saleLinesStrings = { en, tr };
