import { z } from 'zod';

import { extractDigits } from '@/utils/digits';
import { formatCount, getGraphemeCount, normalizeText } from '@/utils/text';

/** Bounds in graphemes, as in `textLimits.<RequestSchema>.<field>`. */
export type TextLimit = { min: number; max: number };

function getLengthError(text: string, { min, max }: TextLimit, requiredMessage: string) {
  const graphemeCount = getGraphemeCount(text);
  if (graphemeCount > max) {
    return `Use at most ${formatCount(max, 'character')}. Remove ${graphemeCount - max}.`;
  }
  if (graphemeCount >= min) return undefined;
  return graphemeCount === 0 ? requiredMessage : `Use at least ${formatCount(min, 'character')}.`;
}

/** Text within `limit`, normalized. `requiredMessage` shows if it is empty and `limit.min` > 0. */
export function createTextSchema(limit: TextLimit, requiredMessage = 'Fill this in.') {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const message = text.includes('\0')
        ? 'This contains a hidden character that cannot be saved. Type it again.'
        : getLengthError(text, limit, requiredMessage);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

/** Like `createTextSchema`, but empty text is valid and becomes undefined. */
export function createOptionalTextSchema(limit: TextLimit) {
  return z
    .string()
    .transform((text) => normalizeText(text) || undefined)
    .pipe(createTextSchema(limit).optional());
}

/** A picker's value: null until the user chooses, and never null after validation. */
export function createSelectionSchema<Value>(requiredMessage: string) {
  return z
    .custom<Value | null>()
    .refine((value) => value !== null && value !== undefined, requiredMessage)
    .transform((value) => value as Value);
}

/** A whole number from `min` to `max`, typed in any script. Empty text becomes undefined. */
export function createOptionalIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z
    .string()
    .trim()
    .regex(/^\p{Nd}*$/u, message)
    .transform((text) => (text === '' ? undefined : Number(extractDigits(text))))
    .pipe(z.number(message).min(min, message).max(max, message).optional());
}
