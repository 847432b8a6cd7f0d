import {
  calculateInvoiceBalance,
  calculateReceivables,
  countOverdueDays,
  formatDate,
  formatIban,
  formatMoney,
  getStatementTitle,
  type InvoiceBalance,
  type InvoiceListItem,
  isDamageCharge,
  isRental,
  type Language,
  type Money,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '@kulis/domain';

import { COLORS } from '../colors';
import type { StatementData, StatementSale } from '../documentData';
import { getCustomerBlock, omitNulls, type TextBlock } from '../documentText';
import { LABELS } from '../labels';
import { STATEMENT_LABELS } from '../statementLabels';
import { buildLedger, type LedgerEntry } from '../statementLedger';
import {
  buildItemTable,
  buildNumberColumn,
  type TableColumn,
} from './itemTable';
import { type Block, buildSpacer, buildStack } from './layout';
import type { Section } from './pdfFile';
import { renderLetterheadPdf } from './salePdf';
import { buildText, TEXT_STYLES } from './text';

const DATE_WIDTH = 64;
const DUE_DATE_WIDTH = 88;
const AMOUNT_WIDTH = 74;

type UnpaidInvoice = InvoiceListItem & InvoiceBalance;

function buildTextColumn<Row>(
  header: string,
  width: number | undefined,
  getText: (row: Row) => string,
  getDetail?: (row: Row) => string | null,
): TableColumn<Row> {
  return {
    header,
    width,
    buildCell: row =>
      buildStack([
        buildText(getText(row)),
        buildText(getDetail?.(row) ?? null, TEXT_STYLES.detail),
      ]),
  };
}

function buildMoneyColumn<Row>(
  header: string,
  language: Language,
  getAmount: (row: Row) => Money | undefined,
): TableColumn<Row> {
  return buildNumberColumn(header, AMOUNT_WIDTH, row => {
    const amount = getAmount(row);
    return amount ? formatMoney(amount, language) : '';
  });
}

function buildTotal(amounts: Money[], language: Language): Block {
  const text = `${LABELS[language].total}   ${formatMoney(sumMoney(amounts), language)}`;
  return buildStack([
    buildSpacer(6),
    buildText(text, { font: 'bold', alignment: 'right' }),
  ]);
}

/** A table without rows prints nothing. */
function buildTitledTable<Row>(
  title: string,
  columns: TableColumn<Row>[],
  rows: Row[],
  total = buildSpacer(0),
): Section {
  const footer = buildStack([total, buildSpacer(18)]);
  const { header = buildSpacer(0), blocks } = buildItemTable(columns, [
    { rows, footer },
  ]);
  const titleBlock = buildText(title, {
    ...TEXT_STYLES.headline,
    color: COLORS.accent,
  });
  return { header: buildStack([titleBlock, header]), blocks };
}

function buildUnpaidTable(
  invoices: UnpaidInvoice[],
  { language, issueDate }: StatementData,
): Section {
  const labels = STATEMENT_LABELS[language];
  const columns: TableColumn<UnpaidInvoice>[] = [
    buildTextColumn(
      labels.invoice,
      undefined,
      invoice => invoice.invoiceNo,
      ({ invoiceDate, sales = [] }) =>
        [
          formatDate(invoiceDate, language),
          ...new Set(sales.map(sale => sale.projectName)),
        ].join(' · '),
    ),
    buildTextColumn(
      labels.dueDate,
      DUE_DATE_WIDTH,
      ({ dueDate }) => (dueDate ? formatDate(dueDate, language) : ''),
      invoice => {
        const dayCount = countOverdueDays(invoice, issueDate);
        return dayCount > 0 ? labels.formatOverdueDays(dayCount) : null;
      },
    ),
    buildMoneyColumn(
      LABELS[language].amount,
      language,
      invoice => invoice.grossAmount,
    ),
    // Includes a closed remainder, so that the row adds up.
    buildMoneyColumn(labels.paid, language, invoice =>
      subtractMoney(invoice.grossAmount, invoice.unpaidAmount),
    ),
    buildMoneyColumn(labels.unpaid, language, invoice => invoice.unpaidAmount),
  ];
  const total = buildTotal(
    invoices.map(invoice => invoice.unpaidAmount),
    language,
  );
  return buildTitledTable(labels.unpaidInvoices, columns, invoices, total);
}

function buildUninvoicedTable({
  uninvoicedSales,
  language,
}: StatementData): Section {
  const { saleNumber, project, date, amount, damageCharge } = LABELS[language];
  const labels = STATEMENT_LABELS[language];
  const getKindLabel = (sale: StatementSale): string =>
    isDamageCharge(sale) ? damageCharge : labels.extension;
  const columns: TableColumn<StatementSale>[] = [
    buildTextColumn(saleNumber, DATE_WIDTH, sale => `#${sale.saleNumber}`),
    buildTextColumn(
      project,
      undefined,
      sale => sale.projectName,
      sale => (isRental(sale) ? null : getKindLabel(sale)),
    ),
    buildTextColumn(date, DATE_WIDTH, sale =>
      formatDate(sale.deliveryDate, language),
    ),
    buildMoneyColumn(amount, language, sale => sale.approvedAmount),
  ];
  const total = buildTotal(
    uninvoicedSales.map(sale => sale.approvedAmount),
    language,
  );
  return buildTitledTable(
    labels.uninvoicedSales,
    columns,
    uninvoicedSales,
    total,
  );
}

function buildLedgerTable({
  invoices,
  startDate,
  language,
}: StatementData): Section {
  const labels = STATEMENT_LABELS[language];
  const columns: TableColumn<LedgerEntry>[] = [
    buildTextColumn(LABELS[language].date, DATE_WIDTH, entry =>
      formatDate(entry.date, language),
    ),
    buildTextColumn(labels.description, undefined, ({ type, invoiceNo }) =>
      invoiceNo ? `${labels[type]} · ${invoiceNo}` : labels[type],
    ),
    buildMoneyColumn(labels.debit, language, entry => entry.debit),
    buildMoneyColumn(labels.credit, language, entry => entry.credit),
    buildMoneyColumn(labels.balance, language, entry => entry.balance),
  ];
  return buildTitledTable(
    labels.formatTransactions(formatDate(startDate, language)),
    columns,
    buildLedger(invoices, startDate),
  );
}

function getBalanceBlock(
  invoices: UnpaidInvoice[],
  { company, firm, issueDate, language }: StatementData,
): TextBlock {
  const labels = STATEMENT_LABELS[language];
  const { unpaidTotal, overdueTotal } = calculateReceivables(
    invoices.map(invoice => ({ ...invoice, firmId: firm.id })),
    issueDate,
  );
  return {
    caption: labels.balanceDue,
    headline: formatMoney(unpaidTotal, language),
    lines: omitNulls([
      overdueTotal === ZERO_MONEY
        ? null
        : `${labels.overdue}: ${formatMoney(overdueTotal, language)}`,
      company.iban && `IBAN: ${formatIban(company.iban)}`,
      labels.scope,
    ]),
  };
}

export function renderStatementPdf(data: StatementData): Promise<Uint8Array> {
  const { firm, issueDate, language } = data;
  const title = getStatementTitle(language);
  const dateText = formatDate(issueDate, language);
  const unpaidInvoices = data.invoices
    .map(invoice => ({ ...invoice, ...calculateInvoiceBalance(invoice) }))
    .filter(invoice => invoice.unpaidAmount !== ZERO_MONEY);
  return renderLetterheadPdf(data, {
    heading: {
      title,
      reference: `${title} ${dateText}`,
      fields: [{ label: LABELS[language].date, value: dateText }],
    },
    subject: firm.name,
    textBlocks: [
      getCustomerBlock(firm, language),
      getBalanceBlock(unpaidInvoices, data),
    ],
    sections: [
      buildUnpaidTable(unpaidInvoices, data),
      buildUninvoicedTable(data),
      buildLedgerTable(data),
    ],
  });
}
