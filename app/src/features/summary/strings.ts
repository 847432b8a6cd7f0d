const en = {
  net: 'Net',
  profit: 'Profit',
  loss: 'Loss',
  sales: 'Sales',
  expenses: 'Expenses',
  salesHint: 'Sales are approved amounts, by delivery date.',
  vatHint: 'All amounts are excl. VAT.',
  year: 'Year {{year}}',
  yearNet: 'Net for the year',
  netPerWarehouse: 'Net per warehouse',
  topFirms: 'Top firms',
  noSales: 'No approved sales in {{month}}',
  unsentChanges: 'Unsent changes on this phone are not in these figures yet.',
  manageExpenses: 'Manage expenses',
  shareWorkbook: 'Share monthly workbook',
  workbookHint: 'An Excel file for your accountant',
  shareInvoicePdfs: 'Share invoice PDFs',
  invoicePdfsHint: 'The month’s invoices in one ZIP file',
};

const tr: typeof en = {
  net: 'Net',
  profit: 'Kâr',
  loss: 'Zarar',
  sales: 'Satışlar',
  expenses: 'Giderler',
  salesHint: 'Her satışın onaylanan tutarı, teslimat ayına yazılır.',
  vatHint: 'Tüm tutarlar KDV hariçtir.',
  year: '{{year}} yılı',
  yearNet: 'Yıllık net',
  netPerWarehouse: 'Depolara göre net',
  topFirms: 'En çok çalışılan firmalar',
  noSales: '{{month}} için onaylanan satış yok',
  unsentChanges:
    'Bu telefondaki gönderilmemiş değişiklikler henüz bu rakamlara yansımadı.',
  manageExpenses: 'Giderleri yönet',
  shareWorkbook: 'Aylık özeti paylaş',
  workbookHint: 'Muhasebeciniz için Excel dosyası',
  shareInvoicePdfs: 'Fatura PDF’lerini paylaş',
  invoicePdfsHint: 'Ayın faturaları tek ZIP dosyasında',
};

export const summaryStrings = { en, tr };
