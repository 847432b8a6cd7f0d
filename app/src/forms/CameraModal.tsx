import { Modal } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { CameraView } from '../camera/CameraView';
import type { PhotoHandler } from '../camera/photoOrigin';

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
          {insets => <CameraView bottomInset={insets?.bottom} {...props} />}
        </SafeAreaInsetsContext.Consumer>
      </SafeAreaProvider>
    </Modal>
  );
}
