const en = {
  title: 'Discount and deposit',
  addBoth: 'Add discount or deposit',
  addDiscount: 'Add discount',
  addDeposit: 'Add deposit',
  discount: 'Discount',
  surcharge: 'Surcharge',
  percentage: '{{percentage}}%',
  discountPercentage: 'Discount (%)',
  agreedAmount: 'Agreed amount',
  includingVat: '{{amount}} incl. VAT',
  offerHint: 'Enter a percentage or the amount that you agreed on.',
  useQuoteTotal: 'Use the quote total',
  surchargeWarning: {
    title: 'More than the quote total?',
    message: 'The quote will show a surcharge of {{amount}}.',
  },
  staleOffer: {
    title: 'What is the price now?',
    message:
      'The lines changed after {{offeredAmount}} was agreed for a total of {{quoteTotal}}.',
    remove: 'Use the new quote total',
    enter: 'Enter the new amount',
  },
  deposit: 'Deposit',
  depositHint:
    'Printed on the quote and the handover note. Not part of the total.',
  depositReturned: 'Deposit given back',
  depositDue: 'Tick it once the customer has it back.',
};

const tr: typeof en = {
  title: 'İndirim ve depozito',
  addBoth: 'İndirim ya da depozito ekle',
  addDiscount: 'İndirim ekle',
  addDeposit: 'Depozito ekle',
  discount: 'İndirim',
  surcharge: 'Fiyat farkı',
  percentage: '%{{percentage}}',
  discountPercentage: 'İndirim (%)',
  agreedAmount: 'Anlaşılan tutar',
  includingVat: 'KDV dahil {{amount}}',
  offerHint: 'İndirim oranını ya da anlaştığınız tutarı girin.',
  useQuoteTotal: 'Teklif toplamını kullan',
  surchargeWarning: {
    title: 'Teklif toplamından fazla olsun mu?',
    message: 'Teklifte {{amount}} fiyat farkı görünecek.',
  },
  staleOffer: {
    title: 'Yeni fiyat ne olacak?',
    message:
      'Toplam {{quoteTotal}} iken {{offeredAmount}} üzerinde anlaşılmıştı; sonra kalemler değişti.',
    remove: 'Yeni teklif toplamını kullan',
    enter: 'Yeni tutarı gir',
  },
  deposit: 'Depozito',
  depositHint:
    'Teklifte ve teslim tutanağında görünür. Toplama dahil değildir.',
  depositReturned: 'Depozito geri verildi',
  depositDue: 'Müşteriye geri verince işaretleyin.',
};

export const salePricingStrings = { en, tr };
