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
  quoteTotal: 'Quote total',
  approvedAmount: 'Approved amount',
  projectPurchases: 'Project purchases',
  newSale: 'New sale',
  editSale: 'Edit sale',
  fields: {
    firm: 'Firm',
    projectName: 'Project name',
    contactName: 'Contact',
    deliveryAddress: 'Delivery address',
    deliveryDate: 'Delivery date',
    chargeDate: 'Date',
    returnDueDate: 'Return due date',
  },
  followUpKind: {
    RentAgain: 'Repeat rental',
    AddItems: 'Added items',
    DamageCharge: 'Damage and loss',
    Extension: 'Extension',
  },
  approval: {
    title: 'Approval',
    currentAmount: 'Currently approved',
    useQuoteTotal: 'Use the quote total',
    belowQuote: '{{amount}} below the quote',
    aboveQuote: '{{amount}} above the quote',
  },
  list: {
    searchPlaceholder: 'Firm, project or item',
    findByPhoto: 'Find by photo',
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
    lockedTitle: 'Locked after approval',
    lockedReason:
      'These count in the monthly summary, so only a manager can change them now.',
    followUpHint: {
      RentAgain_one: 'A new draft with the same line and price.',
      RentAgain_other: 'A new draft with the same {{count}} lines and prices.',
      AddItems:
        'Approved lines are locked, so further items go on a linked sale with its own quote.',
      Extension: 'The extra days are billed on a linked sale.',
      DamageCharge_zero:
        'All damage and loss has been charged, so another draft starts empty.',
      DamageCharge_one:
        'A new draft with {{count}} damaged or missing line, for you to price.',
      DamageCharge_other:
        'A new draft with {{count}} damaged or missing lines, for you to price.',
    },
  },
  writes: {
    createSale: 'New sale',
    updateSale: 'Sale edited',
    deleteSale: 'Sale deleted',
    markSent: 'Marked sent',
    saveApproval: 'Approval',
    dispatchSale: 'Marked on rent',
    cancelSale: 'Sale cancelled',
  },
  sendAgain: 'Send again',
  unfinished: 'Unfinished',
  unfinishedNewSale: 'A new sale is not saved yet',
  continueNewSale: 'Continue',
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
  quoteTotal: 'Teklif toplamı',
  approvedAmount: 'Onaylanan tutar',
  projectPurchases: 'Proje alımları',
  newSale: 'Yeni satış',
  editSale: 'Satışı düzenle',
  fields: {
    firm: 'Firma',
    projectName: 'Proje adı',
    contactName: 'İlgili kişi',
    deliveryAddress: 'Teslimat adresi',
    deliveryDate: 'Teslimat tarihi',
    chargeDate: 'Tarih',
    returnDueDate: 'İade tarihi',
  },
  followUpKind: {
    RentAgain: 'Yeniden kiralama',
    AddItems: 'Ek ürünler',
    DamageCharge: 'Hasar ve kayıp',
    Extension: 'Süre uzatma',
  },
  approval: {
    title: 'Onay',
    currentAmount: 'Şu an onaylı',
    useQuoteTotal: 'Teklif toplamını kullan',
    belowQuote: 'Tekliften {{amount}} düşük',
    aboveQuote: 'Tekliften {{amount}} yüksek',
  },
  list: {
    searchPlaceholder: 'Firma, proje veya ürün',
    findByPhoto: 'Fotoğrafla bul',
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
    lockedTitle: 'Onaydan sonra kilitli',
    lockedReason:
      'Bu alanlar aylık özeti etkilediği için artık yalnızca bir yönetici değiştirebilir.',
    followUpHint: {
      RentAgain_one:
        'Aynı {{count}} kalem ve fiyatlarla yeni bir taslak oluşturulur.',
      RentAgain_other:
        'Aynı {{count}} kalem ve fiyatlarla yeni bir taslak oluşturulur.',
      AddItems:
        'Onaylanan kalemler kilitlidir; ek ürünler, kendi teklifi olan bağlı bir satışa eklenir.',
      Extension: 'Ek günler bağlı bir satışla faturalanır.',
      DamageCharge_zero:
        'Tüm hasar ve kayıpların bedeli oluşturuldu; yeni taslak boş başlar.',
      DamageCharge_one:
        'Hasarlı veya kayıp {{count}} kalemle yeni bir taslak oluşturulur; fiyatları siz girersiniz.',
      DamageCharge_other:
        'Hasarlı veya kayıp {{count}} kalemle yeni bir taslak oluşturulur; fiyatları siz girersiniz.',
    },
  },
  writes: {
    createSale: 'Yeni satış',
    updateSale: 'Satış düzenleme',
    deleteSale: 'Satış silme',
    markSent: 'Gönderildi işareti',
    saveApproval: 'Onay',
    dispatchSale: 'Kirada işareti',
    cancelSale: 'Satış iptali',
  },
  sendAgain: 'Yeniden gönderin',
  unfinished: 'Yarım kaldı',
  unfinishedNewSale: 'Yeni bir satış henüz kaydedilmedi',
  continueNewSale: 'Devam et',
};

export const salesStrings = { en, tr };
