import type { Boat } from '../boat';
import { findHazards, type Hazard } from '../comfort/hazards';
import { type Comfort, predictComfort } from '../comfort/predict-comfort';
import { roundTo, wrapDegrees } from '../numbers';
import type { Sea } from '../weather';

/** The comfort and hazards at one heading and speed. */
export interface Course {
  boat: Boat;
  comfort: Comfort;
  hazards: Hazard[];
}

/** `turnDeg` is positive to starboard. */
export type Turn = Course & { turnDeg: number };

export const HEADING_STEP_DEG = 5;

const MIN_SCORE_GAIN = 1;
/** Past a right angle the boat no longer makes way towards its destination. */
const MAX_TURN_DEG = 90;
/** Any slower, and the boat loses steerage in a seaway. */
const MIN_ADVISED_SPEED_KN = 2;

export function rateTurn(sea: Sea, boat: Boat, turnDeg: number): Turn {
  return {
    ...rateCourse(sea, { ...boat, headingDeg: wrapDegrees(boat.headingDeg + turnDeg) }),
    turnDeg,
  };
}

export function rateCourse(sea: Sea, boat: Boat): Course {
  return { boat, comfort: predictComfort(sea, boat), hazards: findHazards(sea, boat) };
}

/** The smallest turn that gains a point without a hazard. */
export function findUsefulTurn(sea: Sea, boat: Boat): Turn | null {
  const { score } = predictComfort(sea, boat);
  for (let turnDeg = HEADING_STEP_DEG; turnDeg <= MAX_TURN_DEG; turnDeg += HEADING_STEP_DEG) {
    const [best] = [rateTurn(sea, boat, turnDeg), rateTurn(sea, boat, -turnDeg)]
      .filter((turn) => isUseful(turn, score))
      .sort((a, b) => a.comfort.weightedAccel - b.comfort.weightedAccel);
    if (best) return best;
  }
  return null;
}

/** The highest whole speed below the present one that gains a point without a hazard. */
export function findUsefulSlowdown(sea: Sea, boat: Boat): Course | null {
  const { score } = predictComfort(sea, boat);
  for (let speedKn = Math.ceil(boat.speedKn) - 1; speedKn >= MIN_ADVISED_SPEED_KN; speedKn--) {
    const course = rateCourse(sea, { ...boat, speedKn });
    if (isUseful(course, score)) return course;
  }
  return null;
}

function isUseful({ comfort, hazards }: Course, currentScore: number): boolean {
  return hazards.length === 0 && roundTo(comfort.score - currentScore, 1) >= MIN_SCORE_GAIN;
}
