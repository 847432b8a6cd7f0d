import type { FlatNamespace, ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

type AllNamespaces = ['common', ...FlatNamespace[]];

/** A key with its namespace, such as "sales:writes.createSale". */
export type LabelKey = ParseKeys<AllNamespaces>;

/** For the screens that show the labels of every feature. */
export function useLabel(): (labelKey: LabelKey) => string {
  const { t } = useTranslation<AllNamespaces>(['common']);
  return labelKey => t(labelKey);
}
