import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, LANGUAGES } from '@kulis/domain';
import {
  IconTile,
  ListRow,
  ListSection,
  PickerSheet,
  ScrollContent,
} from '@kulis/app/src/components';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppServices } from '@kulis/app/src/services/contexts';
import { savePreferences } from '@kulis/app/src/storage/preferences';
import { useAppSelector } from '@kulis/app/src/store/hooks';

/** Not translated, so that a user can find their language while the app shows another. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const services = useAppServices();
  const { showError } = useAlerts();
  const selectedLanguage = useAppSelector(state => state.preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  function getLanguageName(language: Language | null): string {
    return language ? LANGUAGE_NAMES[language] : t('systemLanguage');
  }

  function selectLanguage(language: Language | null): void {
    setIsOpen(false);
    savePreferences(services, { language }).catch(showError);
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="translate" tone="blue" />}
        title={t('language')}
        value={getLanguageName(selectedLanguage)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={t('language')} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <ListSection footer={t('languageHint')}>
              {[null, ...LANGUAGES].map(language => (
                <ListRow
                  key={language ?? 'system'}
                  title={getLanguageName(language)}
                  isSelected={language === selectedLanguage}
                  onPress={() => selectLanguage(language)}
                />
              ))}
            </ListSection>
          </ScrollContent>
        </PickerSheet>
      )}
    </>
  );
}
