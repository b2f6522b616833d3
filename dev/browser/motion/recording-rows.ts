import { getAxisMeanG, invertAxes, type MotionSample } from '@seasick/core';

export type RecordingRow = Record<string, unknown>;

/** Takes rows with the columns t_s, x_g, y_g and z_g, in either platform's axis sign. */
export function convertRecordingRows(rows: RecordingRow[]): MotionSample[] {
  if (rows.length === 0) throw new Error('The file has no data rows.');

  const samples = rows.map((row, index) => {
    const readNumber = (column: string): number => {
      const value = row[column];
      if (typeof value === 'number') return value;
      throw new Error(`Data row ${index + 1} has no number in column ${column}.`);
    };
    return {
      timeS: readNumber('t_s'),
      x: readNumber('x_g'),
      y: readNumber('y_g'),
      z: readNumber('z_g'),
    };
  });
  return getAxisMeanG(samples, 'z') < 0 ? samples.map(invertAxes) : samples;
}
