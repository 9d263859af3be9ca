import { z } from 'zod';

import { isProblem } from '@/api/problem';
import type { Role } from '@/app/navigation/types';
import { CODE_DIGIT_COUNT } from '@/components/CodeInput';
import { convertDigitsToAscii } from '@/utils/digits';
import { getDeviceCountry } from '@/utils/locale';

/** Where a code is sent, in the request's own fields. */
export type Destination =
  { email: string; phone?: undefined } | { email?: undefined; phone: string; country?: string };

/** Removes direction marks, which phones paste with a contact, and full-width forms. */
export function normalizeContact(contact: string): string {
  return contact
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

function isPhoneNumber(contact: string): boolean {
  return /^[^\p{L}@]*\p{Nd}{2}[^\p{L}@]*$/u.test(contact);
}

/** Whether `contact` is a phone number without a calling code, which needs a country. */
export function isNationalNumber(contact: string): boolean {
  return isPhoneNumber(contact) && !normalizeContact(contact).includes('+');
}

function getContactErrorMessage(isPhoneEnabled: boolean): string {
  return isPhoneEnabled
    ? 'Enter an email address, like name@example.com, or a mobile number.'
    : 'Enter an email address, like name@example.com.';
}

/** Tells an email address from a phone number. The server decides whether either is valid. */
export function createSignInSchema(isPhoneEnabled: boolean) {
  return z
    .object({
      role: z.enum(['driver', 'employer']),
      contact: z
        .string()
        .overwrite(normalizeContact)
        .refine(
          (contact) => contact.includes('@') || (isPhoneEnabled && isPhoneNumber(contact)),
          getContactErrorMessage(isPhoneEnabled),
        ),
      country: z.string().nullable(),
    })
    .refine(({ contact, country }) => !isNationalNumber(contact) || country !== null, {
      path: ['country'],
      message: 'Choose the country of this number.',
    })
    .transform(({ role, contact, country }): { role: Role; destination: Destination } => ({
      role,
      destination: isPhoneNumber(contact)
        ? { phone: convertDigitsToAscii(contact), country: country ?? undefined }
        : { email: contact.toLowerCase() },
    }));
}

export type SignInValues = z.input<ReturnType<typeof createSignInSchema>>;

export function createSignInValues(): SignInValues {
  return { role: 'driver', contact: '', country: getDeviceCountry() ?? null };
}

export const requestCodeMessages = {
  invalid_email: "That email address doesn't look right. Check it for typos.",
  invalid_phone: 'Enter the whole mobile number with its area code, and check the country.',
  phone_disabled: "We can't send text messages. Use your email address.",
  code_requested_too_soon: 'We sent you a code a moment ago. Wait 30 seconds to get another.',
  rate_limited: "You've asked for too many codes. Try again in an hour.",
  delivery_failed: "We couldn't send your code. Please try again.",
};

/** A code that was sent moments ago is still valid, so the user continues and enters that one. */
export function acceptRecentCode(error: unknown) {
  if (!isProblem(error) || error.code !== 'code_requested_too_soon') throw error;
  return { retryAfterSeconds: Number(error.params?.retryAfterSeconds ?? 0) };
}

export const codeSchema = z.object({
  code: z.string().length(CODE_DIGIT_COUNT, 'Enter all six digits.'),
});
