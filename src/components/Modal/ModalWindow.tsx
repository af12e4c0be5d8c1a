import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { ToastHost } from '../Toast/ToastHost';

export interface ModalWindowProps {
  /** Names the window in the browser preview. Phones announce its title instead. */
  label: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export function ModalWindow({
  label,
  onClose,
  isAnimated,
  children,
}: ModalWindowProps & { isAnimated: boolean }) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isAnimated ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}
