import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS_PT = 24;

let lastTap: { touch: NativeTouchEvent; controlId: string } | undefined;

/**
 * Records a tap, and returns whether it is the second half of a double tap that began on another
 * control: Start has become Cancel under the finger, or Calculate has become Save to logbook.
 */
export function detectStrayTap(touch: NativeTouchEvent, controlId: string): boolean {
  const previous = lastTap;
  lastTap = { touch, controlId };
  if (!previous || previous.controlId === controlId) return false;
  const distancePt = Math.hypot(
    touch.pageX - previous.touch.pageX,
    touch.pageY - previous.touch.pageY,
  );
  return (
    touch.timestamp - previous.touch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    distancePt < DOUBLE_TAP_RADIUS_PT
  );
}
