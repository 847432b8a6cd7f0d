import type { ErrorCode } from '@kulis/domain';

import type { LocalErrorCode } from '../api/errors';

export type ErrorStringKey =
  | ErrorCode
  | LocalErrorCode
  | 'sales_conflict'
  | 'no_connection'
  | 'unexpected';

const en: Record<ErrorStringKey, string> = {
  malformed_request:
    'The server could not read this change. Update Kulis and retry.',
  invalid_credentials: 'Wrong username or password',
  unauthenticated:
    'Your session has expired. Sign in again; nothing you entered is lost.',
  disabled: 'Account disabled, contact your manager',
  password_change_required:
    'Your password was reset. Sign in with the temporary password.',
  temporary_password_expired:
    'Your temporary password has expired after 7 days. Ask your manager for a new one.',
  manager_required: 'Only a manager can do this.',
  not_found: 'This record has been deleted.',
  sale_not_found: 'This sale has been deleted.',
  duplicate_id: 'This has already been saved.',
  duplicate_name: 'This name is already in use.',
  firm_already_merged: 'This firm has already been merged into another one.',
  item_already_merged: 'This item has already been merged into another one.',
  duplicate_invoice_number: 'Another invoice of the same year has this number.',
  firm_mismatch: 'Sales that share an invoice must belong to the same firm.',
  sales_conflict:
    'Some of these sales have been invoiced, cancelled or changed in the meantime. They are marked in the form.',
  sale_has_invoice: 'A sale cannot be cancelled while it has an invoice.',
  invoice_has_payments:
    'The other invoice has payments, so its last sale cannot be moved. Delete them there first, then enter them on this invoice.',
  invoice_not_deletable:
    'This invoice now has a payment or a sale that is not on rent, so it can only be corrected.',
  no_invoices: 'This month has no invoices.',
  no_due_date: 'This invoice has no due date. Give it one to record payments.',
  payment_exceeds_unpaid:
    'This is more than is unpaid. Someone may have recorded the payment already.',
  invalid_status:
    'The sale’s status has changed, so this is no longer possible.',
  lines_locked:
    'The sale has been approved or cancelled, so its lines are locked.',
  no_lines: 'Add at least one line first.',
  quote_changed: 'The quote has changed in the meantime. Check the new total.',
  approved_amount_changed:
    'Someone else has changed the approved amount. Check the new amount.',
  not_dispatched: 'The items of this sale have not gone out yet.',
  charge_exceeds_loss:
    'This is more than the return check shows as damaged or missing, or someone has charged it already.',
  no_goods:
    'An extension, a charge or a sale of services has no items to hand over.',
  loading_list_conflict:
    'Someone else has changed the same lines of the loading list. Saving again overrides their counts.',
  line_has_return_result:
    'A line’s return has been checked meanwhile, so its count is locked.',
  nothing_dispatched:
    'At least one piece must go out. If nothing left, a manager cancels or postpones the sale.',
  sale_has_extension: 'This sale has an extension. Cancel that first.',
  dispatch_proven:
    'A return check or a signature shows that the items have left.',
  no_return_check: 'No return has been checked for this sale yet.',
  return_conflict:
    'Someone else checked the same lines with a different result.',
  request_too_large: 'This change is larger than 1 MB.',
  file_too_large: 'The file is larger than 10 MB.',
  photo_too_large: 'The photo is larger than 50 megapixels.',
  unsupported_file: 'The file is not a photo or a PDF that Kulis can read.',
  not_a_pdf: 'The file is not a PDF.',
  empty_file: 'The file is empty.',
  validation_failed: 'Some of the values are not valid.',
  too_many_lines: 'A sale can have at most 2,000 lines.',
  idempotency_key_reused:
    'An earlier version of this change has already been saved.',
  app_outdated: 'This version of Kulis no longer works with the server.',
  rate_limited: 'Too many attempts. Try again in 15 minutes.',
  internal_error: 'The server had a problem. Try again in a moment.',
  database_unavailable: 'The server is not available. Try again in a moment.',
  archive_too_large:
    'This month’s PDFs exceed 2 GB. Share them one by one from Invoices.',
  media_unavailable:
    'The server cannot reach its photos and files. Tell your administrator.',
  server_busy: 'The server is busy. Try again in a moment.',
  suggestions_unavailable:
    'Photo recognition is not available. Try again in a moment.',
  storage_full: 'The server’s storage is full. Tell your administrator.',
  phone_storage_failed:
    'Not saved: the phone’s storage is full. Free some space and retry.',
  photo_unreadable:
    'The photo could not be processed. Check the phone’s free space and retry.',
  file_missing: 'The file is no longer on this phone.',
  unsent_changes:
    'Some changes to this sale have not reached the server. Review them first.',
  incomplete_document:
    'The document would lack changes that have not reached the server. Review them in Pending changes first.',
  no_connection: 'This needs a connection. Try again when you are online.',
  unexpected: 'Something went wrong. Try again.',
  record_changed: 'Someone else changed this in the meantime.',
};

const tr: typeof en = {
  malformed_request:
    'Sunucu bu değişikliği okuyamadı. Kulis’i güncelleyip tekrar deneyin.',
  invalid_credentials: 'Kullanıcı adı veya şifre yanlış',
  unauthenticated:
    'Oturumunuzun süresi doldu. Yeniden giriş yapın; girdikleriniz kaybolmadı.',
  disabled: 'Hesap kapatılmış, yöneticinize başvurun',
  password_change_required: 'Şifreniz sıfırlandı. Geçici şifreyle giriş yapın.',
  temporary_password_expired:
    'Geçici şifrenizin 7 günlük süresi doldu. Yöneticinizden yeni bir şifre isteyin.',
  manager_required: 'Bunu yalnızca bir yönetici yapabilir.',
  not_found: 'Bu kayıt silinmiş.',
  sale_not_found: 'Bu satış silinmiş.',
  duplicate_id: 'Bu zaten kaydedilmiş.',
  duplicate_name: 'Bu ad zaten kullanılıyor.',
  firm_already_merged: 'Bu firma daha önce başka bir firmayla birleştirilmiş.',
  item_already_merged: 'Bu ürün daha önce başka bir ürünle birleştirilmiş.',
  duplicate_invoice_number:
    'Aynı yıl içinde bu numarayla başka bir fatura var.',
  firm_mismatch: 'Aynı faturadaki satışlar aynı firmaya ait olmalı.',
  sales_conflict:
    'Bu satışlardan bazıları bu arada faturalanmış, iptal edilmiş ya da değişmiş. Hangileri olduğu formda belirtiliyor.',
  sale_has_invoice: 'Faturası olan satış iptal edilemez.',
  invoice_has_payments:
    'Diğer faturada ödeme olduğu için son satışı taşınamaz. Ödemeleri önce oradan silin, sonra bu faturaya girin.',
  invoice_not_deletable:
    'Bu faturada artık bir ödeme ya da kirada olmayan bir satış var; fatura yalnızca düzeltilebilir.',
  no_invoices: 'Bu aya ait fatura yok.',
  no_due_date: 'Bu faturanın vadesi yok. Ödeme kaydetmek için vade girin.',
  payment_exceeds_unpaid:
    'Bu, ödenmemiş tutardan fazla. Ödemeyi başka biri kaydetmiş olabilir.',
  invalid_status: 'Satışın durumu değiştiği için bu işlem artık yapılamıyor.',
  lines_locked:
    'Satış onaylandığı ya da iptal edildiği için kalemleri kilitli.',
  no_lines: 'Önce en az bir kalem ekleyin.',
  quote_changed: 'Teklif bu arada değişti. Yeni toplamı kontrol edin.',
  approved_amount_changed:
    'Onaylanan tutarı başka biri değiştirdi. Yeni tutarı kontrol edin.',
  not_dispatched: 'Bu satışın ürünleri henüz çıkmadı.',
  charge_exceeds_loss:
    'Bu adet, iade kontrolündeki hasar veya kayıptan fazla ya da bedeli zaten oluşturulmuş.',
  no_goods:
    'Süre uzatmada, hasar ve kayıp bedelinde ya da hizmet satışında teslim edilecek ürün olmaz.',
  loading_list_conflict:
    'Yükleme listesinde aynı kalemleri başka biri değiştirdi. Yeniden kaydederseniz sizin adetleriniz geçerli olur.',
  line_has_return_result:
    'Bu arada bir kalemin iadesi kontrol edildiği için adedi artık değiştirilemez.',
  nothing_dispatched:
    'En az bir adet çıkmalı. Hiçbir şey çıkmadıysa bir yönetici satışı iptal eder veya erteler.',
  sale_has_extension: 'Bu satışın süre uzatması var. Önce onu iptal edin.',
  dispatch_proven:
    'İade kontrolü veya imza, ürünlerin depodan çıktığını gösteriyor.',
  no_return_check: 'Bu satış için henüz iade kontrolü yapılmadı.',
  return_conflict: 'Aynı kalemleri başka biri farklı bir sonuçla kontrol etti.',
  request_too_large: 'Bu değişiklik 1 MB’tan büyük.',
  file_too_large: 'Dosya 10 MB’tan büyük.',
  photo_too_large: 'Fotoğraf 50 megapikselden büyük.',
  unsupported_file:
    'Dosya, Kulis’in okuyabildiği bir fotoğraf ya da PDF değil.',
  not_a_pdf: 'Dosya PDF değil.',
  empty_file: 'Dosya boş.',
  validation_failed: 'Bazı değerler geçerli değil.',
  too_many_lines: 'Bir satışta en fazla 2.000 kalem olabilir.',
  idempotency_key_reused: 'Bu değişikliğin önceki hâli zaten kaydedilmiş.',
  app_outdated: 'Kulis’in bu sürümü artık sunucuyla çalışmıyor.',
  rate_limited: 'Çok fazla deneme yapıldı. 15 dakika sonra tekrar deneyin.',
  internal_error: 'Sunucuda bir sorun oluştu. Biraz sonra tekrar deneyin.',
  database_unavailable:
    'Sunucu şu anda hizmet veremiyor. Biraz sonra tekrar deneyin.',
  archive_too_large:
    'Bu ayın PDF’leri 2 GB’ı aşıyor. Faturalar’dan tek tek paylaşın.',
  media_unavailable:
    'Sunucu, fotoğraf ve dosyalara erişemiyor. Sistem yöneticinize haber verin.',
  server_busy: 'Sunucu şu anda yoğun. Biraz sonra tekrar deneyin.',
  suggestions_unavailable:
    'Fotoğraf tanıma şu anda çalışmıyor. Biraz sonra tekrar deneyin.',
  storage_full:
    'Sunucunun depolama alanı dolu. Sistem yöneticinize haber verin.',
  phone_storage_failed:
    'Kaydedilmedi: telefonun depolama alanı dolu. Yer açıp tekrar deneyin.',
  photo_unreadable:
    'Fotoğraf işlenemedi. Telefonun boş alanını kontrol edip tekrar deneyin.',
  file_missing: 'Dosya artık bu telefonda yok.',
  unsent_changes:
    'Bu satıştaki bazı değişiklikler sunucuya ulaşmadı. Önce onları inceleyin.',
  incomplete_document:
    'Sunucuya ulaşmayan değişiklikler belgede eksik kalır. Önce Bekleyen değişiklikler ekranından bunları inceleyin.',
  no_connection:
    'Bunun için bağlantı gerekiyor. İnternete bağlanınca tekrar deneyin.',
  unexpected: 'Bir sorun oluştu. Tekrar deneyin.',
  record_changed: 'Bunu bu arada başka biri değiştirdi.',
};

export const errorStrings = { en, tr };
