const en = {
  quoteFiles: 'Quote files',
  revision: 'Revision {{revision}}',
  format: {
    pdf: 'PDF',
    xlsx: 'Excel',
  },
  language: {
    en: 'English',
    tr: 'Turkish',
  },
  noFiles: 'No quote exported yet',
  noFilesHint:
    'Every quote that you export is kept here, so you can share it again.',
};

const tr: typeof en = {
  quoteFiles: 'Teklif dosyaları',
  revision: 'Revizyon {{revision}}',
  format: {
    pdf: 'PDF',
    xlsx: 'Excel',
  },
  language: {
    en: 'İngilizce',
    tr: 'Türkçe',
  },
  noFiles: 'Henüz teklif paylaşılmadı',
  noFilesHint:
    'Paylaştığınız her teklif burada saklanır; dilediğinizde yeniden paylaşabilirsiniz.',
};

export const documentsStrings = { en, tr };
