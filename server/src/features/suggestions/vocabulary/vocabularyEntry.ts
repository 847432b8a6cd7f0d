import type { Language } from '@kulis/domain';

/** An item name in each language, with the ImageNet labels that count towards it. */
export interface VocabularyEntry extends Record<Language, string> {
  labels: string[];
}
