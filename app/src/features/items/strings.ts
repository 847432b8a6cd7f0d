const en = {
  outstandingUnits: '{{quantity}} out',
  bookedUnits: '{{quantity}}\u00a0booked',
  ownedUnits: '{{quantity}} owned',
  until: '{{units}} until {{date}}',
  undated: '{{units}}, no return due date',
  overdue: '{{units}}, overdue',
  partlyOverdue: '{{units}}, {{quantity}}\u00a0overdue',
  overbooked: '{{quantity}} short · {{reason}}',
  overbookingNotice: 'Not enough for these dates: {{itemNames}}',
  writes: {
    updateItem: 'Item edited',
    mergeItem: 'Items merged',
    removeItemPhoto: 'Item photo removed',
  },
};

const tr: typeof en = {
  outstandingUnits: '{{quantity}} dışarıda',
  bookedUnits: '{{quantity}}\u00a0rezerve',
  ownedUnits: 'stok {{quantity}} adet',
  until: '{{units}}, iade {{date}}',
  undated: '{{units}}, iade tarihi yok',
  overdue: '{{units}}, gecikmiş',
  partlyOverdue: '{{units}}, {{quantity}}\u00a0adedi gecikmiş',
  overbooked: '{{quantity}} adet eksik · {{reason}}',
  overbookingNotice: 'Bu tarihlerde yeterli adet yok: {{itemNames}}',
  writes: {
    updateItem: 'Ürün düzenleme',
    mergeItem: 'Ürün birleştirme',
    removeItemPhoto: 'Ürün fotoğrafı kaldırma',
  },
};

export const itemsStrings = { en, tr };
