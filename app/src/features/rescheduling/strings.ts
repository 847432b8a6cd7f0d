const en = {
  extension: {
    title: 'Extend',
    currentDueDate: 'Due back',
    outstanding: 'Still out',
    newDueDate: 'New return due date',
    amount: 'Amount',
    useProposal: 'Use {{amount}}',
    proposal_one:
      '{{count}} more day for what is still out, at the agreed price',
    proposal_other:
      '{{count}} more days for what is still out, at the agreed price',
    waive: 'No charge',
    booking: 'The amount is booked as a follow-up sale in {{month}}.',
    requestHint: 'The return due date moves once a manager approves.',
    approve: 'Approve',
    request: 'Request',
    openRequest: 'Open request',
    requested: 'An extension for {{amount}} is waiting for approval.',
    review: 'Review',
  },
  postponement: {
    title: 'Postpone',
    newDeliveryDate: 'New delivery date',
    hint: 'For items that never left. This sale is cancelled, and an approved copy takes the new dates.',
    prepaidHint:
      'For items that never left. This sale keeps its invoice and takes the new dates.',
    addedSales: 'Its added items move too.',
    suggestion: 'Listed as out, but delivery is not until {{date}}.',
  },
};

const tr: typeof en = {
  extension: {
    title: 'Süreyi uzat',
    currentDueDate: 'Şu anki iade tarihi',
    outstanding: 'Dışarıda',
    newDueDate: 'Yeni iade tarihi',
    amount: 'Tutar',
    useProposal: '{{amount}} kullan',
    proposal_one: 'Dışarıdaki ürünler için anlaşılan fiyattan {{count}} ek gün',
    proposal_other:
      'Dışarıdaki ürünler için anlaşılan fiyattan {{count}} ek gün',
    waive: 'Ücretsiz',
    booking: 'Tutar, bağlı bir satış olarak {{month}} dönemine yazılır.',
    requestHint: 'İade tarihi, bir yönetici onaylayınca değişir.',
    approve: 'Onayla',
    request: 'Talep et',
    openRequest: 'Bekleyen talep',
    requested: '{{amount}} tutarındaki süre uzatma onay bekliyor.',
    review: 'İncele',
  },
  postponement: {
    title: 'Ertele',
    newDeliveryDate: 'Yeni teslimat tarihi',
    hint: 'Depodan hiç çıkmamış ürünler içindir. Bu satış iptal edilir ve yeni tarihlerle onaylı bir kopyası açılır.',
    prepaidHint:
      'Depodan hiç çıkmamış ürünler içindir. Bu satış, faturasıyla birlikte yeni tarihlere taşınır.',
    addedSales: 'Ek ürünleri de ertelenir.',
    suggestion: 'Dışarıda görünüyor, ancak teslimat tarihi {{date}}.',
  },
};

export const reschedulingStrings = { en, tr };
