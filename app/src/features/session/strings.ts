const en = {
  tagline: 'Props and costume rentals',
  username: 'Username',
  password: 'Password',
  signIn: 'Sign in',
  accountHint: 'Ask your manager for an account or a new password.',
  newPasswordTitle: 'Choose a new password',
  newPasswordMessage: 'Your password is temporary. Use at least 8 characters.',
  newPassword: 'New password',
  saveAndContinue: 'Save and continue',
  storageFailedTitle: 'This phone could not save your sign-in',
  storageFailedMessage:
    'You can keep working, and your changes are safe. If Kulis closes, you will need a connection to sign in again.',
  updateTitle: 'Update Kulis',
  updateMessage:
    'Version {{version}} no longer works with the server. Ask your manager for the new version.',
  updateKeepsChanges:
    'Your unsent changes and photos are kept and will be sent after the update. Do not uninstall Kulis: that deletes them.',
  unknownUser: 'A colleague',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutUnsent:
    '{{unsent}} will stay only on this phone until you sign in on it again.',
  signOutOffline: 'You are offline. Signing in again needs a connection.',
  waitingForUser:
    '{{name}} has {{unsent}} waiting on this phone. Sending resumes when they sign in.',
  signOutUnfinished_one:
    '{{count}} unfinished entry is not saved. It stays only on this phone, under Pending changes.',
  signOutUnfinished_other:
    '{{count}} unfinished entries are not saved. They stay only on this phone, under Pending changes.',
};

const tr: typeof en = {
  tagline: 'Aksesuar ve kostüm kiralama',
  username: 'Kullanıcı adı',
  password: 'Şifre',
  signIn: 'Giriş yap',
  accountHint: 'Hesap ya da yeni şifre için yöneticinize başvurun.',
  newPasswordTitle: 'Yeni şifrenizi belirleyin',
  newPasswordMessage: 'Şifreniz geçici. En az 8 karakter kullanın.',
  newPassword: 'Yeni şifre',
  saveAndContinue: 'Kaydet ve devam et',
  storageFailedTitle: 'Girişiniz bu telefona kaydedilemedi',
  storageFailedMessage:
    'Çalışmaya devam edebilirsiniz, değişiklikleriniz güvende. Kulis kapanırsa yeniden giriş yapmak için bağlantı gerekecek.',
  updateTitle: 'Kulis’i güncelleyin',
  updateMessage:
    '{{version}} sürümü artık sunucuyla çalışmıyor. Yeni sürümü yöneticinizden isteyin.',
  updateKeepsChanges:
    'Gönderilmemiş değişiklikleriniz ve fotoğraflarınız saklanıyor, güncellemeden sonra gönderilecek. Kulis’i telefondan kaldırmayın, yoksa silinirler.',
  unknownUser: 'Bir çalışan',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutUnsent:
    '{{unsent}}, siz bu telefonda yeniden giriş yapana kadar yalnızca burada kalacak.',
  signOutOffline:
    'Çevrimdışısınız. Yeniden giriş yapmak için bağlantı gerekiyor.',
  waitingForUser:
    '{{name}} adına {{unsent}} bu telefonda bekliyor. Kendisi giriş yapınca gönderilecek.',
  signOutUnfinished_one:
    'Yarım kalan {{count}} iş kaydedilmedi. Yalnızca bu telefonda, Bekleyen değişiklikler’de kalır.',
  signOutUnfinished_other:
    'Yarım kalan {{count}} iş kaydedilmedi. Yalnızca bu telefonda, Bekleyen değişiklikler’de kalır.',
};

export const sessionStrings = { en, tr };
