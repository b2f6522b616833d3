import type { Spot } from '@seasick/core';
import { WAYPOINT_COUNT } from '@seasick/core/planning';

export interface RouteDraft {
  waypoints: Spot[];
  /** The waypoint that the next pick moves. With none, a pick adds one. */
  selectedIndex: number | null;
  /** The draft before the last change to `waypoints`. */
  previous: RouteDraft | null;
}

type RouteDraftAction =
  | { type: 'picked'; spot: Spot }
  | { type: 'toggled'; index: number }
  | { type: 'removed' }
  | { type: 'undone' };

export function createRouteDraft(
  waypoints: Spot[],
  previous: RouteDraft | null = null,
): RouteDraft {
  return { waypoints, selectedIndex: null, previous };
}

export function reduceRouteDraft(draft: RouteDraft, action: RouteDraftAction): RouteDraft {
  const { waypoints, selectedIndex, previous } = draft;
  switch (action.type) {
    case 'picked':
      if (selectedIndex !== null) {
        return createRouteDraft(
          waypoints.map((waypoint, index) => (index === selectedIndex ? action.spot : waypoint)),
          draft,
        );
      }
      return waypoints.length < WAYPOINT_COUNT.max
        ? createRouteDraft([...waypoints, action.spot], draft)
        : draft;
    case 'toggled':
      return { ...draft, selectedIndex: action.index === selectedIndex ? null : action.index };
    case 'removed':
      return createRouteDraft(
        waypoints.filter((_, index) => index !== selectedIndex),
        draft,
      );
    case 'undone':
      return { ...(previous ?? draft), selectedIndex: null };
  }
}
