import type { Language } from '@kulis/domain';

const ENGLISH_LABELS = {
  balanceDue: 'Unpaid (incl. VAT)',
  overdue: 'Overdue',
  scope: 'Covers the invoices that have a due date.',
  unpaidInvoices: 'Unpaid invoices (incl. VAT)',
  uninvoicedSales: 'Not invoiced yet (excl. VAT)',
  invoice: 'Invoice',
  payment: 'Payment',
  closedRemainder: 'Closed remainder',
  openingBalance: 'Balance brought forward',
  extension: 'Extension',
  dueDate: 'Due date',
  paid: 'Paid',
  unpaid: 'Unpaid',
  description: 'Description',
  debit: 'Debit',
  credit: 'Credit',
  balance: 'Balance',
  formatTransactions: (date: string): string =>
    `Transactions since ${date} (incl. VAT)`,
  formatOverdueDays: (dayCount: number): string =>
    `${dayCount} ${dayCount === 1 ? 'day' : 'days'} overdue`,
};

const TURKISH_LABELS: typeof ENGLISH_LABELS = {
  balanceDue: 'Ödenmemiş (KDV dahil)',
  overdue: 'Vadesi geçen',
  scope: 'Vadesi belirtilmiş faturaları kapsar.',
  unpaidInvoices: 'Ödenmemiş faturalar (KDV dahil)',
  uninvoicedSales: 'Fatura bekleyen satışlar (KDV hariç)',
  invoice: 'Fatura',
  payment: 'Ödeme',
  closedRemainder: 'Kapatılan kalan',
  openingBalance: 'Devreden bakiye',
  extension: 'Süre uzatma',
  dueDate: 'Vade',
  paid: 'Ödenen',
  unpaid: 'Ödenmemiş',
  description: 'Açıklama',
  debit: 'Borç',
  credit: 'Alacak',
  balance: 'Bakiye',
  formatTransactions: date =>
    `${date} tarihinden bu yana hareketler (KDV dahil)`,
  formatOverdueDays: dayCount => `Vadesi ${dayCount} gün geçti`,
};

export const STATEMENT_LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  tr: TURKISH_LABELS,
};
