import { type ReactElement, type ReactNode, useContext } from 'react';
import { Modal } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { CameraView } from '../camera/CameraView';
import type { PhotoHandler } from '../camera/photoOrigin';
import { FileImportContext } from './useFileImportReport';

interface CameraModalProps {
  title: string;
  allowsMultiple?: boolean;
  subheader?: ReactNode;
  onPhoto: PhotoHandler;
  onDone?(): void;
  onClose(): void;
}

/** A full-screen camera that a field mounts. Its insets differ from those of the sheet below it. */
export function CameraModal(props: CameraModalProps): ReactElement {
  const changeImportCount = useContext(FileImportContext);

  // Unlike useFileImportReport, this also counts an import that continues after the camera has closed.
  function reportImport(photoImport: Promise<unknown>): void {
    const reportEnd = (): void => changeImportCount?.(-1);
    changeImportCount?.(1);
    photoImport.then(reportEnd, reportEnd);
  }

  return (
    <Modal
      animationType="fade"
      presentationStyle="fullScreen"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <SafeAreaInsetsContext.Consumer>
          {insets => (
            <CameraView
              bottomInset={insets?.bottom}
              onImportStart={reportImport}
              {...props}
            />
          )}
        </SafeAreaInsetsContext.Consumer>
      </SafeAreaProvider>
    </Modal>
  );
}
