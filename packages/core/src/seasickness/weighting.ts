/** The magnitude of Wf, the motion-sickness weighting of ISO 2631-1. It peaks near 0.17 Hz. */
export function getSicknessWeight(frequencyHz: number): number {
  // |p² + p·ω0/Q + ω0²| at p = j2πf. The factors of 2π cancel in every ratio below.
  const getQuadraticMagnitude = (cornerHz: number, quality: number): number =>
    Math.hypot(cornerHz ** 2 - frequencyHz ** 2, (cornerHz * frequencyHz) / quality);

  const highPass = frequencyHz ** 2 / getQuadraticMagnitude(0.08, Math.SQRT1_2);
  const lowPass = 0.63 ** 2 / getQuadraticMagnitude(0.63, Math.SQRT1_2);
  const transition = 0.25 ** 2 / getQuadraticMagnitude(0.25, 0.86);
  const upwardStep = getQuadraticMagnitude(0.0625, 0.8) / getQuadraticMagnitude(0.1, 0.8);
  return highPass * lowPass * transition * upwardStep;
}
