const DECIMAL_DIGIT = /\p{Nd}/u;

// Unicode encodes every script's digits as a contiguous run from 0 to 9, and runs can be adjacent.
function getDigitValue(codePoint: number): number {
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of any script in `text` with ASCII digits. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit.codePointAt(0) ?? 0)));
}

/** Returns only the digits of `text`, in ASCII: "042 917" gives "042917". */
export function extractDigits(text: string): string {
  return convertDigitsToAscii(text).replace(/\D/g, '');
}
