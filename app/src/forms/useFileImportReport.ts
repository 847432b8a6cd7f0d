import { createContext, useContext, useLayoutEffect } from 'react';

/** Takes 1 when an import starts and -1 when it ends. */
export const FileImportContext = createContext<
  ((countChange: number) => void) | null
>(null);

/** Disables the form's Save while isImporting, because it would close the form without the chosen file. */
export function useFileImportReport(isImporting: boolean): void {
  const changeImportCount = useContext(FileImportContext);
  useLayoutEffect(() => {
    if (!isImporting) {
      return undefined;
    }
    changeImportCount?.(1);
    return () => changeImportCount?.(-1);
  }, [changeImportCount, isImporting]);
}
