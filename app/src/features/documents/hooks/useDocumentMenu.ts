import { useTranslation } from 'react-i18next';

import { type Language, LANGUAGES } from '@kulis/domain';
import {
  type MenuAction,
  useActionMenu,
} from '@kulis/app/src/hooks/useActionMenu';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

interface DocumentAction extends MenuAction {
  isExport: boolean;
  /** language is absent unless the user has chosen one. */
  onPress(language?: Language): void;
}

/** Returns a function that shows a menu of documents. Its last entry lists the exports again in the other language. */
export function useDocumentMenu(): (actions: DocumentAction[]) => void {
  const { t } = useTranslation('documents');
  const appLanguage = useLanguage();
  const showActionMenu = useActionMenu();

  function showExports(actions: DocumentAction[], language: Language): void {
    showActionMenu(
      actions
        .filter(action => action.isExport)
        .map(({ label, onPress }) => ({
          label,
          onPress: () => onPress(language),
        })),
      t(`language.${language}`),
    );
  }

  return actions =>
    showActionMenu([
      ...actions,
      ...LANGUAGES.filter(language => language !== appLanguage).map(
        language => ({
          label: t(`chooseLanguage.${language}`),
          onPress: () => showExports(actions, language),
        }),
      ),
    ]);
}
