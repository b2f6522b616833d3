import type { Position, Spot } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalScreen } from '../ui/modal-screen';
import { PositionPicker } from './position-picker';

interface PickPositionModalProps {
  /** The current choice: it has a pin, and the map opens on it. */
  position: Position | null;
  onPick: (spot: Spot) => void;
  /** Called on Back, and after `onPick`. */
  onClose: () => void;
}

/** The full-screen map that only picks a position. Visible while mounted. */
export function PickPositionModal({
  position,
  onPick,
  onClose,
}: PickPositionModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalScreen title={t('map.pickTitle')} layout="fill" onBack={onClose}>
      <PositionPicker
        fitTo={position ? [position] : []}
        markers={position ? [{ id: 'pin', position, isSelected: true }] : []}
        onPick={(spot) => {
          onPick(spot);
          onClose();
        }}
      />
    </ModalScreen>
  );
}
