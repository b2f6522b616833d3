import type { Position } from '@seasick/core';

import type { ColorName } from '../ui/theme';

/** Drawn as a badge if it has a `label`, otherwise as a pin if selected and a dot if not. */
export interface MapMarker {
  id: string;
  position: Position;
  /** One or two characters, such as a waypoint's number. */
  label?: string;
  /** For screen readers; the default gives the position. */
  name?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

/** Drawn along the great circle. */
export interface MapLine {
  from: Position;
  to: Position;
  /** Null means unknown, and is drawn dashed. */
  color: ColorName | null;
}

export interface MapOverlays {
  markers?: MapMarker[];
  lines?: MapLine[];
}
