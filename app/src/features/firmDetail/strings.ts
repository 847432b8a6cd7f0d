const en = {
  addDetails: 'Add contact and billing details',
  overdue: '{{amount}} overdue',
  shareStatement: 'Share statement',
  statement: 'Statement (PDF)',
  empty: {
    unpaid: 'Nothing is unpaid',
    uninvoiced: 'Nothing is waiting for an invoice',
    outstanding: 'Nothing is out',
    projects: 'No projects yet',
  },
  merge: {
    action: 'Merge into another firm…',
    title: 'Which firm stays?',
    hint: '“{{name}}” will be merged into the firm that you choose.',
    otherFirms: 'Other firms',
    confirmationTitle: 'Merge “{{source}}” into “{{target}}”?',
    confirmationMessage:
      'All sales, invoices and payments of “{{source}}” move to “{{target}}”, which keeps its name and details. This cannot be undone.',
    taxWarning: 'Their tax numbers differ: {{source}} and {{target}}.',
    confirm: 'Merge',
  },
};

const tr: typeof en = {
  addDetails: 'İletişim ve fatura bilgilerini ekle',
  overdue: 'Vadesi geçen {{amount}}',
  shareStatement: 'Hesap ekstresini paylaş',
  statement: 'Hesap ekstresi (PDF)',
  empty: {
    unpaid: 'Ödenmemiş fatura yok',
    uninvoiced: 'Fatura bekleyen satış yok',
    outstanding: 'Dışarıda ürün yok',
    projects: 'Henüz proje yok',
  },
  merge: {
    action: 'Başka bir firmayla birleştir…',
    title: 'Hangi firma kalsın?',
    hint: '“{{name}}”, seçtiğiniz firmayla birleştirilecek.',
    otherFirms: 'Diğer firmalar',
    confirmationTitle: '“{{source}}”, “{{target}}” ile birleştirilsin mi?',
    confirmationMessage:
      '“{{source}}” firmasının tüm satışları, faturaları ve ödemeleri “{{target}}” firmasına taşınır; onun adı ve bilgileri kalır. Bu işlem geri alınamaz.',
    taxWarning: 'Vergi numaraları farklı: {{source}} ve {{target}}.',
    confirm: 'Birleştir',
  },
};

export const firmDetailStrings = { en, tr };
