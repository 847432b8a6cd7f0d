const en = {
  projectPurchases: 'Project purchases',
  newPurchase: 'New purchase',
  editPurchase: 'Edit purchase',
  list: {
    searchPlaceholder: 'Item, project or note',
    empty: 'No purchases yet',
    saleEmpty: 'Nothing from this project yet',
    emptyHint: 'Photograph what a project leaves with the warehouse.',
    addFirst: 'Add a purchase',
    noMatches: 'No matching purchases',
    noMatchesHint: 'Check the spelling or try fewer words.',
  },
  form: {
    photo: 'Photo',
    itemName: 'Item name',
    quantity: 'Quantity',
    project: 'Project',
    note: 'Note',
    delete: 'Delete purchase',
    deleteTitle: 'Delete “{{itemName}}”?',
    deleteMessage: 'This cannot be undone.',
    notCachedHint: 'Search for the item in Purchases and open it there.',
  },
  projectPicker: {
    searchPlaceholder: 'Search or type a project',
    useTypedName: 'Use “{{name}}” without a sale',
    recentProjects: 'Recent projects',
    sales: 'Sales',
    withoutSale: 'Without a sale',
    empty: 'Type the name of the project',
  },
  writes: {
    createPurchase: 'New purchase',
    updatePurchase: 'Purchase edited',
    deletePurchase: 'Purchase deleted',
  },
};

const tr: typeof en = {
  projectPurchases: 'Proje alımları',
  newPurchase: 'Yeni alım',
  editPurchase: 'Alımı düzenle',
  list: {
    searchPlaceholder: 'Ürün, proje veya not',
    empty: 'Henüz alım yok',
    saleEmpty: 'Bu projeden henüz alım yok',
    emptyHint: 'Bir projenin depoya bıraktığı ürünlerin fotoğrafını çekin.',
    addFirst: 'Alım ekle',
    noMatches: 'Eşleşen alım yok',
    noMatchesHint: 'Yazımı kontrol edin ya da daha az kelimeyle arayın.',
  },
  form: {
    photo: 'Fotoğraf',
    itemName: 'Ürün adı',
    quantity: 'Adet',
    project: 'Proje',
    note: 'Not',
    delete: 'Alımı sil',
    deleteTitle: '“{{itemName}}” silinsin mi?',
    deleteMessage: 'Bu işlem geri alınamaz.',
    notCachedHint: 'Ürünü Alımlar’da arayıp oradan açın.',
  },
  projectPicker: {
    searchPlaceholder: 'Arayın veya yazın',
    useTypedName: '“{{name}}” adını satışa bağlamadan kullan',
    recentProjects: 'Son projeler',
    sales: 'Satışlar',
    withoutSale: 'Satışa bağlı değil',
    empty: 'Projenin adını yazın',
  },
  writes: {
    createPurchase: 'Yeni alım',
    updatePurchase: 'Alım düzenleme',
    deletePurchase: 'Alım silme',
  },
};

export const purchasesStrings = { en, tr };
