import type { ReactNode } from 'react';
import { type ModalProps, Modal as NativeModal } from 'react-native';

// An iPhone otherwise rotates the whole app to portrait while a modal is open.
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

export function Modal(props: ModalProps): ReactNode {
  return <NativeModal animationType="fade" supportedOrientations={ORIENTATIONS} {...props} />;
}
