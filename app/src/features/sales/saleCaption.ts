import type { LocalSaleHeader } from './localSale';

export function formatSaleCaption({
  saleNumber,
  firmName,
}: Pick<LocalSaleHeader, 'saleNumber' | 'firmName'>): string {
  return saleNumber ? `#${saleNumber} · ${firmName}` : firmName;
}
