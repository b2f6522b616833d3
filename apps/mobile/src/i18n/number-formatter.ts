import {
  getBeaufortForce,
  getDisplayUnit,
  type Quantity,
  roundTo,
  type Unit,
  wrapDegrees,
} from '@seasick/core';

import { type FormatContext, isolateLtr } from './format-context';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export interface NumberFormatter {
  /** Trailing zeros are dropped beyond `minDecimals`. */
  formatDecimal: (value: number, maxDecimals: number, minDecimals?: number) => string;
  /** "8.0" */
  formatScore: (score: number) => string;
  /** For a value that is already in `unit`. */
  formatWithUnit: (displayValue: number, unit: Pick<Unit, 'symbol' | 'decimals'>) => string;
  /** Converts a stored value to the display unit: "1.3 ft". */
  formatQuantity: (quantity: Quantity, storedValue: number) => string;
  /** "WSW" */
  formatCompassPoint: (directionDeg: number) => string;
  /** "250° WSW" */
  formatDirection: (directionDeg: number) => string;
  /** "12 kn, force 4" */
  formatWind: (windSpeedMs: number) => string;
}

export function createNumberFormatter({
  t,
  locale,
  direction,
  preferences,
}: FormatContext): NumberFormatter {
  // Intl.NumberFormat is a native call on Hermes. With no grouping, only the separator varies.
  const decimalSeparator = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';

  function formatDecimal(value: number, maxDecimals: number, minDecimals = 0): string {
    const rounded = roundTo(value, maxDecimals);
    const text =
      roundTo(rounded, minDecimals) === rounded ? rounded.toFixed(minDecimals) : String(rounded);
    return text.replace('.', decimalSeparator);
  }

  function formatWithUnit(
    displayValue: number,
    { symbol, decimals }: Pick<Unit, 'symbol' | 'decimals'>,
  ): string {
    const space = ['°', '%', ''].includes(symbol) ? '' : '\u00a0';
    return isolateLtr(`${formatDecimal(displayValue, decimals)}${space}${symbol}`, direction);
  }

  function formatQuantity(quantity: Quantity, storedValue: number): string {
    const unit = getDisplayUnit(quantity, preferences);
    return formatWithUnit(unit.fromStored(storedValue), unit);
  }

  function formatCompassPoint(directionDeg: number): string {
    // Index 16 is the western half of north.
    return t(
      `fields.compass.${COMPASS_POINTS[Math.round(wrapDegrees(directionDeg) / 22.5)] ?? 'N'}`,
    );
  }

  return {
    formatDecimal,
    formatWithUnit,
    formatQuantity,
    formatCompassPoint,
    formatScore: (score) => formatDecimal(score, 1, 1),
    formatDirection: (directionDeg) =>
      `${formatQuantity('direction', directionDeg)}\u00a0${formatCompassPoint(directionDeg)}`,
    formatWind: (windSpeedMs) =>
      t('fields.windWithForce', {
        speed: formatQuantity('windSpeed', windSpeedMs),
        force: getBeaufortForce(windSpeedMs),
      }),
  };
}
