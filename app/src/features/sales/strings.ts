const en = {
  status: {
    Draft: 'Draft',
    QuoteSent: 'Quote sent',
    Approved: 'Approved',
    OnRent: 'On rent',
    Returned: 'Returned',
    Invoiced: 'Invoiced',
    Cancelled: 'Cancelled',
  },
  outstanding: 'Out',
  overdue: 'Overdue',
  newSale: 'New sale',
  editSale: 'Edit sale',
  fields: {
    firm: 'Firm',
    projectName: 'Project name',
    contactName: 'Contact',
    deliveryAddress: 'Delivery address',
    deliveryDate: 'Delivery date',
    returnDueDate: 'Return due date',
  },
  list: {
    searchPlaceholder: 'Firm, project or item',
    allWarehouses: 'All warehouses',
    empty: 'No sales yet – add your first rental',
    addFirst: 'Add a rental',
    noMatches: 'No sale matches',
    noMatchesHint: 'Change the search or the filters.',
  },
  form: {
    customer: 'Customer',
    delivery: 'Delivery',
    firmSearchPlaceholder: 'Search or type a new firm',
    createFirm: 'Add “{{name}}” as a new firm',
    noFirms: 'Type the name of the first firm',
  },
};

const tr: typeof en = {
  status: {
    Draft: 'Taslak',
    QuoteSent: 'Teklif gönderildi',
    Approved: 'Onaylandı',
    OnRent: 'Kirada',
    Returned: 'İade alındı',
    Invoiced: 'Faturalandı',
    Cancelled: 'İptal edildi',
  },
  outstanding: 'Dışarıda',
  overdue: 'Gecikmiş',
  newSale: 'Yeni satış',
  editSale: 'Satışı düzenle',
  fields: {
    firm: 'Firma',
    projectName: 'Proje adı',
    contactName: 'İlgili kişi',
    deliveryAddress: 'Teslimat adresi',
    deliveryDate: 'Teslimat tarihi',
    returnDueDate: 'İade tarihi',
  },
  list: {
    searchPlaceholder: 'Firma, proje veya ürün',
    allWarehouses: 'Tüm depolar',
    empty: 'Henüz satış yok – ilk kiralamanızı ekleyin',
    addFirst: 'Kiralama ekle',
    noMatches: 'Eşleşen satış yok',
    noMatchesHint: 'Aramayı veya filtreleri değiştirin.',
  },
  form: {
    customer: 'Müşteri',
    delivery: 'Teslimat',
    firmSearchPlaceholder: 'Arayın veya yeni firma yazın',
    createFirm: '“{{name}}” adıyla yeni firma ekle',
    noFirms: 'İlk firmanın adını yazın',
  },
};

export const salesStrings = { en, tr };
