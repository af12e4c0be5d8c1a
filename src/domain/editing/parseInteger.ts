import { removeInvisibleCharacters } from './timerFields';

/** The code point of digit zero in the scripts that phone keyboards offer. */
const ZERO_CODE_POINTS = Object.values({
  arabicIndic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  fullWidth: 0xff10,
});

export interface ParsedInteger {
  value: number;
  error: string | null;
}

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    codePoint => code >= codePoint && code <= codePoint + 9,
  );
  return zero === undefined ? character : String(code - zero);
}

function describeInvalidInput(text: string, label: string): string {
  if (/^[-−–－]\d/.test(text)) {
    return `${label} can't be negative.`;
  }
  if (/^\d*[.,٫．]\d*$/.test(text)) {
    return `${label} must be a whole number, without a point or comma.`;
  }
  return `${label} can only contain digits.`;
}

/** Parses typed `text` as a non-negative integer. Empty text is 0. */
export function parseInteger(text: string, label: string): ParsedInteger {
  const normalized = removeInvisibleCharacters(text).replace(
    /\D/g,
    toAsciiDigit,
  );
  return /^\d*$/.test(normalized)
    ? { value: Number(normalized), error: null }
    : { value: 0, error: describeInvalidInput(normalized, label) };
}
