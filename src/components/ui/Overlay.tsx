import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Called by Android's Back, the Escape key and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Fills the window above everything, and keeps focus and screen readers inside. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
