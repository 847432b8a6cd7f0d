const en = {
  companyHint: 'Printed on quotes, handover notes and return reports.',
  legalName: 'Legal name',
  logo: 'Logo',
  address: 'Address',
  vatRate: 'VAT rate (%)',
  vatHint:
    'With a rate, quotes add VAT to their total. Prices, approved amounts, invoices and the summary exclude VAT.',
  paymentTermDays: 'Payment term (days)',
  paymentTermHint:
    'Fills in the due date of a new invoice, so that its payments are tracked.',
  quotes: 'Quotes',
  iban: 'IBAN',
  quoteValidityDays: 'Quote validity (days)',
  terms: 'Terms',
  setup: {
    title: 'Set these first',
    warehouse: 'Warehouse',
    warehouseHint: 'Every sale belongs to one',
    letterhead: 'Letterhead',
    letterheadHint: 'Your name and logo on quotes',
    vatRate: 'VAT rate',
    vatRateHint: 'Added to quotes and invoices',
    done: 'Done',
  },
  writes: {
    updateCompanyProfile: 'Company profile edited',
  },
};

const tr: typeof en = {
  companyHint:
    'Tekliflerde, teslim tutanaklarında ve iade raporlarında yer alır.',
  legalName: 'Ticari unvan',
  logo: 'Logo',
  address: 'Adres',
  vatRate: 'KDV oranı (%)',
  vatHint:
    'Oran girilirse tekliflerin toplamına KDV eklenir. Fiyatlar, onaylanan tutarlar, faturalar ve özet KDV hariçtir.',
  paymentTermDays: 'Vade süresi (gün)',
  paymentTermHint:
    'Yeni faturaların vadesi buna göre doldurulur ve ödemeleri takip edilir.',
  quotes: 'Teklifler',
  iban: 'IBAN',
  quoteValidityDays: 'Teklif geçerliliği (gün)',
  terms: 'Koşullar',
  setup: {
    title: 'Önce bunları ayarlayın',
    warehouse: 'Depo',
    warehouseHint: 'Her satış için gerekir',
    letterhead: 'Antet',
    letterheadHint: 'Unvanınız ve logonuz',
    vatRate: 'KDV oranı',
    vatRateHint: 'Tekliflere eklenir',
    done: 'Tamamlandı',
  },
  writes: {
    updateCompanyProfile: 'Şirket bilgileri düzenleme',
  },
};

export const companyProfileStrings = { en, tr };
