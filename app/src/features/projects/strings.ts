const en = {
  title: 'Project',
  searchResults: 'Projects',
  openProject: 'Open project',
  nextDelivery: 'Next delivery',
  startReturn: 'Return check',
  shareReport: '“Still with you” PDF',
  uninvoiced: 'Not invoiced yet',
  lists: {
    outstanding: 'Still out',
    deliveries: 'Deliveries',
    purchases: 'Purchases',
  },
  empty: {
    outstanding: 'Nothing is out',
    deliveries: 'No deliveries',
    purchases: 'No purchases',
  },
  dueOn: 'Due back {{date}}',
  uncharged_one:
    '{{count}} delivery has damage or loss that is not charged yet.',
  uncharged_other:
    '{{count}} deliveries have damage or loss that is not charged yet.',
  depositDue_one: '{{count}} deposit is not given back yet.',
  depositDue_other: '{{count}} deposits are not given back yet.',
  openSale: 'Open',
  unloaded_one:
    'The items of {{count}} delivery are not on this phone yet, so the list is incomplete.',
  unloaded_other:
    'The items of {{count}} deliveries are not on this phone yet, so the list is incomplete.',
  rename: {
    title: 'Rename project',
    write: 'Project renamed',
    hint: 'All sales and purchases of the project get the new name.',
    joinNotice:
      '{{firmName}} already has a project “{{projectName}}”. The two become one project, and this cannot be undone.',
    joinTitle: 'Merge the two projects?',
    join: 'Merge',
  },
  call: 'Call',
  reminder: {
    share: 'Remind',
    opening: 'Hello,\nThese items for “{{projectName}}” are still with you:',
    omitted_one: '… and {{count}} more line',
    omitted_other: '… and {{count}} more lines',
    closing: 'Could you let us know when they will come back? Thank you.',
  },
};

const tr: typeof en = {
  title: 'Proje',
  searchResults: 'Projeler',
  openProject: 'Projeyi aç',
  nextDelivery: 'Yeni teslimat',
  startReturn: 'İade kontrolü',
  shareReport: 'Sizdeki ürünler (PDF)',
  uninvoiced: 'Fatura bekleyen',
  lists: {
    outstanding: 'Dışarıda',
    deliveries: 'Teslimatlar',
    purchases: 'Alımlar',
  },
  empty: {
    outstanding: 'Dışarıda ürün yok',
    deliveries: 'Teslimat yok',
    purchases: 'Alım yok',
  },
  dueOn: 'İade tarihi {{date}}',
  uncharged_one:
    '{{count}} teslimatın hasar ve kayıp bedeli henüz oluşturulmadı.',
  uncharged_other:
    '{{count}} teslimatın hasar ve kayıp bedeli henüz oluşturulmadı.',
  depositDue_one: '{{count}} depozito henüz geri verilmedi.',
  depositDue_other: '{{count}} depozito henüz geri verilmedi.',
  openSale: 'Aç',
  unloaded_one:
    '{{count}} teslimatın ürünleri henüz bu telefonda yok; liste eksik.',
  unloaded_other:
    '{{count}} teslimatın ürünleri henüz bu telefonda yok; liste eksik.',
  rename: {
    title: 'Adı değiştir',
    write: 'Proje adı değişikliği',
    hint: 'Projenin tüm satışları ve alımları yeni adı alır.',
    joinNotice:
      '{{firmName}} firmasının “{{projectName}}” adlı bir projesi zaten var. İkisi tek proje olur; bu işlem geri alınamaz.',
    joinTitle: 'İki proje birleştirilsin mi?',
    join: 'Birleştir',
  },
  call: 'Telefon et',
  reminder: {
    share: 'Hatırlat',
    opening:
      'Merhaba,\n“{{projectName}}” için teslim ettiğimiz şu ürünler hâlâ sizde görünüyor:',
    omitted_one: '… ve {{count}} kalem daha',
    omitted_other: '… ve {{count}} kalem daha',
    closing: 'Ne zaman iade edebileceğinizi bildirir misiniz? Teşekkür ederiz.',
  },
};

export const projectsStrings = { en, tr };
