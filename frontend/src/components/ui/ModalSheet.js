import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../../context/OverlayContext';
import SheetFrame from './SheetFrame';

const ORIENTATIONS = ['portrait', 'landscape'];

/** A sheet above the whole screen, for a short form or a picker. It is open while it is rendered. */
export default function ModalSheet(frameProps) {
  // A native modal is a separate window, so it needs its own gesture root and its own overlays.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={frameProps.onClose}
    >
      <GestureHandlerRootView>
        <OverlayProvider>
          <SheetFrame {...frameProps} />
        </OverlayProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
