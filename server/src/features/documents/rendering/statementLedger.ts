import {
  calculateInvoiceBalance,
  type InvoiceListItem,
  type IsoDate,
  type Money,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '@kulis/domain';

interface Transaction {
  type: 'openingBalance' | 'invoice' | 'payment' | 'closedRemainder';
  date: IsoDate;
  invoiceNo?: string;
  debit?: Money;
  credit?: Money;
}

export interface LedgerEntry extends Transaction {
  /** After the transaction. */
  balance: Money;
}

/** A payment's note is for colleagues and stays out. */
function listTransactions(invoice: InvoiceListItem): Transaction[] {
  const { invoiceNo, invoiceDate, payments = [] } = invoice;
  const { grossAmount, closedAmount } = calculateInvoiceBalance(invoice);
  const transactions: Transaction[] = [
    { type: 'invoice', date: invoiceDate, invoiceNo, debit: grossAmount },
  ];
  for (const { date, amount } of payments) {
    transactions.push({ type: 'payment', date, invoiceNo, credit: amount });
  }
  const finalPayment = payments.findLast(payment => payment.isFinal);
  if (finalPayment) {
    transactions.push({
      type: 'closedRemainder',
      date: finalPayment.date,
      invoiceNo,
      credit: closedAmount,
    });
  }
  return transactions.filter(({ credit }) => credit !== ZERO_MONEY);
}

/** Returns the transactions from startDate on, after the balance of the earlier ones unless that is 0. */
export function buildLedger(
  invoices: InvoiceListItem[],
  startDate: IsoDate,
): LedgerEntry[] {
  const transactions = invoices
    .flatMap(listTransactions)
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  let balance = ZERO_MONEY;
  const entries = transactions.map(transaction => {
    const { debit = ZERO_MONEY, credit = ZERO_MONEY } = transaction;
    balance = subtractMoney(sumMoney([balance, debit]), credit);
    return { ...transaction, balance };
  });
  const openingBalance =
    entries.findLast(({ date }) => date < startDate)?.balance ?? ZERO_MONEY;
  const recentEntries = entries.filter(({ date }) => date >= startDate);
  return openingBalance === ZERO_MONEY
    ? recentEntries
    : [
        { type: 'openingBalance', date: startDate, balance: openingBalance },
        ...recentEntries,
      ];
}
