import {
  type Boat,
  type BoatType,
  type FieldInput,
  getValidValue,
  PREDICT_FIELDS,
} from '@seasick/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useBoat } from './preferences';

export const BOAT_KEYS = ['lengthM', 'speedKn', 'headingDeg'] as const;
type BoatKey = (typeof BOAT_KEYS)[number];

const NO_EDITS: Partial<Record<BoatKey, FieldInput>> = {};

export interface BoatInputs {
  boat: Boat;
  inputs: Record<BoatKey, FieldInput>;
  editField: (key: BoatKey, input: FieldInput) => void;
  selectType: (type: BoatType) => void;
  hasSaveFailed: boolean;
}

/** Edits the stored boat. Valid values are stored at once; invalid text stays on screen only. */
export function useBoatInputs(): BoatInputs {
  const [boat, updateBoat, hasSaveFailed] = useBoat();
  const [edits, setEdits] = useState(NO_EDITS);

  // Other screens change the boat too, so the stored values take over when this one is left.
  useFocusEffect(useCallback(() => () => setEdits(NO_EDITS), []));

  return {
    boat,
    hasSaveFailed,
    inputs: {
      lengthM: { value: boat.lengthM },
      speedKn: { value: boat.speedKn },
      headingDeg: { value: boat.headingDeg },
      ...edits,
    },
    selectType: (type) => updateBoat({ type }),
    editField(key, input) {
      setEdits({ ...edits, [key]: input });
      const value = getValidValue(PREDICT_FIELDS[key], input);
      if (value !== null) updateBoat({ [key]: value });
    },
  };
}
