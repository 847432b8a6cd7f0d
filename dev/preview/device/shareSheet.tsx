import type { ShareSheet } from '@kulis/app/src/device/deviceServices';
import type { StoredFile } from '@kulis/app/src/device/fileServices';

import { readFile } from './fileStore';
import { showDialog } from './showDialog';

async function showFile(file: StoredFile, contentType: string): Promise<void> {
  if (file.directory !== 'exports') {
    throw new Error(
      `file.directory must be "exports", not "${file.directory}"`,
    );
  }
  const content = new Blob([await readFile(file)], { type: contentType });
  const url = URL.createObjectURL(content);
  const canDisplay =
    contentType === 'application/pdf' && navigator.pdfViewerEnabled;

  const pressedValue = await showDialog(
    { className: 'share-sheet', 'aria-label': 'Share sheet' },
    <>
      <header>
        <h2>{file.fileName}</h2>
        <p>{Math.ceil(content.size / 1024)} KB</p>
      </header>
      {canDisplay && (
        <iframe title={file.fileName} src={`${url}#toolbar=0&view=FitH`} />
      )}
      <footer>
        <button>Close</button>
        <button value="download" autoFocus>
          Download
        </button>
      </footer>
    </>,
  );
  if (pressedValue === 'download') {
    Object.assign(document.createElement('a'), {
      href: url,
      download: file.fileName,
    }).click();
  }
  URL.revokeObjectURL(url);
}

async function showText(text: string): Promise<void> {
  await showDialog(
    { className: 'share-sheet', 'aria-label': 'Share sheet' },
    <>
      <header>
        <p>{text}</p>
      </header>
      <footer>
        <button>Close</button>
      </footer>
    </>,
  );
}

export const shareSheet: ShareSheet = {
  shareText: showText,
  shareFile: showFile,
  viewFile: showFile,
};
