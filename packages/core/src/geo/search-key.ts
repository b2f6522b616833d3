/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};

/**
 * Reduces a place name to lower-case words without accents or punctuation, with "Saint" as "st".
 * The map database stores these keys, so regenerate it after any change.
 */
export function toSearchKey(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}\p{Lm}'’‘`]/gu, '')
    .replace(/[^a-z]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .replace(/\b(?:sainte?|sankt|sint|ste) /g, 'st ')
    .trim();
}
