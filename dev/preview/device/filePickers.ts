import type {
  DocumentPicker,
  Gallery,
} from '@kulis/app/src/device/deviceServices';

import { createTemporaryFile } from './fileStore';

/** Resolves to [] on cancel. */
export function pickFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    ...options,
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    function finishPicking(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    input.click();
  });
}

export const gallery: Gallery = {
  async pickPhotos({ allowsMultiple }) {
    const files = await pickFiles({
      accept: 'image/*',
      multiple: allowsMultiple,
    });
    return files.map(createTemporaryFile);
  },
};

export const documentPicker: DocumentPicker = {
  async pickPdf() {
    const [file] = await pickFiles({
      accept: 'application/pdf',
      multiple: false,
    });
    return file ? { uri: createTemporaryFile(file), name: file.name } : null;
  },
};
