import { parseDecimal } from '@seasick/core';
import { toSearchKey } from '@seasick/core/geo';
import { WEATHER_CODES } from '@seasick/core/logbook';

/** A number finds that code. Words find the labels that contain all of them, in any order. */
export function searchWeatherCodes(query: string, getLabel: (wmoCode: number) => string): number[] {
  const typedCode = parseDecimal(query);
  if (typedCode !== null) return WEATHER_CODES.filter((code) => code === typedCode);

  const words = toSearchKey(query).split(' ');
  return WEATHER_CODES.filter((code) => {
    const label = toSearchKey(getLabel(code));
    return words.every((word) => label.includes(word));
  });
}
