import type { SaleState } from '@kulis/domain';

export function formatSaleCaption({
  saleNumber,
  firmName,
}: Pick<SaleState, 'saleNumber' | 'firmName'>): string {
  return saleNumber ? `#${saleNumber} · ${firmName}` : firmName;
}
