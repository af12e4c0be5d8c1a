import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ModalWindow, type ModalWindowProps } from '../Modal/ModalWindow';
import { ToastHost } from '../Toast/ToastHost';

/** Renders above every screen and every modal that is already open. */
export function TopLayer(props: ModalWindowProps) {
  // iOS does not present a modal while a sibling modal is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      {props.children}
      <ToastHost />
    </FullWindowOverlay>
  ) : (
    <ModalWindow {...props} isAnimated={false} />
  );
}
