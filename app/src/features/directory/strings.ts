const en = {
  archived: 'Archived',
  archivedName: '{{name}} (archived)',
  restore: 'Restore',
  deleteTitle: 'Delete {{name}}?',
  taxDetails: 'Tax details',
  taxOffice: 'Tax office',
  taxNo: 'Tax number',
  contact: 'Contact',
  phone: 'Phone',
  email: 'Email',
  billingAddress: 'Billing address',
  warehouse: {
    new: 'New warehouse',
    add: 'Add a warehouse',
    edit: 'Edit warehouse',
    name: 'Warehouse name',
    emptyHint: 'Every sale, purchase and expense belongs to a warehouse.',
    delete: 'Delete warehouse',
    deleteMessage:
      'If a sale, purchase or expense uses this warehouse, it is archived instead: those records keep it, and you can restore it.',
  },
  firm: {
    new: 'New firm',
    add: 'Add a firm',
    edit: 'Edit firm',
    name: 'Firm name',
    searchPlaceholder: 'Name or tax number',
    noMatchesHint: 'Check the spelling, or add the firm with +.',
    empty: 'No firms yet',
    emptyHint: 'Add your customers here, or as you record their first rental.',
    similar: 'Similar firms',
    similarHint: 'Save only if yours is a different firm.',
    archivedHint:
      'You can use this firm for the sale. It stays archived until a manager restores it in Settings.',
    delete: 'Delete firm',
    deleteMessage:
      'If this firm has sales, it is archived instead: those sales keep it, and you can restore it.',
  },
  writes: {
    createWarehouse: 'New warehouse',
    updateWarehouse: 'Warehouse edited',
    deleteWarehouse: 'Warehouse deleted',
    createFirm: 'New firm',
    updateFirm: 'Firm edited',
    mergeFirm: 'Firms merged',
    deleteFirm: 'Firm deleted',
  },
};

const tr: typeof en = {
  archived: 'Arşivlenenler',
  archivedName: '{{name}} (arşivde)',
  restore: 'Arşivden çıkar',
  deleteTitle: '{{name}} silinsin mi?',
  taxDetails: 'Vergi bilgileri',
  taxOffice: 'Vergi dairesi',
  taxNo: 'Vergi numarası',
  contact: 'İletişim',
  phone: 'Telefon',
  email: 'E-posta',
  billingAddress: 'Fatura adresi',
  warehouse: {
    new: 'Yeni depo',
    add: 'Depo ekle',
    edit: 'Depoyu düzenle',
    name: 'Depo adı',
    emptyHint: 'Her satış, alım ve gider bir depoya bağlıdır.',
    delete: 'Depoyu sil',
    deleteMessage:
      'Bu depo bir satışta, alımda ya da giderde kullanılıyorsa silinmez, arşivlenir: o kayıtlarda kalır ve arşivden çıkarılabilir.',
  },
  firm: {
    new: 'Yeni firma',
    add: 'Firma ekle',
    edit: 'Firmayı düzenle',
    name: 'Firma adı',
    searchPlaceholder: 'Ad veya vergi no',
    noMatchesHint: 'Yazımı kontrol edin ya da + ile firmayı ekleyin.',
    empty: 'Henüz firma yok',
    emptyHint:
      'Müşterilerinizi buradan ya da ilk kiralamalarını kaydederken ekleyin.',
    similar: 'Benzer firmalar',
    similarHint: 'Yalnızca sizinki farklı bir firmaysa kaydedin.',
    archivedHint:
      'Satışta bu firmayı kullanabilirsiniz. Bir yönetici Ayarlar’dan çıkarana kadar arşivde kalır.',
    delete: 'Firmayı sil',
    deleteMessage:
      'Bu firmanın satışı varsa silinmez, arşivlenir: o satışlarda kalır ve arşivden çıkarılabilir.',
  },
  writes: {
    createWarehouse: 'Yeni depo',
    updateWarehouse: 'Depo düzenleme',
    deleteWarehouse: 'Depo silme',
    createFirm: 'Yeni firma',
    updateFirm: 'Firma düzenleme',
    mergeFirm: 'Firma birleştirme',
    deleteFirm: 'Firma silme',
  },
};

export const directoryStrings = { en, tr };
