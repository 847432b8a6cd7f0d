import { createContext, useContext, useLayoutEffect } from 'react';

export const FileImportContext = createContext<
  ((isImporting: boolean) => void) | null
>(null);

/** Disables the form's Save while isImporting, because it would close the form without the chosen file. */
export function useFileImportReport(isImporting: boolean): void {
  const setIsImporting = useContext(FileImportContext);
  useLayoutEffect(() => {
    setIsImporting?.(isImporting);
    return () => setIsImporting?.(false);
  }, [setIsImporting, isImporting]);
}
