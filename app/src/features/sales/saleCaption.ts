import { formatDate, type Language, type SaleState } from '@kulis/domain';

export function formatSaleCaption({
  saleNumber,
  firmName,
}: Pick<SaleState, 'saleNumber' | 'firmName'>): string {
  return saleNumber ? `#${saleNumber} · ${firmName}` : firmName;
}

/** Names a sale in a confirmation, such as "Winter Tale (#12 · Işık Film)". */
export function formatSaleName(
  sale: Pick<SaleState, 'projectName' | 'saleNumber' | 'firmName'>,
): string {
  return `${sale.projectName} (${formatSaleCaption(sale)})`;
}

/** Names a delivery within its project, such as "#12 · 4 Jan 2027". */
export function formatDeliveryName(
  { saleNumber, deliveryDate }: SaleState,
  language: Language,
): string {
  const date = formatDate(deliveryDate, language);
  return saleNumber ? `#${saleNumber} · ${date}` : date;
}
