const en = {
  role: { manager: 'Manager', staff: 'Staff' },
  company: 'Company',
  warehouses: 'Warehouses',
  firms: 'Firms',
  companyProfile: 'Company profile',
  backup: {
    title: 'Last backup',
    overdue: 'Over two days old',
    missing: 'No backup',
    overdueHint: 'Tell your administrator.',
    notChecked: 'Could not be checked just now.',
  },
  restore: {
    notice: 'Server restored. Check your work since {{backupTime}}.',
    showDetails: 'Details',
    title: 'Check your recent work',
    details:
      'The server was restored from a backup and has lost what was saved between {{backupTime}} and {{restoreTime}}. Enter anything that is missing again. Changes that this phone had not sent yet are kept.',
    reviewed: 'I have checked',
    later: 'Later',
  },
  thisPhone: 'This phone',
  language: 'Language',
  systemLanguage: 'Phone’s language',
  languageHint: 'Quotes and other documents are written in this language too.',
  diagnosticsHint:
    'Diagnostics list recent errors, without passwords or anything you typed.',
  account: 'Account',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  passwordHint:
    'Use at least 8 characters. You will be signed out on other phones.',
  passwordNeedsConnection: 'Changing your password needs a connection.',
  passwordChanged: 'Your password has been changed',
  version: 'Kulis {{version}}',
};

const tr: typeof en = {
  role: { manager: 'Yönetici', staff: 'Personel' },
  company: 'Şirket',
  warehouses: 'Depolar',
  firms: 'Firmalar',
  companyProfile: 'Şirket bilgileri',
  backup: {
    title: 'Son yedek',
    overdue: 'İki günden eski',
    missing: 'Yedek yok',
    overdueHint: 'Sistem yöneticinize haber verin.',
    notChecked: 'Şu anda kontrol edilemiyor.',
  },
  restore: {
    notice: 'Yedeğe dönüldü. {{backupTime}} sonrasını kontrol edin.',
    showDetails: 'Ayrıntılar',
    title: 'Son kayıtlarınızı kontrol edin',
    details:
      'Sunucu yedekten geri yüklendi. {{backupTime}} ile {{restoreTime}} arasında kaydedilenler artık sunucuda yok. Eksik olanları yeniden girin. Bu telefonun henüz göndermediği değişiklikler korundu.',
    reviewed: 'Kontrol ettim',
    later: 'Daha sonra',
  },
  thisPhone: 'Bu telefon',
  language: 'Dil',
  systemLanguage: 'Telefonun dili',
  languageHint: 'Teklifler ve diğer belgeler de bu dilde hazırlanır.',
  diagnosticsHint: 'Hata kayıtlarında şifreniz ve yazdıklarınız yer almaz.',
  account: 'Hesap',
  changePassword: 'Şifreyi değiştir',
  currentPassword: 'Mevcut şifre',
  passwordHint:
    'En az 8 karakter kullanın. Diğer telefonlardaki oturumlarınız kapanır.',
  passwordNeedsConnection: 'Şifrenizi değiştirmek için bağlantı gerekiyor.',
  passwordChanged: 'Şifreniz değiştirildi',
  version: 'Kulis {{version}}',
};

export const settingsStrings = { en, tr };
