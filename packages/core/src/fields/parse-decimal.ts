const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Maps Arabic digits, the Arabic decimal sign and U+2212 to ASCII, and drops pasted bidi marks. */
export function normalizeNumerals(text: string): string {
  return normalizeDigits(text)
    .replace(BIDI_CONTROLS, '')
    .replaceAll('\u066b', '.')
    .replaceAll('\u2212', '-');
}

/** Reads a typed number the same way in every language. No grouping, no exponent; else null. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeNumerals(text).trim().replace(',', '.');
  const value = Number(normalized);
  // Adding 0 turns −0 into 0.
  return DECIMAL.test(normalized) && Number.isFinite(value) ? value + 0 : null;
}
