import { useTranslation } from 'react-i18next';

interface Counts {
  photoCount?: number;
  changeCount?: number;
  lineCount?: number;
  unnamedPhotoCount?: number;
}

/** Returns a function that gives a text such as "14 photos and 3 changes" for up to two counts above 0. */
export function useUnsentSummary(): (counts: Counts) => string {
  const { t } = useTranslation(['syncStatus', 'common']);
  return ({ photoCount, changeCount, lineCount, unnamedPhotoCount }) => {
    const [first = '', second] = [
      photoCount ? t('photos', { count: photoCount }) : '',
      changeCount ? t('changes', { count: changeCount }) : '',
      lineCount ? t('common:lineCount', { count: lineCount }) : '',
      unnamedPhotoCount ? t('unnamedPhotos', { count: unnamedPhotoCount }) : '',
    ].filter(Boolean);
    return second ? t('both', { first, second }) : first;
  };
}
