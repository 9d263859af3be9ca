import type { LicenceClass } from '@/api/generated';

/** Returns the part of `code` after its jurisdiction: "BR:E" gives "E". */
export function getLocalCode(code: string): string {
  return code.slice(code.indexOf(':') + 1);
}

/** Returns the part of `code` before its colon: "BR:E" gives "BR". */
export function getJurisdiction(code: string): string {
  return code.slice(0, code.indexOf(':'));
}

export function describeUnlistedCode(code: string): LicenceClass {
  return { code, label: getLocalCode(code), description: 'Issued somewhere else' };
}

/** Converts a typed list such as "B, E" to codes of `jurisdiction`, without blanks or repeats. */
export function parseFreeTextCodes(text: string, jurisdiction: string): string[] {
  const localCodes = text.split(/[,;،，、]/).map((part) => part.trim());
  return [...new Set(localCodes.filter(Boolean))].map((code) => `${jurisdiction}:${code}`);
}
