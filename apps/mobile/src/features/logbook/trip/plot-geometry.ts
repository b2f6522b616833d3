import type { PlottedKey, Reading } from '@seasick/core/logbook';
import { area, line } from 'd3-shape';

export type Range = [min: number, max: number];

/** In SVG user units. */
export const PLOT_SIZE = { width: 320, height: 64 };
const PADDING = 5;
const DOT_RADIUS = 3;
/** With more readings than this, the dots of observations would hide the line. */
const MAX_DOT_COUNT = 30;
/** Keeps a change of 1 hPa from looking like a front. */
const MIN_PRESSURE_SPAN_HPA = 10;

/** SVG path data. */
interface PlotPaths {
  line: string;
  area: string;
  observedDots: string;
  forecastDots: string;
}

export function getPlotPaths(key: PlottedKey, readings: Reading[], timeRangeMs: Range): PlotPaths {
  const axisRange = getAxisRange(key, getValueRange(readings));
  const getX = ({ timeMs }: Reading): number => scaleValue(timeMs, timeRangeMs, PLOT_SIZE.width);
  const getY = ({ value }: Reading): number =>
    PLOT_SIZE.height - scaleValue(value, axisRange, PLOT_SIZE.height);
  const getDotsPath = (isForecast: boolean): string =>
    readings
      .filter((reading) => reading.isForecast === isForecast)
      .map((reading) => getCirclePath(getX(reading), getY(reading), DOT_RADIUS))
      .join('');

  return {
    line: line(getX, getY)(readings) ?? '',
    area: area(getX, PLOT_SIZE.height, getY)(readings) ?? '',
    observedDots: readings.length <= MAX_DOT_COUNT ? getDotsPath(false) : '',
    forecastDots: getDotsPath(true),
  };
}

export function getValueRange(readings: Reading[]): Range {
  const values = readings.map(({ value }) => value);
  return [Math.min(...values), Math.max(...values)];
}

function getAxisRange(key: PlottedKey, [min, max]: Range): Range {
  // Waves and wind start at zero, and reach at least 1 m or 1 m/s so that a calm is drawn low.
  if (key !== 'pressureHpa') return [0, Math.max(max, 1)];
  const margin = Math.max(0, MIN_PRESSURE_SPAN_HPA - (max - min)) / 2;
  return [min - margin, max + margin];
}

function scaleValue(value: number, [min, max]: Range, length: number): number {
  const fraction = max > min ? (value - min) / (max - min) : 0.5;
  return PADDING + fraction * (length - 2 * PADDING);
}

function getCirclePath(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}
